export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the override, else the first supported language among `deviceTags`, else English. */
export function resolveLanguage(preference: Language | 'system', deviceTags: string[]): Language {
  if (preference !== 'system') {
    return preference;
  }
  const supportedLanguages = deviceTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.split('-')[0]),
  );
  return supportedLanguages[0] ?? 'en';
}

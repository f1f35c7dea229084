import { resolveLanguage, type Language } from '../domain/language';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectLanguagePreference } from '../store/slices/preferencesSlice';

export function useLanguage(): Language {
  const { deviceLocale } = useServices();
  return resolveLanguage(useAppSelector(selectLanguagePreference), deviceLocale.getLanguageTags());
}

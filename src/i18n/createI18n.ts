import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../domain/language';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const NAMESPACES = Object.keys(en) as (keyof typeof en)[];

/** Returns an initialized instance. Code that runs outside React can create its own. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: { en, es },
    lng: language,
    fallbackLng: 'en',
    ns: NAMESPACES,
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

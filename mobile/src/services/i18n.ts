import { createInstance, type i18n } from 'i18next';

import { de } from '../locales/de';
import { en } from '../locales/en';

const resources = { en: { translation: en }, de: { translation: de } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

/** Uses the first of `languageTags` that the app is translated into, and otherwise English. */
export function createI18n(languageTags: readonly string[]): i18n {
  const languages = languageTags.map((tag) => tag.replace(/-.*/, ''));
  const instance = createInstance();
  void instance.init({
    resources,
    lng: languages.find((language) => language in resources) ?? 'en',
    initAsync: false,
    showSupportNotice: false,
    // Native text is not markup. The PDF document escapes its own values.
    interpolation: { escapeValue: false },
  });
  return instance;
}

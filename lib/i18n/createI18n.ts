// Hermes has no Intl.PluralRules, and i18next falls back to English plural forms without it.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { LanguageTag } from '@/data/languages';
import { loadMessages, type Messages } from '@/data/loadMessages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export function createI18n(languageTag: LanguageTag): I18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: false,
    resources: { [languageTag]: { translation: loadMessages(languageTag) } },
    initAsync: false,
    // Values are drawn as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export interface Language {
  nativeName: string;
  /** Set for scripts that the embedded typeface does not cover. */
  usesSystemFont?: true;
  isRightToLeft?: true;
}

const LANGUAGES = {
  id: { nativeName: 'Bahasa Indonesia' },
  cs: { nativeName: 'Čeština' },
  de: { nativeName: 'Deutsch' },
  en: { nativeName: 'English' },
  es: { nativeName: 'Español' },
  fil: { nativeName: 'Filipino' },
  fr: { nativeName: 'Français' },
  it: { nativeName: 'Italiano' },
  sw: { nativeName: 'Kiswahili' },
  hu: { nativeName: 'Magyar' },
  nl: { nativeName: 'Nederlands' },
  pl: { nativeName: 'Polski' },
  'pt-BR': { nativeName: 'Português (Brasil)' },
  ro: { nativeName: 'Română' },
  sv: { nativeName: 'Svenska' },
  vi: { nativeName: 'Tiếng Việt' },
  tr: { nativeName: 'Türkçe' },
  el: { nativeName: 'Ελληνικά' },
  ru: { nativeName: 'Русский' },
  uk: { nativeName: 'Українська' },
  he: { nativeName: 'עברית', usesSystemFont: true, isRightToLeft: true },
  ur: { nativeName: 'اردو', usesSystemFont: true, isRightToLeft: true },
  ar: { nativeName: 'العربية', usesSystemFont: true, isRightToLeft: true },
  fa: { nativeName: 'فارسی', usesSystemFont: true, isRightToLeft: true },
  hi: { nativeName: 'हिन्दी', usesSystemFont: true },
  bn: { nativeName: 'বাংলা', usesSystemFont: true },
  th: { nativeName: 'ไทย', usesSystemFont: true },
  ko: { nativeName: '한국어', usesSystemFont: true },
  ja: { nativeName: '日本語', usesSystemFont: true },
  'zh-Hans': { nativeName: '简体中文', usesSystemFont: true },
  'zh-Hant': { nativeName: '繁體中文', usesSystemFont: true },
} satisfies Record<string, Language>;

export type LanguageTag = keyof typeof LANGUAGES;

/** In the order of the language picker. */
export const LANGUAGE_TAGS = Object.keys(LANGUAGES) as LanguageTag[];

export function getLanguage(languageTag: LanguageTag): Language {
  return LANGUAGES[languageTag];
}

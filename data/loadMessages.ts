import type { LanguageTag } from './languages';
import type englishMessages from './locales/en.json';

export type Messages = typeof englishMessages;

// The bundler evaluates a module at its first require, so only the active language is parsed.
const MESSAGE_LOADERS: Record<LanguageTag, () => Messages> = {
  ar: () => require('./locales/ar.json'),
  bn: () => require('./locales/bn.json'),
  cs: () => require('./locales/cs.json'),
  de: () => require('./locales/de.json'),
  el: () => require('./locales/el.json'),
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  fa: () => require('./locales/fa.json'),
  fil: () => require('./locales/fil.json'),
  fr: () => require('./locales/fr.json'),
  he: () => require('./locales/he.json'),
  hi: () => require('./locales/hi.json'),
  hu: () => require('./locales/hu.json'),
  id: () => require('./locales/id.json'),
  it: () => require('./locales/it.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  nl: () => require('./locales/nl.json'),
  pl: () => require('./locales/pl.json'),
  'pt-BR': () => require('./locales/pt-BR.json'),
  ro: () => require('./locales/ro.json'),
  ru: () => require('./locales/ru.json'),
  sv: () => require('./locales/sv.json'),
  sw: () => require('./locales/sw.json'),
  th: () => require('./locales/th.json'),
  tr: () => require('./locales/tr.json'),
  uk: () => require('./locales/uk.json'),
  ur: () => require('./locales/ur.json'),
  vi: () => require('./locales/vi.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  'zh-Hant': () => require('./locales/zh-Hant.json'),
};

export function loadMessages(languageTag: LanguageTag): Messages {
  return MESSAGE_LOADERS[languageTag]();
}

import { LANGUAGE_TAGS, type LanguageTag } from '@/data/languages';

// Android still reports the withdrawn ISO 639 codes iw and in.
const LANGUAGE_ALIASES: Record<string, LanguageTag> = {
  in: 'id',
  iw: 'he',
  pt: 'pt-BR',
  tl: 'fil',
};
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'hk', 'mo', 'tw'];

function findSupportedLanguage(systemTag: string): LanguageTag | undefined {
  const [languageCode = '', ...subtags] = systemTag.toLowerCase().split(/[-_#]+/);
  if (languageCode === 'zh') {
    const isTraditional =
      !subtags.includes('hans') &&
      subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  const expectedTag = LANGUAGE_ALIASES[languageCode] ?? languageCode;
  return LANGUAGE_TAGS.find((tag) => tag === expectedTag);
}

/** Returns the first supported language in `systemTags`, the user's order of preference. */
export function resolveLanguage(systemTags: string[]): LanguageTag {
  return systemTags.map(findSupportedLanguage).find(Boolean) ?? 'en';
}

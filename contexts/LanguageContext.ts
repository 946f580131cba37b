import { createContext, use } from 'react';

import { getLanguage, type LanguageTag } from '@/data/languages';

export const LanguageContext = createContext<LanguageTag>('en');

/** The direction comes from here because `I18nManager` is fixed at launch. */
export function useLanguage() {
  const languageTag = use(LanguageContext);
  const { isRightToLeft, usesSystemFont = false } = getLanguage(languageTag);
  return { languageTag, usesSystemFont, direction: isRightToLeft ? 'rtl' : 'ltr' } as const;
}

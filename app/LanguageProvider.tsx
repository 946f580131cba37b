import { useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LanguageContext } from '@/contexts/LanguageContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { createI18n } from '@/lib/i18n/createI18n';
import { resolveLanguage } from '@/lib/i18n/resolveLanguage';

export function LanguageProvider({ children }: PropsWithChildren) {
  const systemTags = useLocales().map((locale) => locale.languageTag);
  const chosenTag = useAppSelector((state) => state.settings.language);
  const languageTag = chosenTag ?? resolveLanguage(systemTags);
  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);

  return (
    <LanguageContext value={languageTag}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

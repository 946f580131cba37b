import { useTranslation } from 'react-i18next';

import { LanguageContext } from '@/contexts/LanguageContext';

import { AppText } from './AppText';

/** The app's name, in the embedded typeface and at one size in every language. */
export function Wordmark() {
  const { t } = useTranslation();

  return (
    <LanguageContext value="en">
      <AppText role="heading" variant="display" maxFontScale={1}>
        {t('common.appName')}
      </AppText>
    </LanguageContext>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinVerification } from '@/components/lock/PinVerification';
import { AppText } from '@/components/ui/AppText';
import { InfoSheet } from '@/components/ui/InfoSheet';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';

export function LockScreen() {
  const { t } = useTranslation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const closeHelp = () => setIsHelpOpen(false);

  const helpSheet = (
    <InfoSheet title={t('forgotPin.title')} onDismiss={closeHelp}>
      <AppText color="textMuted">{t('forgotPin.text')}</AppText>
    </InfoSheet>
  );

  return (
    <Screen overlay={isHelpOpen && helpSheet}>
      <PinVerification
        hasLogo
        acceptsBiometrics
        title={t('pin.enter')}
        button={<TextButton label={t('forgotPin.title')} onPress={() => setIsHelpOpen(true)} />}
      />
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BiometricOffer } from '@/components/lock/BiometricOffer';
import { PinVerification } from '@/components/lock/PinVerification';
import { StackScreen } from '@/components/session/StackScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function BiometricSetupScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isPinVerified, setIsPinVerified] = useState(false);

  return (
    <StackScreen title={t('settings.title')}>
      {isPinVerified ? (
        <BiometricOffer onFinish={navigation.goBack} />
      ) : (
        <PinVerification
          title={t('pin.enter')}
          description={t('pin.forBiometrics')}
          onCorrectPin={() => setIsPinVerified(true)}
        />
      )}
    </StackScreen>
  );
}

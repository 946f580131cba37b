import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinCreation } from '@/components/lock/PinCreation';
import { PinVerification } from '@/components/lock/PinVerification';
import { StackScreen } from '@/components/session/StackScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { changePin } from '@/lib/lock/setPin';

const STEP_COUNT = 3;

export function ChangePinScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isPinVerified, setIsPinVerified] = useState(false);

  async function handleNewPin(newPin: string) {
    await dispatch(changePin(newPin));
    navigation.goBack();
  }

  return (
    <StackScreen title={t('settings.changePin')}>
      {isPinVerified ? (
        <PinCreation
          title={t('pin.new')}
          firstStep={2}
          stepCount={STEP_COUNT}
          onSubmit={handleNewPin}
        />
      ) : (
        <PinVerification
          title={t('pin.current')}
          stepLabel={t('pin.step', { step: 1, stepCount: STEP_COUNT })}
          onCorrectPin={() => setIsPinVerified(true)}
        />
      )}
    </StackScreen>
  );
}

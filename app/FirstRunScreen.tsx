import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinCreation } from '@/components/lock/PinCreation';
import { Welcome } from '@/components/lock/Welcome';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useBackHandler } from '@/hooks/useBackHandler';
import { createFirstPin } from '@/lib/lock/setPin';

export function FirstRunScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasBiometrics = useAppSelector((state) => state.lock.biometricType !== null);
  const [isCreatingPin, setIsCreatingPin] = useState(false);
  useBackHandler(() => setIsCreatingPin(false), isCreatingPin);

  return (
    <Screen>
      {isCreatingPin ? (
        <PinCreation
          title={t('pin.create')}
          firstStep={1}
          stepCount={hasBiometrics ? 3 : 2}
          onSubmit={(pin) => dispatch(createFirstPin(pin))}
        />
      ) : (
        <Welcome onContinue={() => setIsCreatingPin(true)} />
      )}
    </Screen>
  );
}

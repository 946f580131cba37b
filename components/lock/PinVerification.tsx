import type { ParseKeys } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useBackgroundHandler } from '@/hooks/useBackgroundHandler';
import { verifyPin } from '@/lib/lock/verifyPin';

import { BiometricKey } from './BiometricKey';
import { LockoutCountdown } from './LockoutCountdown';
import { PinDots } from './PinDots';
import { PinHeader, type PinHeaderProps } from './PinHeader';
import { PinKeypad } from './PinKeypad';
import { PinLayout } from './PinLayout';

interface PinVerificationProps extends PinHeaderProps {
  acceptsBiometrics?: boolean;
  onCorrectPin?: () => void;
  button?: ReactNode;
}

/** Asks for the existing PIN. A correct one unlocks the session and verifies the owner. */
export function PinVerification({
  acceptsBiometrics = false,
  onCorrectPin,
  button,
  ...headerProps
}: PinVerificationProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pinLength, lockoutUntil } = useAppSelector((state) => state.lock);
  const [digits, setDigits] = useState('');
  const [errorKey, setErrorKey] = useState<ParseKeys>();
  const isChecking = digits.length === pinLength;
  const isLockedOut = lockoutUntil !== null;
  useBackgroundHandler(() => setDigits(''));

  // The countdown replaces the error, which must not return when the countdown ends.
  if (isLockedOut && errorKey !== undefined) setErrorKey(undefined);

  async function handleDigit(digit: string) {
    if (isChecking) return;
    const pin = digits + digit;
    setDigits(pin);
    setErrorKey(undefined);
    if (pin.length < pinLength) return;

    const result = await dispatch(verifyPin(pin));
    setDigits('');
    if (result === 'correct') onCorrectPin?.();
    if (result === 'wrong') setErrorKey('pin.wrong');
    if (result === 'storageError') setErrorKey('pin.notChecked');
  }

  function handleDelete() {
    if (!isChecking) setDigits(digits.slice(0, -1));
  }

  return (
    <PinLayout
      header={
        isLockedOut ? (
          <LockoutCountdown lockoutUntil={lockoutUntil} />
        ) : (
          <PinHeader {...headerProps} />
        )
      }
      dots={
        !isLockedOut && <PinDots digitCount={digits.length} errorText={errorKey && t(errorKey)} />
      }
      keypad={
        <PinKeypad
          isDisabled={isLockedOut}
          onDigit={handleDigit}
          onDelete={handleDelete}
          biometricKey={
            acceptsBiometrics && <BiometricKey isDisabled={isLockedOut} onError={setErrorKey} />
          }
        />
      }
      button={button}
    />
  );
}

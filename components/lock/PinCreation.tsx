import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackgroundHandler } from '@/hooks/useBackgroundHandler';
import { useBackHandler } from '@/hooks/useBackHandler';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/lib/lock/lockRecord';

import { PinDots } from './PinDots';
import { PinHeader } from './PinHeader';
import { PinKeypad } from './PinKeypad';
import { PinLayout } from './PinLayout';

interface PinCreationProps {
  title: string;
  firstStep: number;
  stepCount: number;
  /** Called with a PIN that was entered twice. A rejection shows an error and restarts the entry. */
  onSubmit: (pin: string) => Promise<void>;
}

export function PinCreation({ title, firstStep, stepCount, onSubmit }: PinCreationProps) {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [digits, setDigits] = useState('');
  const [errorKey, setErrorKey] = useState<ParseKeys>();
  const [isSaving, setIsSaving] = useState(false);
  const isConfirming = firstEntry !== null;
  const stepTitle = isConfirming ? t('pin.confirm') : title;

  function restartEntry(reasonKey?: ParseKeys) {
    setFirstEntry(null);
    setDigits('');
    setErrorKey(reasonKey);
    setIsSaving(false);
  }

  function changeDigits(newDigits: string) {
    if (isSaving) return;
    if (newDigits.length > MAX_PIN_LENGTH) return setErrorKey('pin.tooLong');
    setDigits(newDigits);
    setErrorKey(undefined);
  }

  function handleContinue() {
    if (!isConfirming) {
      setFirstEntry(digits);
      changeDigits('');
    } else if (digits !== firstEntry) {
      restartEntry('pin.mismatch');
    } else {
      setIsSaving(true);
      onSubmit(digits).catch(() => restartEntry('pin.notSaved'));
    }
  }

  useAnnouncement(stepTitle);
  useBackHandler(restartEntry, isConfirming);
  useBackgroundHandler(restartEntry);

  return (
    <PinLayout
      header={
        <PinHeader
          stepLabel={t('pin.step', { step: isConfirming ? firstStep + 1 : firstStep, stepCount })}
          title={stepTitle}
          description={isConfirming ? t('pin.confirmText') : t('pin.createText')}
        />
      }
      dots={<PinDots digitCount={digits.length} errorText={errorKey && t(errorKey)} />}
      keypad={
        <PinKeypad
          onDigit={(digit) => changeDigits(digits + digit)}
          onDelete={() => changeDigits(digits.slice(0, -1))}
        />
      }
      button={
        <Button
          label={t('common.continue')}
          isDisabled={isSaving || digits.length < MIN_PIN_LENGTH}
          onPress={handleContinue}
        />
      }
    />
  );
}

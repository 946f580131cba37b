import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessagePage } from '@/components/ui/MessagePage';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { enableBiometricUnlock } from '@/lib/lock/biometricUnlock';

import { BIOMETRIC_ICONS } from './biometricIcons';

interface BiometricOfferProps {
  onFinish: () => void;
}

export function BiometricOffer({ onFinish }: BiometricOfferProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const biometricType = useAppSelector((state) => state.lock.biometricType);
  if (biometricType === null) return null;

  async function handleAccept() {
    const result = await dispatch(enableBiometricUnlock(t('biometrics.prompt')));
    if (result !== 'cancelled') onFinish();
  }

  return (
    <MessagePage
      icon={BIOMETRIC_ICONS[biometricType]}
      fill="accent"
      title={t(`biometrics.${biometricType}.offerTitle`)}
      description={t(`biometrics.${biometricType}.offerText`)}
    >
      <Button label={t(`biometrics.${biometricType}.use`)} onPress={handleAccept} />
      <Button label={t('biometrics.notNow')} variant="outlined" onPress={onFinish} />
    </MessagePage>
  );
}

import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectUnlockBiometricType, verifyBiometrics } from '@/lib/lock/biometricUnlock';

import { BIOMETRIC_ICONS } from './biometricIcons';

interface BiometricKeyProps {
  isDisabled: boolean;
  onError: (errorKey: ParseKeys) => void;
}

/** The prompt opens on a tap alone: Face ID would otherwise unlock for an owner who looks on. */
export function BiometricKey({ isDisabled, onError }: BiometricKeyProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const biometricType = useAppSelector(selectUnlockBiometricType);
  if (biometricType === null) return null;

  const handlePress = async () => {
    const result = await dispatch(verifyBiometrics(t('biometrics.prompt')));
    if (result === 'failed') onError('biometrics.failed');
    if (result === 'invalidated') onError(`biometrics.${biometricType}.changed`);
  };

  return (
    <IconButton
      label={t(`biometrics.${biometricType}.use`)}
      icon={BIOMETRIC_ICONS[biometricType]}
      iconSize={40}
      color="primary"
      isDisabled={isDisabled}
      onPress={handlePress}
      style={styles.key}
    />
  );
}

const styles = StyleSheet.create({
  key: { flex: 1 },
});

import type { IconName } from '@/components/ui/Icon';
import type { BiometricType } from '@/lib/services';

export const BIOMETRIC_ICONS: Record<BiometricType, IconName> = {
  fingerprint: 'fingerprint',
  faceId: 'face',
};

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/session/StackScreen';
import { useAppSelector } from '@/hooks/useAppStore';

import { PinVerification } from './PinVerification';

const DESCRIPTION_KEYS = { vault: 'pin.forVault', settings: 'pin.forSettings' } as const;

interface OwnerGateProps {
  area: keyof typeof DESCRIPTION_KEYS;
  children: ReactNode;
}

/** Replaces a route's content with the keypad until the owner is verified. */
export function OwnerGate({ area, children }: OwnerGateProps) {
  const { t } = useTranslation();
  const isOwnerVerified = useAppSelector((state) => state.session.isOwnerVerified);
  if (isOwnerVerified) return children;

  return (
    <StackScreen title={t(`${area}.title`)}>
      <PinVerification
        acceptsBiometrics
        title={t('pin.enter')}
        description={t(DESCRIPTION_KEYS[area])}
      />
    </StackScreen>
  );
}

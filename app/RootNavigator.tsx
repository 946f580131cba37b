import { useAppSelector } from '@/hooks/useAppStore';

import { BiometricOfferScreen } from './BiometricOfferScreen';
import { FirstRunScreen } from './FirstRunScreen';
import { LaunchErrorScreen } from './LaunchErrorScreen';
import { LockScreen } from './LockScreen';
import { SessionNavigator } from './SessionNavigator';

/** The only check of the lock: while it is set, no screen behind it is mounted. */
export function RootNavigator() {
  const status = useAppSelector((state) => state.launch.status);
  const isLocked = useAppSelector((state) => state.session.isLocked);
  const isBiometricOfferOpen = useAppSelector((state) => state.lock.isBiometricOfferOpen);

  if (status === 'storageError' || status === 'pinMissing')
    return <LaunchErrorScreen status={status} />;
  if (status === 'firstRun') return <FirstRunScreen />;
  if (isLocked) return <LockScreen />;
  if (isBiometricOfferOpen) return <BiometricOfferScreen />;
  return <SessionNavigator />;
}

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getHardShadow, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { formatCountdown } from '@/lib/i18n/formatCountdown';
import { endExpiredLockout } from '@/lib/lock/lockout';
import type { Clock } from '@/lib/services';

import { PinHeader } from './PinHeader';

const UPDATE_INTERVAL_MS = 250;

function getRemainingSeconds(lockoutUntil: number, clock: Clock): number {
  return Math.max(0, Math.ceil((lockoutUntil - clock.getMonotonicMs()) / 1000));
}

interface LockoutCountdownProps {
  lockoutUntil: number;
}

export function LockoutCountdown({ lockoutUntil }: LockoutCountdownProps) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [initialSeconds] = useState(() => getRemainingSeconds(lockoutUntil, clock));
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  useAnnouncement(
    t('lockout.announcement', { time: formatCountdown(i18n.language, initialSeconds) }),
  );

  useEffect(() => {
    const intervalId = setInterval(() => {
      setRemainingSeconds(getRemainingSeconds(lockoutUntil, clock));
      void dispatch(endExpiredLockout());
    }, UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, dispatch, lockoutUntil]);

  return (
    <PinHeader title={t('lockout.title')} description={t('lockout.text')}>
      <View
        accessible
        role="timer"
        style={[
          styles.timer,
          {
            backgroundColor: colors.warning,
            borderColor: colors.onFill,
            boxShadow: getHardShadow(colors.shadow),
          },
        ]}
      >
        <AppText variant="label" color="onFill" isCentered>
          {t('lockout.label')}
        </AppText>
        <AppText variant="display" color="onFill" isCentered style={styles.time}>
          {formatCountdown(i18n.language, remainingSeconds)}
        </AppText>
      </View>
    </PinHeader>
  );
}

const styles = StyleSheet.create({
  timer: {
    minWidth: 176,
    marginBottom: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: OUTLINE_WIDTH.thick,
  },
  time: { fontVariant: ['tabular-nums'] },
});

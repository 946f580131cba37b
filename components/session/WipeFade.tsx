import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Illustration } from '@/components/ui/Illustration';
import { ANIMATION_DURATION_MS } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { selectCanLoadPages } from '@/lib/session/sessionSlice';

const FADE_OUT_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: ANIMATION_DURATION_MS,
  animationFillMode: 'forwards',
  animationTimingFunction: 'ease-in',
} as const;

/** Mounted once per manual wipe. It is opaque in its first frame and blocks no input. */
export function WipeFade() {
  const { t } = useTranslation();
  const colors = useColors();
  const [hasFaded, setHasFaded] = useState(false);
  const isCleared = useAppSelector(selectCanLoadPages);
  useAnnouncement(isCleared ? t('wipe.done') : undefined);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasFaded(true), 2 * ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (hasFaded) return null;
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        { backgroundColor: colors.cardShadow },
        FADE_OUT_ANIMATION,
      ]}
    >
      <Illustration icon="cleaning-services" fill="accent" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});

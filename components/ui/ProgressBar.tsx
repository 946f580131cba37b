import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { OUTLINE_WIDTH, RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.15 }, to: { opacity: 0.6 } },
  animationDirection: 'alternate',
  animationDuration: 700,
  animationIterationCount: 'infinite',
} as const;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1, or null if the total is unknown. */
  progress: number | null;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const colors = useColors();
  const percent = progress === null ? undefined : Math.round(progress * 100);
  const barStyle = [styles.bar, { backgroundColor: colors.primary }];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
      ]}
    >
      {percent === undefined ? (
        <Animated.View style={[barStyle, PULSE_ANIMATION]} />
      ) : (
        <View style={[barStyle, { width: `${percent}%` }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    borderRadius: RADIUS.badge,
    borderWidth: OUTLINE_WIDTH.thin,
    overflow: 'hidden',
  },
  bar: { height: 8 },
});

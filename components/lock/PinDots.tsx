import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ErrorText } from '@/components/ui/ErrorText';
import { OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { MIN_PIN_LENGTH } from '@/lib/lock/lockRecord';

const DOT_SIZE = 20;
const SHAKE_ANIMATION = {
  animationName: {
    '25%': { transform: [{ translateX: -10 }] },
    '75%': { transform: [{ translateX: 10 }] },
  },
  animationDuration: 110,
  animationIterationCount: 3,
};

interface PinDotsProps {
  digitCount: number;
  errorText?: string;
}

/** Shows only the digits typed. A refused entry has a fixed length, which reveals no `pinLength`. */
export function PinDots({ digitCount, errorText }: PinDotsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const isRefused = errorText !== undefined && digitCount === 0;
  const dotColors = {
    backgroundColor: isRefused ? colors.dangerFill : colors.primary,
    borderColor: colors.outline,
  };

  return (
    <View style={styles.group}>
      <Animated.View
        accessible
        role="status"
        aria-label={t('pin.digitCount', { digitCount })}
        style={[styles.dots, isRefused && !isMotionReduced && SHAKE_ANIMATION]}
      >
        {Array.from({ length: isRefused ? MIN_PIN_LENGTH : digitCount }, (_, dotIndex) => (
          <View key={dotIndex} style={[styles.dot, dotColors]} />
        ))}
      </Animated.View>
      <View style={styles.error}>
        {errorText !== undefined && <ErrorText text={errorText} isCentered />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'center', gap: SPACING.sm },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    height: DOT_SIZE,
  },
  dot: { width: DOT_SIZE, borderRadius: 6, borderWidth: OUTLINE_WIDTH.thin },
  error: { alignSelf: 'stretch', minHeight: 20 },
});

import { StyleSheet, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { HapticPressable, type HapticPressableProps } from './HapticPressable';

export interface FlatPressableProps extends Omit<HapticPressableProps, 'style'> {
  style?: ViewStyle;
}

/** A control with no outline, which is tinted while it is pressed. */
export function FlatPressable({ style, ...pressableProps }: FlatPressableProps) {
  const colors = useColors();

  return (
    <HapticPressable
      {...pressableProps}
      style={({ pressed }) => [
        styles.control,
        style,
        pressableProps.disabled && styles.disabled,
        pressed && { backgroundColor: colors.pressedTint },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  control: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
});

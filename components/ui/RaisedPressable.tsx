import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, getHardShadow, SHADOW_OFFSET } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { HapticPressable, type HapticPressableProps } from './HapticPressable';

interface RaisedPressableProps extends Omit<HapticPressableProps, 'style'> {
  style: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
  hasShadow?: boolean;
}

/** A control that moves onto its shadow while it is pressed. */
export function RaisedPressable({
  style,
  pressedStyle,
  hasShadow = true,
  ...pressableProps
}: RaisedPressableProps) {
  const colors = useColors();
  const { disabled } = pressableProps;

  return (
    <HapticPressable
      {...pressableProps}
      style={({ pressed }) => [
        styles.control,
        style,
        disabled && styles.disabled,
        pressed && pressedStyle,
        hasShadow &&
          !disabled &&
          (pressed ? styles.onShadow : { boxShadow: getHardShadow(colors.shadow) }),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  onShadow: { transform: [{ translateX: SHADOW_OFFSET }, { translateY: SHADOW_OFFSET }] },
});

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Pressable, type PressableProps } from 'react-native';

export interface HapticPressableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** The base of every control: a button by default, with a light haptic tap. */
export function HapticPressable({ onPress, ...pressableProps }: HapticPressableProps) {
  function handlePress() {
    onPress();
    // It rejects on a device that has no vibration motor.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  }

  return <Pressable role="button" {...pressableProps} onPress={handlePress} />;
}

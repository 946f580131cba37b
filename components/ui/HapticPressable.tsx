import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform, Pressable, type PressableProps } from 'react-native';

import { ignoreError } from '@/lib/common/ignoreError';

function playHapticTap(): Promise<void> {
  // On Android, impactAsync runs the vibration motor even if touch feedback is turned off.
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);
}

export interface HapticPressableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** The base of every control: a button by default, with a light haptic tap. */
export function HapticPressable({ onPress, ...pressableProps }: HapticPressableProps) {
  function handlePress() {
    onPress();
    // It rejects on a device that has no vibration motor.
    playHapticTap().catch(ignoreError);
  }

  return <Pressable role="button" {...pressableProps} onPress={handlePress} />;
}

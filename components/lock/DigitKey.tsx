import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RaisedPressable } from '@/components/ui/RaisedPressable';
import { OUTLINE_WIDTH, RADIUS } from '@/constants/layout';
import { LanguageContext } from '@/contexts/LanguageContext';
import { useColors } from '@/hooks/useColors';

interface DigitKeyProps {
  digit: string;
  size: { width: number; height: number };
  isDisabled: boolean;
  onDigit: (digit: string) => void;
}

/**
 * React Native sends no press to a key that is touched while another is held, as in two-thumb
 * typing. A touch therefore enters the digit, and a press does so only if no touch preceded it.
 */
export function DigitKey({ digit, size, isDisabled, onDigit }: DigitKeyProps) {
  const colors = useColors();
  const isTouchHandledRef = useRef(false);

  function handleTouchStart() {
    if (isDisabled) return;
    isTouchHandledRef.current = true;
    onDigit(digit);
  }

  function handlePress() {
    if (!isTouchHandledRef.current) onDigit(digit);
    isTouchHandledRef.current = false;
  }

  return (
    <RaisedPressable
      aria-label={digit}
      disabled={isDisabled}
      onTouchStart={handleTouchStart}
      onPress={handlePress}
      style={[styles.key, size, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      pressedStyle={{ backgroundColor: colors.accent }}
    >
      {({ pressed }) => (
        <LanguageContext value="en">
          <AppText
            variant="title"
            fontSize={26}
            color={pressed ? 'onFill' : 'text'}
            maxFontScale={1.15}
          >
            {digit}
          </AppText>
        </LanguageContext>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  key: { borderRadius: RADIUS.card, borderWidth: OUTLINE_WIDTH.thick },
});

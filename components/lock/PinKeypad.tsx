import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RaisedPressable } from '@/components/ui/RaisedPressable';
import { OUTLINE_WIDTH, RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { LanguageContext } from '@/contexts/LanguageContext';
import { useLayout } from '@/contexts/LayoutContext';
import { useColors } from '@/hooks/useColors';

const DIGIT_ROWS = ['123', '456', '789'];
const REGULAR_SIZES = { keySize: { width: 96, height: 64 }, gap: 14 };
const COMPACT_SIZES = { keySize: { width: 84, height: TOUCH_TARGET_SIZE }, gap: 10 };

interface PinKeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  isDisabled?: boolean;
  /** The key to the left of 0. */
  biometricKey?: ReactNode;
}

export function PinKeypad({ onDigit, onDelete, isDisabled = false, biometricKey }: PinKeypadProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { keySize, gap } = useLayout().isCompact ? COMPACT_SIZES : REGULAR_SIZES;

  function renderDigitKey(digit: string) {
    return (
      <RaisedPressable
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[
          styles.key,
          keySize,
          { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
        pressedStyle={{ backgroundColor: colors.accent }}
      >
        {({ pressed }) => (
          <LanguageContext value="en">
            <AppText
              variant="title"
              fontSize={26}
              color={pressed ? 'onFill' : 'text'}
              maxFontSizeMultiplier={1.15}
            >
              {digit}
            </AppText>
          </LanguageContext>
        )}
      </RaisedPressable>
    );
  }

  return (
    <View style={{ direction: 'ltr', gap }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={[styles.row, { gap }]}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={[styles.row, { gap }]}>
        <View style={keySize}>{biometricKey}</View>
        {renderDigitKey('0')}
        <IconButton
          label={t('pin.deleteDigit')}
          icon="backspace"
          iconSize={30}
          isDisabled={isDisabled}
          onPress={onDelete}
          style={keySize}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { borderRadius: RADIUS.card, borderWidth: OUTLINE_WIDTH.thick },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';

import { DigitKey } from './DigitKey';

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
  const { keySize, gap } = useLayout().isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const keyProps = { size: keySize, isDisabled, onDigit };

  return (
    <View style={{ direction: 'ltr', gap }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={[styles.row, { gap }]}>
          {[...digits].map((digit) => (
            <DigitKey key={digit} digit={digit} {...keyProps} />
          ))}
        </View>
      ))}
      <View style={[styles.row, { gap }]}>
        <View style={keySize}>{biometricKey}</View>
        <DigitKey digit="0" {...keyProps} />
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
});

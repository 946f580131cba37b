import { StyleSheet } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RaisedPressable } from './RaisedPressable';

const VARIANT_COLORS = {
  filled: { background: 'primary', border: 'onFill', text: 'onPrimary' },
  danger: { background: 'dangerFill', border: 'onFill', text: 'onFill' },
  outlined: { background: 'surface', border: 'outline', text: 'text' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
}: ButtonProps) {
  const colors = useColors();
  const minHeight = useLayout().isCompact ? TOUCH_TARGET_SIZE : 56;
  const { background, border, text } = VARIANT_COLORS[variant];
  const isOutlined = variant === 'outlined';

  return (
    <RaisedPressable
      aria-label={label}
      disabled={isDisabled}
      hasShadow={!isOutlined}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight, backgroundColor: colors[background], borderColor: colors[border] },
      ]}
      pressedStyle={isOutlined ? { backgroundColor: colors.divider } : undefined}
    >
      {icon && <Icon name={icon} color={text} />}
      <AppText variant="button" color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: OUTLINE_WIDTH.thick,
  },
  label: { flexShrink: 1 },
});

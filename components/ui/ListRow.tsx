import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { Icon, type IconName } from './Icon';

export interface ListRowProps {
  title: string;
  description?: string;
  /** A setting's current value. It moves below the title if the two do not fit on one line. */
  valueText?: string;
  /** Shown below the texts. */
  footer?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** For a title that comes from outside the app, such as a file name. It is cut to one line. */
  isTitleVerbatim?: boolean;
  isDestructive?: boolean;
  role?: 'button' | 'radio' | 'switch';
  isChecked?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, description, valueText, icon, onPress } = props;
  const colors = useColors();
  const titleColor = props.isDestructive ? 'danger' : 'text';

  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor} />}
      {props.leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyStrong"
            color={titleColor}
            isVerbatim={props.isTitleVerbatim}
            numberOfLines={props.isTitleVerbatim ? 1 : undefined}
            ellipsizeMode="middle"
            style={styles.title}
          >
            {title}
          </AppText>
          {valueText !== undefined && (
            <AppText variant="caption" color="textMuted">
              {valueText}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
        {props.footer}
      </View>
      {props.trailing}
      {props.hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <HapticPressable
      role={props.role ?? 'button'}
      aria-label={[title, valueText, description].filter(Boolean).join(', ')}
      aria-checked={props.isChecked}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
    >
      {content}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
});

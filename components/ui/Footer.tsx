import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';

/** Buttons that stay visible below scrolling content: a column, or a row on a low screen. */
export function Footer({ children }: PropsWithChildren) {
  const { isCompact, isSideBySide } = useLayout();

  return (
    <View
      style={[
        styles.footer,
        { gap: isCompact ? SPACING.md : SPACING.lg },
        isSideBySide && styles.row,
      ]}
    >
      {Children.map(
        children,
        (button) => button && <View style={isSideBySide && styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...CONTENT_COLUMN, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});

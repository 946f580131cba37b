import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Footer } from '@/components/ui/Footer';
import { CONTENT_COLUMN, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';

interface PinLayoutProps {
  header: ReactNode;
  dots: ReactNode;
  keypad: ReactNode;
  button?: ReactNode;
}

/** Only the header scrolls, so the dots and the whole keypad are visible at any size. */
export function PinLayout({ header, dots, keypad, button }: PinLayoutProps) {
  const { isCompact, isSideBySide } = useLayout();
  const keypadArea = <View style={[styles.keypad, !isCompact && styles.spacious]}>{keypad}</View>;

  return (
    <View style={styles.layout}>
      <View style={styles.column}>
        <ScrollView
          contentContainerStyle={[styles.header, { gap: isCompact ? SPACING.sm : SPACING.md }]}
        >
          {header}
        </ScrollView>
        <View style={[CONTENT_COLUMN, !isCompact && styles.spacious]}>{dots}</View>
        {!isSideBySide && keypadArea}
        <Footer>{button}</Footer>
      </View>
      {isSideBySide && keypadArea}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: 720 },
  column: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  spacious: { paddingBottom: SPACING.xl },
  keypad: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
});

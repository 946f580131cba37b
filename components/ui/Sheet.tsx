import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ANIMATION_DURATION_MS,
  CONTENT_COLUMN,
  OUTLINE_WIDTH,
  RADIUS,
  SPACING,
} from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Heading } from './Heading';
import { Overlay } from './Overlay';

const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };
const SLIDE_IN = {
  from: { transform: [{ translateY: 320 }] },
  to: { transform: [{ translateY: 0 }] },
};

export interface SheetProps {
  title: string;
  /** True if `title` is a host or a file name, which keeps its letter case. */
  isTitleVerbatim?: boolean;
  hasTextField?: boolean;
  onDismiss: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  isTitleVerbatim = false,
  hasTextField = false,
  onDismiss,
  footer,
  children,
}: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const animationName = useReducedMotion() ? FADE_IN : SLIDE_IN;
  useAnnouncement(title);

  return (
    <Overlay
      onDismiss={onDismiss}
      isDismissedByBackdrop={!hasTextField}
      style={[styles.overlay, { backgroundColor: colors.scrim }]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.background,
            borderColor: colors.outline,
            paddingBottom: insets.bottom,
          },
          { animationName, animationDuration: ANIMATION_DURATION_MS },
        ]}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: footer ? SPACING.sm : SPACING.lg }]}>
            {isTitleVerbatim ? (
              <AppText isVerbatim role="heading" variant="lead">
                {title}
              </AppText>
            ) : (
              <Heading variant="title">{title}</Heading>
            )}
            {children}
          </View>
          {/* Above the keyboard, a fixed footer would leave no room for the fields. */}
          {hasTextField && footer}
        </ScrollView>
        {!hasTextField && footer}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', paddingTop: SPACING.xxl },
  sheet: {
    flexShrink: 1,
    borderTopWidth: OUTLINE_WIDTH.thick,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { ...CONTENT_COLUMN, gap: SPACING.lg, paddingTop: SPACING.xxl },
});

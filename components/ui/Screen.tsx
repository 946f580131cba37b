import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useColors';

export interface ScreenProps {
  topBar?: ReactNode;
  /** A sheet or menu. It covers the content, never the top bar, and hides it from screen readers. */
  overlay?: ReactNode;
  bottomBar?: ReactNode;
  children: ReactNode;
}

export function Screen({ topBar, overlay, bottomBar, children }: ScreenProps) {
  const colors = useColors();
  const { top, bottom, left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingHorizontal: Math.max(left, right),
        },
      ]}
    >
      {topBar}
      {/* The keyboard covers the bottom inset, so the offset removes that much padding. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <View style={styles.body}>
          <View
            aria-hidden={Boolean(overlay)}
            collapsable={false}
            style={[styles.fill, { marginBottom: bottom }]}
          >
            {children}
          </View>
          {overlay}
        </View>
        {bottomBar}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, overflow: 'hidden' },
});

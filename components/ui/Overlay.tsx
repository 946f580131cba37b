import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useBackHandler } from '@/hooks/useBackHandler';

interface OverlayProps {
  onDismiss: () => void;
  /** False where a stray tap would lose typed text. */
  isDismissedByBackdrop?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fills a screen below its top bar. Android Back, VoiceOver's escape or a tap outside closes it. */
export function Overlay({
  onDismiss,
  isDismissedByBackdrop = true,
  style,
  children,
}: OverlayProps) {
  const { t } = useTranslation();
  useBackHandler(onDismiss);

  return (
    <View style={[StyleSheet.absoluteFill, style]} onAccessibilityEscape={onDismiss}>
      {isDismissedByBackdrop && (
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

import { createContext, use, useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';

const COMPACT_HEIGHT = 740;

interface Layout {
  height: number;
  contentWidth: number;
  /** The system's text size, up to `MAX_FONT_SCALE`. */
  fontScale: number;
  /** Decoration is reduced so that the controls fit. */
  isCompact: boolean;
  /** A phone in landscape, where a keypad sits beside its heading. */
  isSideBySide: boolean;
}

const LayoutContext = createContext<Layout | null>(null);

/** Measures the app's root view, which can be smaller than the window. */
export function LayoutProvider({ children }: PropsWithChildren) {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<{ width: number; height: number }>();
  const { width, height } = measuredSize ?? windowSize;
  const isCompact = height < COMPACT_HEIGHT;
  const layout = {
    height,
    contentWidth: Math.min(width - 2 * SCREEN_MARGIN, MAX_CONTENT_WIDTH),
    fontScale: Math.min(windowSize.fontScale, MAX_FONT_SCALE),
    isCompact,
    isSideBySide: isCompact && width > height,
  };

  return (
    <View style={styles.root} onLayout={(event) => setMeasuredSize(event.nativeEvent.layout)}>
      <LayoutContext value={layout}>{children}</LayoutContext>
    </View>
  );
}

export function useLayout(): Layout {
  const layout = use(LayoutContext);
  if (layout === null) throw new Error('useLayout requires a LayoutProvider');
  return layout;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { LanguageContext } from '@/contexts/LanguageContext';
import { useColors } from '@/hooks/useColors';
import type { DisplayHost } from '@/lib/browser/addressBar';

// Wider than the longest host, so the text is never truncated at its end.
const UNBOUNDED_WIDTH = 8000;

interface AddressDisplayProps {
  host: DisplayHost;
}

/** Covers the address field with its host. A long host is cut at its start, never at its domain. */
export function AddressDisplay({ host }: AddressDisplayProps) {
  const colors = useColors();
  const [visibleWidth, setVisibleWidth] = useState(0);

  return (
    <View
      aria-hidden
      onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        { direction: 'ltr', backgroundColor: colors.surfaceVariant },
      ]}
    >
      <View style={styles.line}>
        <LanguageContext value="en">
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={{ minWidth: visibleWidth, opacity: visibleWidth > 0 ? 1 : 0 }}
          >
            <AppText color="textMuted">{host.prefix}</AppText>
            {host.domain}
          </AppText>
        </LanguageContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    marginVertical: 4,
    alignItems: 'flex-end',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  line: { width: UNBOUNDED_WIDTH, alignItems: 'flex-end' },
});

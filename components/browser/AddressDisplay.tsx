import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { LanguageContext } from '@/contexts/LanguageContext';
import { useColors } from '@/hooks/useColors';
import type { DisplayHost } from '@/lib/browser/addressBar';

// Wider than the longest host, so the text never wraps.
const LINE_WIDTH = 8000;
const ELLIPSIS = '…';

interface AddressDisplayProps {
  host: DisplayHost;
  fontSize: number;
}

/** Covers the address field with its host. A long host is cut at its start, so its end is visible. */
export function AddressDisplay({ host, fontSize }: AddressDisplayProps) {
  const backgroundColor = useColors().surfaceVariant;
  const [fieldWidth, setFieldWidth] = useState(0);
  const [textWidth, setTextWidth] = useState(0);
  const textProps = { fontSize, maxFontScale: MAX_CONTROL_FONT_SCALE };

  return (
    <LanguageContext value="en">
      <View
        aria-hidden
        onLayout={(event) => setFieldWidth(event.nativeEvent.layout.width)}
        style={[StyleSheet.absoluteFill, styles.cover, { direction: 'ltr', backgroundColor }]}
      >
        <View style={[styles.line, fieldWidth === 0 && styles.unmeasured]}>
          <AppText
            {...textProps}
            variant="bodyStrong"
            onLayout={(event) => setTextWidth(event.nativeEvent.layout.width)}
            style={{ minWidth: fieldWidth }}
          >
            <AppText {...textProps} color="textMuted">
              {host.prefix}
            </AppText>
            {host.domain}
          </AppText>
        </View>
        {fieldWidth > 0 && textWidth - fieldWidth > 1 && (
          <AppText {...textProps} color="textMuted" style={[styles.ellipsis, { backgroundColor }]}>
            {ELLIPSIS}
          </AppText>
        )}
      </View>
    </LanguageContext>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: SPACING.xs,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  line: { width: LINE_WIDTH, alignItems: 'flex-end' },
  unmeasured: { opacity: 0 },
  ellipsis: { position: 'absolute', alignSelf: 'flex-start' },
});

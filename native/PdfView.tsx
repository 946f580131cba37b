import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@/lib/vault/vaultServices';

const FIT_TO_WIDTH = 0;

/** react-native-pdf opens no link itself. It passes each to `onPressLink`, which is not set. */
export function PdfView({ uri, backgroundColor, onPageChange, onError }: PdfViewProps) {
  // On iOS, a long press offers Open Link, Look Up and Share, and `enableTextSelection` does not
  // reach the native view. This gesture is recognized first, which makes PDFKit's own fail.
  const longPress = Gesture.LongPress()
    .enabled(Platform.OS === 'ios')
    .minDuration(300);

  return (
    <GestureDetector gesture={longPress}>
      <View collapsable={false} style={styles.fill}>
        <Pdf
          source={{ uri }}
          style={[styles.fill, { backgroundColor }]}
          fitPolicy={FIT_TO_WIDTH}
          trustAllCerts={false}
          renderActivityIndicator={() => <View />}
          onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
          onPageChanged={onPageChange}
          onError={() => onError()}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

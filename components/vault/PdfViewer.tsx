import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useColors } from '@/hooks/useColors';

interface PdfViewerProps {
  uri: string;
  onError: () => void;
}

export function PdfViewer({ uri, onError }: PdfViewerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { PdfView } = useServices();
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();

  return (
    <View style={styles.viewer}>
      <PdfView
        uri={uri}
        backgroundColor={colors.surfaceVariant}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={onError}
      />
      {position && (
        <View style={styles.pageIndicator}>
          <Badge label={t('viewer.page', position)} fill="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  pageIndicator: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});

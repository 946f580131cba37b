import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';

interface TextViewerProps {
  segments: string[];
}

/** The text is not selectable: the selection menu would offer it to other apps. */
export function TextViewer({ segments }: TextViewerProps) {
  const { t } = useTranslation();

  return (
    <FlatList
      data={segments}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={7}
      style={{ direction: 'ltr' }}
      contentContainerStyle={styles.content}
      renderItem={({ item: segment }) => <AppText style={styles.segment}>{segment}</AppText>}
      ListEmptyComponent={
        <AppText color="textMuted" isCentered>
          {t('viewer.emptyFile')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingVertical: SPACING.lg },
  segment: { writingDirection: 'auto' },
});

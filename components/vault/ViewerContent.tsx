import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Illustration } from '@/components/ui/Illustration';
import { MessagePage } from '@/components/ui/MessagePage';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { formatFileSize } from '@/lib/i18n/formatFileSize';
import { MAX_TEXT_BYTES, type ViewerState } from '@/lib/vault/viewer/viewerState';

import { ImageViewer } from './ImageViewer';
import { PdfViewer } from './PdfViewer';
import { TextViewer } from './TextViewer';

const UNSUPPORTED_TEXT_KEYS = {
  fileType: 'viewer.unsupportedText',
  textEncoding: 'viewer.encodingText',
  textTooLarge: 'viewer.tooLargeText',
} as const;

interface ViewerContentProps {
  viewer: Exclude<ViewerState, { status: 'failed' }>;
  fileName: string;
  onExport: () => void;
}

export function ViewerContent({ viewer, fileName, onExport }: ViewerContentProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [hasRenderFailed, setHasRenderFailed] = useState(false);
  const handleRenderError = () => setHasRenderFailed(true);

  if (viewer.status === 'decrypting') {
    return (
      <View style={styles.progress}>
        <Illustration icon="lock-open" fill="accent" />
        <AppText variant="label" color="textMuted" isCentered>
          {t('viewer.decrypting')}
        </AppText>
        <ProgressBar label={t('viewer.decrypting')} progress={viewer.progress} />
      </View>
    );
  }

  if (viewer.status === 'unsupported' || hasRenderFailed) {
    const reason = viewer.status === 'unsupported' ? viewer.reason : 'fileType';
    return (
      <MessagePage
        icon="visibility-off"
        fill="secondary"
        title={t('viewer.noPreviewTitle')}
        subject={fileName}
        description={t(UNSUPPORTED_TEXT_KEYS[reason], { limit: formatFileSize(t, MAX_TEXT_BYTES) })}
      >
        <Button label={t('vault.export')} onPress={onExport} />
      </MessagePage>
    );
  }

  return (
    <>
      <View style={[styles.content, { backgroundColor: colors.surfaceVariant }]}>
        {viewer.status === 'image' && (
          <ImageViewer uri={viewer.uri} label={fileName} onError={handleRenderError} />
        )}
        {viewer.status === 'pdf' && <PdfViewer uri={viewer.uri} onError={handleRenderError} />}
        {viewer.status === 'text' && <TextViewer segments={viewer.segments} />}
      </View>
      <Footer>
        <Button label={t('vault.export')} variant="outlined" onPress={onExport} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    width: 220,
  },
  content: { flex: 1, marginBottom: SPACING.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { formatFileSize } from '@/lib/i18n/formatFileSize';
import { cancelDownload } from '@/lib/vault/downloads/downloadPrompt';
import type { RunningDownload } from '@/lib/vault/downloads/downloadsSlice';

interface DownloadRowProps {
  download: RunningDownload;
}

export function DownloadRow({ download: { id, file, receivedBytes } }: DownloadRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOwnerVerified = useAppSelector((state) => state.session.isOwnerVerified);
  const received = formatFileSize(t, receivedBytes);

  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        <IconTile icon="file-download" fill="accent" />
      </View>
      <View style={styles.texts}>
        <AppText isVerbatim variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {isOwnerVerified ? file.displayName : t('download.saving')}
        </AppText>
        <ProgressBar
          label={t('download.saving')}
          progress={file.sizeBytes ? receivedBytes / file.sizeBytes : null}
        />
        <AppText variant="caption" color="textMuted">
          {file.sizeBytes === null
            ? `${t('download.received', { received })} · ${t('size.unknown')}`
            : t('download.progress', { received, total: formatFileSize(t, file.sizeBytes) })}
        </AppText>
      </View>
      <IconButton
        label={t('download.cancel')}
        icon="close"
        onPress={() => dispatch(cancelDownload(id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  tile: { paddingHorizontal: 13 },
  texts: { flex: 1, gap: SPACING.xs },
});

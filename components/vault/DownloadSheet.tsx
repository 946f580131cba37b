import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { formatFileSize } from '@/lib/i18n/formatFileSize';
import { acceptDownloadPrompt, cancelDownload } from '@/lib/vault/downloads/downloadPrompt';
import type { DownloadPrompt } from '@/lib/vault/downloads/downloadsSlice';

import { FileTile } from './FileTile';

interface DownloadSheetProps {
  prompt: DownloadPrompt;
}

export function DownloadSheet({ prompt }: DownloadSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const handleAccept = () => dispatch(acceptDownloadPrompt());
  const handleCancel = () => dispatch(cancelDownload(prompt.id));

  if (prompt.status === 'httpWarning') {
    return (
      <Sheet
        title={t('download.httpTitle')}
        onDismiss={handleCancel}
        footer={
          <Footer>
            <Button label={t('common.cancel')} onPress={handleCancel} />
            <Button label={t('pageError.continueOnce')} variant="outlined" onPress={handleAccept} />
          </Footer>
        }
      >
        <AppText isVerbatim variant="lead">
          {prompt.host}
        </AppText>
        <AppText color="textMuted">{t('pageError.httpText')}</AppText>
      </Sheet>
    );
  }

  const file = prompt.status === 'ready' ? prompt.file : null;
  return (
    <ConfirmSheet
      title={t('download.title')}
      confirmLabel={t('download.save')}
      isConfirmDisabled={file === null}
      onConfirm={handleAccept}
      onDismiss={handleCancel}
    >
      <Card>
        {file ? (
          <ListRow
            isTitleVerbatim
            leading={<FileTile mimeType={file.mimeType} />}
            title={file.displayName}
            description={`${file.sizeBytes === null ? t('size.unknown') : formatFileSize(t, file.sizeBytes)} · ${prompt.host}`}
          />
        ) : (
          <ListRow
            leading={<ActivityIndicator size={32} />}
            title={t('download.connecting')}
            description={prompt.host}
          />
        )}
      </Card>
      <AppText variant="caption" color="textMuted">
        {t('download.text')}
      </AppText>
    </ConfirmSheet>
  );
}

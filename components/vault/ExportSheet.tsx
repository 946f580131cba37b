import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Footer } from '@/components/ui/Footer';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { RootState } from '@/lib/store';
import { cancelExport, finishExport } from '@/lib/vault/export/exportItem';
import { selectExport } from '@/lib/vault/export/exportSlice';

export function selectHasExportSheet(state: RootState): boolean {
  const { status } = selectExport(state);
  return status === 'running' || status === 'awaitingConfirmation';
}

/** The progress of "Save copy outside", or the question after a lock interrupted it. */
export function ExportSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const exportState = useAppSelector(selectExport);
  const handleCancel = () => dispatch(cancelExport());

  if (exportState.status === 'running') {
    return (
      <Sheet
        title={t('vault.exporting')}
        onDismiss={handleCancel}
        footer={
          <Footer>
            <Button label={t('common.cancel')} variant="outlined" onPress={handleCancel} />
          </Footer>
        }
      >
        <ProgressBar label={t('vault.exporting')} progress={exportState.progress} />
        <AppText color="textMuted">{t('vault.exportText')}</AppText>
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={t('vault.resumeExportTitle')}
      confirmLabel={t('vault.export')}
      onConfirm={() => dispatch(finishExport())}
      onDismiss={handleCancel}
    >
      <AppText color="textMuted">{t('vault.resumeExportText')}</AppText>
    </ConfirmSheet>
  );
}

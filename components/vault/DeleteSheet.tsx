import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface DeleteSheetProps {
  title: string;
  fileName?: string;
  onDelete: () => void;
  onDismiss: () => void;
}

export function DeleteSheet({ title, fileName, onDelete, onDismiss }: DeleteSheetProps) {
  const { t } = useTranslation();

  function handleConfirm() {
    onDismiss();
    onDelete();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={title}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    >
      {fileName !== undefined && (
        <AppText isVerbatim variant="bodyStrong">
          {fileName}
        </AppText>
      )}
      <AppText color="textMuted">{t('vault.deleteText')}</AppText>
    </ConfirmSheet>
  );
}

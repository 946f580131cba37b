import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { deleteItem } from '@/lib/vault/deleteItems';
import { exportItem } from '@/lib/vault/export/exportItem';
import type { VaultItem } from '@/lib/vault/vaultItem';

import { DeleteSheet } from './DeleteSheet';
import { RenameSheet } from './RenameSheet';

interface ItemActionsSheetProps {
  item: VaultItem;
  onDismiss: () => void;
}

export function ItemActionsSheet({ item, onDismiss }: ItemActionsSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [action, setAction] = useState<'rename' | 'delete'>();
  const name = item.displayName ?? t('vault.unreadableName');
  const isReadable = item.failure === null;

  function handleExport() {
    onDismiss();
    void dispatch(exportItem(item.id));
  }

  if (action === 'rename')
    return <RenameSheet itemId={item.id} currentName={name} onDismiss={onDismiss} />;
  if (action === 'delete') {
    return (
      <DeleteSheet
        title={t('vault.deleteTitle')}
        fileName={name}
        onDelete={() => dispatch(deleteItem(item.id))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet isTitleVerbatim title={name} onDismiss={onDismiss}>
      <Card>
        {isReadable && (
          <ListRow icon="edit" title={t('vault.rename')} onPress={() => setAction('rename')} />
        )}
        {isReadable && (
          <ListRow
            icon="drive-file-move"
            title={t('vault.export')}
            description={t('vault.exportText')}
            onPress={handleExport}
          />
        )}
        <ListRow
          isDestructive
          icon="delete"
          title={t('common.delete')}
          onPress={() => setAction('delete')}
        />
      </Card>
    </Sheet>
  );
}

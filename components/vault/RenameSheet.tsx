import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/FormField';
import { useAppDispatch } from '@/hooks/useAppStore';
import { renameItem } from '@/lib/vault/renameItem';

interface RenameSheetProps {
  itemId: string;
  currentName: string;
  onDismiss: () => void;
}

export function RenameSheet({ itemId, currentName, onDismiss }: RenameSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [name, setName] = useState(currentName);
  const [errorKey, setErrorKey] = useState<ParseKeys>();

  function handleNameChange(newName: string) {
    setName(newName);
    setErrorKey(undefined);
  }

  async function handleSave() {
    const result = await dispatch(renameItem(itemId, name));
    if (result === 'renamed') onDismiss();
    else if (result === 'nameEmpty' || result === 'nameTooLong') setErrorKey(`vault.${result}`);
    else setErrorKey(`notice.${result}`);
  }

  return (
    <ConfirmSheet
      hasTextField
      title={t('vault.rename')}
      confirmLabel={t('common.save')}
      onConfirm={handleSave}
      onDismiss={onDismiss}
    >
      <FormField
        autoFocus
        selectTextOnFocus
        label={t('vault.fileName')}
        value={name}
        errorText={errorKey && t(errorKey)}
        enterKeyHint="done"
        onChangeText={handleNameChange}
        onSubmitEditing={handleSave}
      />
    </ConfirmSheet>
  );
}

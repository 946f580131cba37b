import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/session/StackScreen';
import { DeleteSheet } from '@/components/vault/DeleteSheet';
import { ExportSheet, selectHasExportSheet } from '@/components/vault/ExportSheet';
import { StorageFailurePage } from '@/components/vault/StorageFailurePage';
import { ViewerContent } from '@/components/vault/ViewerContent';
import type { RouteParameters } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { deleteItem } from '@/lib/vault/deleteItems';
import { exportItem } from '@/lib/vault/export/exportItem';
import { selectVaultItem, selectViewer } from '@/lib/vault/vaultSlice';
import { closeViewer, openViewer } from '@/lib/vault/viewer/openViewer';

export function ViewerScreen({
  navigation,
  route,
}: NativeStackScreenProps<RouteParameters, 'Viewer'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const viewer = useAppSelector(selectViewer);
  const fileName = useAppSelector(
    (state) => selectVaultItem(state, itemId)?.displayName ?? undefined,
  );
  const hasExportSheet = useAppSelector(selectHasExportSheet);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  useEffect(() => {
    void dispatch(openViewer(itemId));
    return () => void dispatch(closeViewer());
  }, [dispatch, itemId]);

  async function handleDelete() {
    if (await dispatch(deleteItem(itemId))) navigation.goBack();
  }

  function renderOverlay() {
    if (hasExportSheet) return <ExportSheet />;
    return (
      isDeleteSheetOpen && (
        <DeleteSheet
          title={t('vault.deleteTitle')}
          fileName={fileName}
          onDelete={handleDelete}
          onDismiss={() => setIsDeleteSheetOpen(false)}
        />
      )
    );
  }

  return (
    <StackScreen
      title={fileName ?? t('vault.title')}
      isTitleVerbatim={fileName !== undefined}
      overlay={renderOverlay()}
    >
      {viewer?.status === 'failed' ? (
        <StorageFailurePage
          reason={viewer.reason}
          fileName={fileName}
          onRetry={() => dispatch(openViewer(itemId))}
          onDelete={() => setIsDeleteSheetOpen(true)}
        />
      ) : (
        viewer && (
          <ViewerContent
            key={itemId}
            viewer={viewer}
            fileName={fileName ?? ''}
            onExport={() => dispatch(exportItem(itemId))}
          />
        )
      )}
    </StackScreen>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { StackScreen } from '@/components/session/StackScreen';
import { ExportSheet, selectHasExportSheet } from '@/components/vault/ExportSheet';
import { ItemActionsSheet } from '@/components/vault/ItemActionsSheet';
import { StorageFailurePage } from '@/components/vault/StorageFailurePage';
import { VaultList } from '@/components/vault/VaultList';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { loadVault } from '@/lib/vault/loadVault';
import { selectVaultItem, selectVaultListing } from '@/lib/vault/vaultSlice';

export function VaultScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const listing = useAppSelector(selectVaultListing);
  const hasExportSheet = useAppSelector(selectHasExportSheet);
  const [selectedItemId, setSelectedItemId] = useState<string>();
  const selectedItem = useAppSelector((state) =>
    selectedItemId === undefined ? undefined : selectVaultItem(state, selectedItemId),
  );

  useEffect(() => {
    void dispatch(loadVault());
  }, [dispatch]);

  function renderOverlay() {
    if (hasExportSheet) return <ExportSheet />;
    return (
      selectedItem && (
        <ItemActionsSheet item={selectedItem} onDismiss={() => setSelectedItemId(undefined)} />
      )
    );
  }

  return (
    <StackScreen title={t('vault.title')} overlay={isFocused && renderOverlay()}>
      {listing.status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" style={styles.loading} />
      )}
      {listing.status === 'failed' && (
        <StorageFailurePage reason={listing.reason} onRetry={() => dispatch(loadVault())} />
      )}
      {listing.status === 'ready' && (
        <VaultList items={listing.items} onActionsPress={setSelectedItemId} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1 },
});

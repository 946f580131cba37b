import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatFileSize } from '@/lib/i18n/formatFileSize';
import { selectRunningDownloads } from '@/lib/vault/downloads/downloadsSlice';
import type { VaultItem } from '@/lib/vault/vaultItem';

import { DownloadRow } from './DownloadRow';
import { VaultItemRow } from './VaultItemRow';

function RunningDownloads() {
  const downloads = useAppSelector(selectRunningDownloads);
  if (downloads.length === 0) return null;

  return (
    <Card isRaised>
      {downloads.map((download) => (
        <DownloadRow key={download.id} download={download} />
      ))}
    </Card>
  );
}

interface VaultListProps {
  items: VaultItem[];
  onActionsPress: (itemId: string) => void;
}

export function VaultList({ items, onActionsPress }: VaultListProps) {
  const { t } = useTranslation();
  const hasItems = items.length > 0;
  const totalBytes = items.reduce((sum, item) => sum + item.sizeBytes, 0);

  return (
    <FlatList
      data={items}
      windowSize={5}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <VaultItemRow
          item={item}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onActionsPress={onActionsPress}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <RunningDownloads />
          {hasItems && (
            <AppText variant="label" color="textMuted">
              {`${t('vault.count', { count: items.length })} · ${formatFileSize(t, totalBytes)}`}
            </AppText>
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <Illustration icon="lock" fill="success" />
          <AppText variant="lead" isCentered>
            {t('vault.empty')}
          </AppText>
        </View>
      }
      ListFooterComponent={
        hasItems ? (
          <AppText variant="caption" color="textMuted" style={styles.note}>
            {t('vault.note')}
          </AppText>
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingVertical: SPACING.lg },
  header: { gap: SPACING.xxl, paddingBottom: SPACING.md },
  emptyState: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: 2 * SPACING.xxxl,
  },
  note: { paddingTop: SPACING.lg },
});

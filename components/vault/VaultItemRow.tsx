import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardDivider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { OUTLINE_WIDTH, RADIUS } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useColors } from '@/hooks/useColors';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatFileSize } from '@/lib/i18n/formatFileSize';
import type { VaultItem } from '@/lib/vault/vaultItem';

import { FileTile } from './FileTile';

interface VaultItemRowProps {
  item: VaultItem;
  isFirst: boolean;
  isLast: boolean;
  onActionsPress: (itemId: string) => void;
}

/** The list is virtualized, so each row draws its own part of the card's outline. */
export function VaultItemRow({ item, isFirst, isLast, onActionsPress }: VaultItemRowProps) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const name = item.displayName ?? t('vault.unreadableName');
  const dateText = formatDate(i18n, item.createdAt, clock.getEpochMs());

  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {!isFirst && <CardDivider />}
      <View style={styles.row}>
        <View style={styles.file}>
          <ListRow
            isTitleVerbatim
            leading={<FileTile mimeType={item.mimeType} />}
            title={name}
            description={`${formatFileSize(t, item.sizeBytes)} · ${dateText}`}
            onPress={() => navigation.navigate('Viewer', { itemId: item.id })}
          />
        </View>
        <IconButton
          label={t('vault.actions', { name })}
          icon="more-vert"
          onPress={() => onActionsPress(item.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderLeftWidth: OUTLINE_WIDTH.thick,
    borderRightWidth: OUTLINE_WIDTH.thick,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: OUTLINE_WIDTH.thick,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: OUTLINE_WIDTH.thick,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  row: { flexDirection: 'row' },
  file: { flex: 1 },
});

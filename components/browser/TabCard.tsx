import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { IconButton } from '@/components/ui/IconButton';
import type { FillColorName } from '@/constants/colors';
import {
  getHardShadow,
  OUTLINE_WIDTH,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { getDisplayHost } from '@/lib/browser/addressBar';
import { getDisplayTitle, getDisplayUrl, type Tab } from '@/lib/browser/tab';

const HEADER_FILLS: FillColorName[] = ['accent', 'warning', 'secondary', 'success'];
const MIN_WIDTH_FOR_INITIAL_AND_BADGE = 160;

/** The same domain always gets the same fill. */
function getHeaderFill(domain: string): FillColorName {
  const checksum = [...domain].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return HEADER_FILLS[checksum % HEADER_FILLS.length] ?? 'accent';
}

interface TabCardProps {
  tab: Tab;
  isSelected: boolean;
  width: number;
  height: number;
  onSelect: (tabId: string) => void;
  onClose: (tabId: string) => void;
}

export function TabCard({ tab, isSelected, width, height, onSelect, onClose }: TabCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const domain = getDisplayHost(getDisplayUrl(tab))?.domain ?? '';
  const pageTitle = getDisplayTitle(tab);
  const title = pageTitle || domain || t('tabs.new');
  const headerColor = domain ? colors[getHeaderFill(domain)] : colors.surfaceVariant;
  const hasInitial = domain !== '' && (!isSelected || width >= MIN_WIDTH_FOR_INITIAL_AND_BADGE);

  return (
    <View style={styles.cell}>
      <HapticPressable
        aria-label={pageTitle ? `${title}, ${domain}` : title}
        aria-selected={isSelected}
        onPress={() => onSelect(tab.id)}
        style={({ pressed }) => [
          styles.card,
          {
            width,
            height,
            backgroundColor: pressed ? colors.divider : colors.surface,
            borderColor: colors.outline,
          },
          isSelected && { boxShadow: getHardShadow(colors.cardShadow, 5) },
        ]}
      >
        <View
          style={[styles.header, { backgroundColor: headerColor, borderColor: colors.outline }]}
        >
          {hasInitial && (
            <AppText variant="title" color="onFill" maxFontScale={1}>
              {domain.charAt(0).toUpperCase()}
            </AppText>
          )}
          {isSelected && <Badge label={t('tabs.current')} fill="surface" />}
        </View>
        <View style={styles.body}>
          <AppText isVerbatim variant="bodyStrong" fontSize={15} numberOfLines={3}>
            {title}
          </AppText>
          <AppText
            isVerbatim
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            ellipsizeMode="head"
          >
            {domain}
          </AppText>
        </View>
      </HapticPressable>
      <IconButton
        label={t('tabs.closeNamed', { title })}
        icon="close"
        color={domain ? 'onFill' : 'text'}
        onPress={() => onClose(tab.id)}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'flex-end' },
  card: { borderRadius: RADIUS.card, borderWidth: OUTLINE_WIDTH.thick, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: TOUCH_TARGET_SIZE + OUTLINE_WIDTH.thick,
    paddingHorizontal: SPACING.md,
    borderBottomWidth: OUTLINE_WIDTH.thick,
  },
  body: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  closeButton: { position: 'absolute', top: OUTLINE_WIDTH.thick },
});

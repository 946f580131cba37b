import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSelectedTabId, selectTabs } from '@/lib/browser/selectors';

import { TabCard } from './TabCard';

const COLUMN_COUNT = 2;
const GAP = SPACING.lg;
const CARD_FRAME_HEIGHT = 78;
const CARD_TEXT_HEIGHT = 92;
// The top bar, the footer and typical insets.
const SCREEN_BARS_HEIGHT = 190;

interface TabGridProps {
  onSelect: (tabId: string) => void;
  onClose: (tabId: string) => void;
}

export function TabGrid({ onSelect, onClose }: TabGridProps) {
  const tabs = useAppSelector(selectTabs);
  const selectedTabId = useAppSelector(selectSelectedTabId);
  const { contentWidth, fontScale, height } = useLayout();
  const cardWidth = (contentWidth - GAP) / COLUMN_COUNT;
  const cardHeight = CARD_FRAME_HEIGHT + CARD_TEXT_HEIGHT * fontScale;
  const rowHeight = cardHeight + GAP;
  const visibleRowCount = Math.max(1, Math.floor((height - SCREEN_BARS_HEIGHT) / rowHeight));

  // The grid opens with the selected tab in its last fully visible row.
  const [initialRowIndex] = useState(() => {
    const selectedRowIndex = Math.floor(
      tabs.findIndex(({ id }) => id === selectedTabId) / COLUMN_COUNT,
    );
    return Math.max(0, selectedRowIndex - (visibleRowCount - 1));
  });

  return (
    <FlatList
      data={tabs}
      numColumns={COLUMN_COUNT}
      initialScrollIndex={initialRowIndex}
      initialNumToRender={visibleRowCount}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      contentContainerStyle={styles.content}
      columnWrapperStyle={styles.row}
      renderItem={({ item: tab }) => (
        <TabCard
          tab={tab}
          isSelected={tab.id === selectedTabId}
          width={cardWidth}
          height={cardHeight}
          onSelect={onSelect}
          onClose={onClose}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingBottom: GAP },
  row: { gap: GAP, paddingTop: GAP },
});

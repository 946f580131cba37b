import { StyleSheet, View } from 'react-native';

import { getHardShadow, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';
import type { IconTileProps } from './IconTile';

export function Illustration({ icon, fill }: IconTileProps) {
  const colors = useColors();
  const size = useLayout().isCompact ? 64 : 96;

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          backgroundColor: colors[fill],
          borderColor: colors.onFill,
          boxShadow: getHardShadow(colors.shadow, size / 16),
        },
      ]}
    >
      <Icon name={icon} size={size * 0.56} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: OUTLINE_WIDTH.thick,
    transform: [{ rotate: '-4deg' }],
  },
});

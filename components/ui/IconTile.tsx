import { StyleSheet, View } from 'react-native';

import type { FillColorName } from '@/constants/colors';
import { OUTLINE_WIDTH, RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  icon: IconName;
  fill: FillColorName;
}

export function IconTile({ icon, fill }: IconTileProps) {
  const colors = useColors();

  return (
    <View style={[styles.tile, { backgroundColor: colors[fill], borderColor: colors.onFill }]}>
      <Icon name={icon} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: OUTLINE_WIDTH.thin,
  },
});

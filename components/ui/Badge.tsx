import { StyleSheet, View } from 'react-native';

import type { FillColorName } from '@/constants/colors';
import { OUTLINE_WIDTH, RADIUS } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  fill: FillColorName | 'surface';
}

export function Badge({ label, fill }: BadgeProps) {
  const colors = useColors();

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors.onFill }]}>
      <AppText
        variant="badge"
        color={fill === 'surface' ? 'text' : 'onFill'}
        numberOfLines={1}
        maxFontScale={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    borderWidth: OUTLINE_WIDTH.thin,
  },
});

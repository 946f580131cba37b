import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';

interface CalloutProps {
  title: string;
  description: string;
}

export function Callout({ title, description }: CalloutProps) {
  const colors = useColors();

  return (
    <View
      accessible
      style={[styles.callout, { backgroundColor: colors.warning, borderColor: colors.onFill }]}
    >
      <AppText variant="label" color="onFill">
        {title}
      </AppText>
      <AppText variant="caption" color="onFill">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    gap: SPACING.xs,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: OUTLINE_WIDTH.thick,
  },
});

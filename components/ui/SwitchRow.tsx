import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  const trackStyle = {
    alignItems: isOn ? 'flex-end' : 'flex-start',
    backgroundColor: isOn ? colors.primary : colors.surfaceVariant,
    borderColor: colors.outline,
  } as const;

  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <View
            style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.textMuted }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADIUS.control, borderWidth: OUTLINE_WIDTH.thin },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.badge },
});

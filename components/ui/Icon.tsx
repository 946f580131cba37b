import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { StyleSheet } from 'react-native';

import type { TextColorName } from '@/constants/colors';
import { useLanguage } from '@/contexts/LanguageContext';
import { useColors } from '@/hooks/useColors';

export type IconName = keyof typeof MaterialIcons.glyphMap;

const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-back',
  'arrow-forward',
  'chevron-right',
  'drive-file-move',
  'notes',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColorName;
}

export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const colors = useColors();
  const isMirrored = useLanguage().direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);

  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

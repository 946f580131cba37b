import type { TextColorName } from '@/constants/colors';

import { FlatPressable, type FlatPressableProps } from './FlatPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends Pick<FlatPressableProps, 'onPress' | 'style' | 'aria-expanded'> {
  label: string;
  icon: IconName;
  iconSize?: number;
  color?: TextColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  iconSize,
  color,
  isDisabled = false,
  ...pressableProps
}: IconButtonProps) {
  return (
    <FlatPressable aria-label={label} disabled={isDisabled} {...pressableProps}>
      <Icon name={icon} size={iconSize} color={color} />
    </FlatPressable>
  );
}

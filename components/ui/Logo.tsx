import Svg, { Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

const { accent, onFill, primary, surface } = LIGHT_COLORS;

interface LogoProps {
  size: number;
}

/** `assets/logo.svg`, with the theme's shadow colour. */
export function Logo({ size }: LogoProps) {
  const { shadow } = useColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 108 108">
      <Rect x={10} y={10} width={96} height={96} rx={16} fill={shadow} />
      <Rect x={3} y={3} width={94} height={94} rx={14} fill={primary} />
      <Path
        d="M20 27h52M20 45h36M20 63h18"
        stroke={surface}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path d="M97 22v61a14 14 0 0 1-14 14H22z" fill={surface} />
      <Path
        d="M97 19v16L35 97H19z"
        fill={accent}
        stroke={onFill}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Rect
        x={3}
        y={3}
        width={94}
        height={94}
        rx={14}
        fill="none"
        stroke={onFill}
        strokeWidth={5}
      />
    </Svg>
  );
}

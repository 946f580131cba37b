import { Text, type TextProps } from 'react-native';

import type { TextColorName } from '@/constants/colors';
import { TEXT_ROLES, type TextVariant } from '@/constants/typography';
import { useLanguage } from '@/contexts/LanguageContext';
import { useLayout } from '@/contexts/LayoutContext';
import { useColors } from '@/hooks/useColors';
import { useTextStyle } from '@/hooks/useTextStyle';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColorName;
  fontSize?: number;
  maxFontScale?: number;
  isCentered?: boolean;
  /** For a host, a file name or a page's text, which keeps its own direction in a mirrored layout. */
  isVerbatim?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  fontSize,
  maxFontScale = Infinity,
  isCentered = false,
  isVerbatim = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const { languageTag, direction } = useLanguage();
  // Scaled here, because Android's maxFontSizeMultiplier limits the size but not the line height.
  const fontScale = Math.min(useLayout().fontScale, maxFontScale);
  const textStyle = useTextStyle(variant, (fontSize ?? TEXT_ROLES[variant].fontSize) * fontScale);

  function formatText(text: string): string {
    if (isVerbatim) return direction === 'rtl' ? FIRST_STRONG_ISOLATE + text + POP_ISOLATE : text;
    // textTransform follows the system's language, which gives wrong Turkish and Greek capitals.
    return TEXT_ROLES[variant].isUpperCase ? text.toLocaleUpperCase(languageTag) : text;
  }

  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        textStyle,
        { color: colors[color], writingDirection: direction },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {typeof children === 'string' ? formatText(children) : children}
    </Text>
  );
}

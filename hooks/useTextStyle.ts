import type { TextStyle } from 'react-native';

import {
  FONT_FAMILIES,
  SYSTEM_FONT_LINE_HEIGHT_RATIO,
  TEXT_ROLES,
  type TextVariant,
} from '@/constants/typography';
import { useLanguage } from '@/contexts/LanguageContext';

/** The font of `variant` in the app's language. `customFontSize` scales the line height too. */
export function useTextStyle(variant: TextVariant, customFontSize?: number): TextStyle {
  const { usesSystemFont } = useLanguage();
  const role = TEXT_ROLES[variant];
  const fontSize = customFontSize ?? role.fontSize;

  if (usesSystemFont) {
    const lineHeight = Math.round(fontSize * SYSTEM_FONT_LINE_HEIGHT_RATIO);
    return { fontSize, lineHeight, fontWeight: role.fontWeight };
  }
  return {
    fontSize,
    lineHeight: Math.round((fontSize * role.lineHeight) / role.fontSize),
    fontFamily: FONT_FAMILIES[role.fontWeight],
    letterSpacing: role.letterSpacing,
  };
}

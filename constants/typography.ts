export const FONT_FAMILIES = {
  400: 'Geologica_400Regular',
  600: 'Geologica_600SemiBold',
  800: 'Geologica_800ExtraBold',
} as const;

type FontWeight = keyof typeof FONT_FAMILIES;

interface TextRole {
  fontSize: number;
  lineHeight: number;
  fontWeight: FontWeight;
  letterSpacing?: number;
  isUpperCase?: true;
}

export type TextVariant =
  | 'display'
  | 'headline'
  | 'lead'
  | 'title'
  | 'button'
  | 'body'
  | 'bodyStrong'
  | 'caption'
  | 'label'
  | 'badge';

export const TEXT_ROLES: Record<TextVariant, TextRole> = {
  display: { fontSize: 44, lineHeight: 50, fontWeight: 800, isUpperCase: true },
  headline: { fontSize: 32, lineHeight: 38, fontWeight: 800, isUpperCase: true },
  lead: { fontSize: 22, lineHeight: 28, fontWeight: 600 },
  title: { fontSize: 20, lineHeight: 24, fontWeight: 800, letterSpacing: 0.5, isUpperCase: true },
  button: { fontSize: 15, lineHeight: 20, fontWeight: 800, letterSpacing: 1, isUpperCase: true },
  body: { fontSize: 16, lineHeight: 22, fontWeight: 400 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: 600 },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: 400 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: 800, letterSpacing: 1, isUpperCase: true },
  badge: { fontSize: 11, lineHeight: 16, fontWeight: 800, letterSpacing: 0.5, isUpperCase: true },
};

/** The line height, as a multiple of the font size, for scripts drawn with the system font. */
export const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.5;

export const MAX_FONT_SCALE = 2;

/** The largest text scale inside controls whose size is fixed, such as the toolbar and badges. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

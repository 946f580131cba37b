/** The same in both themes. Text and outlines on a fill use `onFill`. */
const FILL_COLORS = {
  accent: '#5CDBFF',
  secondary: '#B4B2FF',
  success: '#6FE39A',
  warning: '#FFC043',
  dangerFill: '#FF8177',
};

export const LIGHT_COLORS = {
  ...FILL_COLORS,
  onFill: '#0B1020',
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceVariant: '#EEF2FB',
  text: '#0B1020',
  textMuted: '#535C74',
  outline: '#0B1020',
  divider: '#D9DFEE',
  primary: '#0060F0',
  onPrimary: '#FFFFFF',
  danger: '#D1231A',
  shadow: '#0B1020',
  cardShadow: '#0060F0',
  scrim: '#0B1020A6',
  pressedTint: '#535C7433',
};

export const DARK_COLORS: Colors = {
  ...FILL_COLORS,
  onFill: '#0B1020',
  background: '#0B1020',
  surface: '#161D35',
  surfaceVariant: '#212A49',
  text: '#F3F6FF',
  textMuted: '#A7B1CE',
  outline: '#7F8DB8',
  divider: '#2C365A',
  primary: '#5AA2FF',
  onPrimary: '#0B1020',
  danger: '#FF8177',
  shadow: '#2450B8',
  cardShadow: '#2450B8',
  scrim: '#000000B3',
  pressedTint: '#7F8DB84D',
};

export type Colors = typeof LIGHT_COLORS;
export type FillColorName = keyof typeof FILL_COLORS;
export type TextColorName = 'text' | 'textMuted' | 'primary' | 'danger' | 'onPrimary' | 'onFill';

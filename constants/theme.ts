import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

function createTheme(baseTheme: MD3Theme, colors: Colors) {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, ...colors, outlineVariant: colors.divider },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

export type AppTheme = typeof LIGHT_THEME;

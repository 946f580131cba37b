import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

/** The values that replace those of Paper's default theme. */
function createThemeOverrides(colors: Colors, isDark: boolean) {
  return { dark: isDark, colors: { ...colors, outlineVariant: colors.divider } };
}

export const LIGHT_THEME_OVERRIDES = createThemeOverrides(LIGHT_COLORS, false);
export const DARK_THEME_OVERRIDES = createThemeOverrides(DARK_COLORS, true);

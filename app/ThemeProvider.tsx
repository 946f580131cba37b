import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme, type MD3Theme } from 'react-native-paper';

import { DARK_THEME_OVERRIDES, LIGHT_THEME_OVERRIDES } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useAppSelector } from '@/hooks/useAppStore';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { systemAppearance } = useServices();
  const systemScheme = useColorScheme();
  const themeName = useAppSelector((state) => state.settings.theme);
  const isStateLoaded = useAppSelector((state) => state.launch.status !== 'loading');
  const isDark = (themeName === 'system' ? systemScheme : themeName) === 'dark';
  const theme = useTheme<MD3Theme>(isDark ? DARK_THEME_OVERRIDES : LIGHT_THEME_OVERRIDES);

  useEffect(() => {
    if (isStateLoaded) systemAppearance.setTheme(themeName);
  }, [isStateLoaded, systemAppearance, themeName]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperThemeProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      {children}
    </PaperThemeProvider>
  );
}

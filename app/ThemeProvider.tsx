import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useAppSelector } from '@/hooks/useAppStore';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { systemAppearance } = useServices();
  const systemScheme = useColorScheme();
  const themeName = useAppSelector((state) => state.settings.theme);
  const isStateLoaded = useAppSelector((state) => state.launch.status !== 'loading');
  const isDark = (themeName === 'system' ? systemScheme : themeName) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;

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

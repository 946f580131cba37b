import { Appearance } from 'react-native';

import type { SystemAppearance } from '@/lib/services';
import SplashThemeModule from '@/modules/splash-theme';

export const systemAppearance: SystemAppearance = {
  setTheme(theme) {
    SplashThemeModule?.setTheme(theme);
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },
};

import { Appearance, Platform } from 'react-native';

import { systemAppearance } from './systemAppearance';

const mockSetSplashTheme = jest.fn();

jest.mock('@/modules/splash-theme', () =>
  jest.requireActual('react-native').Platform.select({
    android: { setTheme: (theme: string) => mockSetSplashTheme(theme) },
    ios: null,
  }),
);

beforeEach(() => jest.clearAllMocks());

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('maps the theme %s to the colour scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it('sets the theme of the next splash screen on Android', () => {
  systemAppearance.setTheme('dark');

  expect(mockSetSplashTheme.mock.calls).toEqual(Platform.OS === 'android' ? [['dark']] : []);
});

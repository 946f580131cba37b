// Expo compiles this file alone. The hook compiles the TypeScript files that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { DARK_COLORS, LIGHT_COLORS } from './constants/colors';
import { version } from './package.json';
import { readFaceIdUsage, readInfoPlistLocales } from './plugins/infoPlistLocales';

const APPLICATION_ID = 'app.blanko.browser';

/** The project template and the linked libraries request these. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Blanko',
  slug: 'blanko',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: readInfoPlistLocales(),
  experiments: { reactCompiler: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: LIGHT_COLORS.background,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    // With predictive back, Android 13 to 15 do not deliver Back to BackHandler.
    predictiveBackGestureEnabled: false,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    deploymentTarget: '18.4',
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // The app's own HTTPS policy decides. Any other key here makes iOS ignore this one.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSFaceIDUsageDescription: readFaceIdUsage('en'),
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  plugins: [
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: 26,
          // Without this, "Continue once" fails in a release build.
          usesCleartextTraffic: true,
          // React Native and the PDF renderer each ship a copy.
          packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
        },
        // An app that is built with Xcode 27 does not launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: false }],
    // I18nManager is fixed at launch, so the app sets the layout direction from its own state.
    ['expo-localization', { supportsRTL: false }],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    './plugins/withBackupExclusion.ts',
    './plugins/withConfigChanges.ts',
    './plugins/withoutEmojiFontDownload.ts',
    './plugins/withoutThirdPartyKeyboards.ts',
    './plugins/withoutUrlSchemes.ts',
    './plugins/withoutWebViewReporting.ts',
  ],
};

export default config;

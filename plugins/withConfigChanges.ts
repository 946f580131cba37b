import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/** Those that neither the project template nor expo-localization lists. */
const CONFIG_CHANGES = [
  'colorMode',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'navigation',
  'touchscreen',
];

/** An unlisted configuration change recreates the activity, which loses the open pages. */
export default function withConfigChanges(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const listedChanges = activity.$['android:configChanges']?.split('|') ?? [];
    const allChanges = new Set([...listedChanges, ...CONFIG_CHANGES]);
    activity.$['android:configChanges'] = [...allChanges].join('|');
    return modConfig;
  });
}

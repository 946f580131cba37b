import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

/** Expo registers the bundle identifier as a URL scheme. The app handles no incoming link. */
export default function withoutUrlSchemes(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.CFBundleURLTypes;
    return modConfig;
  });
}

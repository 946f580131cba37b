import type { ExpoConfig } from 'expo/config';
import { withAppDelegate } from 'expo/config-plugins';

const APP_DELEGATE_EXTENSION = `
extension AppDelegate {
  @objc(application:shouldAllowExtensionPointIdentifier:)
  func application(
    _ application: UIApplication,
    shouldAllowExtensionPointIdentifier identifier: UIApplication.ExtensionPointIdentifier
  ) -> Bool {
    return identifier != .keyboard
  }
}
`;

/**
 * A keyboard extension can record what is typed. Expo does not forward this callback to app
 * delegate subscribers, so a module cannot implement it.
 */
export default function withoutThirdPartyKeyboards(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(APP_DELEGATE_EXTENSION)) {
      modConfig.modResults.contents += APP_DELEGATE_EXTENSION;
    }
    return modConfig;
  });
}

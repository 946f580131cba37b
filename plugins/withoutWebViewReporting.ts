import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const META_DATA = {
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
  'android.webkit.WebView.MetricsOptOut': 'true',
};

/** By default, Android's WebView sends usage metrics and Safe Browsing lookups to Google. */
export default function withoutWebViewReporting(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const [name, value] of Object.entries(META_DATA)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return modConfig;
  });
}

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

type Application = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: Record<string, string> }[];
};

const PROVIDER_NAME = 'androidx.startup.InitializationProvider';

const STARTUP_PROVIDER = {
  $: {
    'android:name': PROVIDER_NAME,
    'android:authorities': '${applicationId}.androidx-startup',
    'android:exported': 'false',
    'tools:node': 'merge',
  },
  'meta-data': [
    {
      $: { 'android:name': 'androidx.emoji2.text.EmojiCompatInitializer', 'tools:node': 'remove' },
    },
  ],
};

/** At launch, AppCompat's emoji support asks Google Play services to download a font. */
export default function withoutEmojiFontDownload(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application: Application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherProviders = application.provider?.filter(
      (provider) => provider.$['android:name'] !== PROVIDER_NAME,
    );
    application.provider = [...(otherProviders ?? []), STARTUP_PROVIDER];
    return modConfig;
  });
}

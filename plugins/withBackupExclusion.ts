import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

function withRulesResource(config: ExpoConfig): ExpoConfig {
  const exclusions = { exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/main/res/xml', `${RESOURCE_NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
        },
      });
      return modConfig;
    },
  ]);
}

/** From Android 12, `allowBackup="false"` does not stop a transfer to another device. */
export default function withBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    application.$['android:fullBackupContent'] = 'false';
    return modConfig;
  });
}

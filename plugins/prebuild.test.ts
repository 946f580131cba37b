import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML, type AndroidManifest, type InfoPlist } from 'expo/config-plugins';

import { LANGUAGE_TAGS } from '@/data/languages';
import { version } from '@/package.json';
import { PROJECT_DIRECTORY, runCommand } from '@/scripts/native/runCommand';

import { readFaceIdUsage } from './infoPlistLocales';

const { getMainActivityOrThrow, getMainApplicationMetaDataValue, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'constants', 'data', 'package.json', 'plugins'];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'blanko-prebuild-'));
let manifest: AndroidManifest;
let infoPlist: InfoPlist;

function readOutput(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function listPermissions(mergeRule: 'remove' | undefined): string[] | undefined {
  return manifest.manifest['uses-permission']
    ?.filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

beforeAll(async () => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  const packageDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  symlinkSync(packageDirectory, path.join(outputDirectory, 'node_modules'));
  runCommand('npx', ['expo', 'prebuild', outputDirectory, '--no-install']);

  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  infoPlist = plist.parse(readOutput('ios/Blanko/Info.plist'));
}, 180_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  it.each([
    ['android:allowBackup', 'false'],
    ['android:fullBackupContent', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
    ['android:enableOnBackInvokedCallback', 'false'],
    ['android:usesCleartextTraffic', 'true'],
  ])('sets %s to %s', (name, expectedValue) => {
    expect(getMainApplicationOrThrow(manifest).$[name]).toBe(expectedValue);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async (section) => {
    const rulesXml = readOutput('android/app/src/main/res/xml/data_extraction_rules.xml');
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    const exclusions = domains.map((domain) => ({ $: { domain, path: '.' } }));

    expect(await XML.parseXMLAsync(rulesXml)).toHaveProperty(
      ['data-extraction-rules', section],
      [{ exclude: expect.arrayContaining(exclusions) }],
    );
  });

  it.each([
    ['android.webkit.WebView.EnableSafeBrowsing', 'false'],
    ['android.webkit.WebView.MetricsOptOut', 'true'],
    ['expo.modules.updates.ENABLED', 'false'],
  ])('sets the meta-data %s to %s', (name, expectedValue) => {
    expect(getMainApplicationMetaDataValue(manifest, name)).toBe(expectedValue);
  });

  it('removes the initializer that downloads the emoji font', () => {
    expect(getMainApplicationOrThrow(manifest)).toHaveProperty('provider.0.meta-data.0.$', {
      'android:name': 'androidx.emoji2.text.EmojiCompatInitializer',
      'tools:node': 'remove',
    });
  });

  it('requests only the permissions that the app uses', () => {
    expect(listPermissions(undefined)).toEqual([
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('removes the permissions that the template and the libraries add', () => {
    expect(listPermissions('remove')).toEqual([
      'ACCESS_WIFI_STATE',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it("has no intent filter but the launcher's", () => {
    expect(getMainActivityOrThrow(manifest)['intent-filter']).toEqual([
      {
        action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
        category: [{ $: { 'android:name': 'android.intent.category.LAUNCHER' } }],
      },
    ]);
  });

  it.each(['density', 'fontScale', 'layoutDirection', 'locale', 'orientation', 'uiMode'])(
    'keeps the activity when %s changes',
    (configChange) => {
      const configChanges = getMainActivityOrThrow(manifest).$['android:configChanges'];

      expect(configChanges?.split('|')).toContain(configChange);
    },
  );

  it.each([
    ['app/build.gradle', "applicationId 'app.blanko.browser'"],
    ['app/build.gradle', `versionName "${version}"`],
    ['gradle.properties', 'android.minSdkVersion=26'],
    ['gradle.properties', 'android.packagingOptions.pickFirsts=**/libc++_shared.so'],
    [
      'app/src/main/res/values/strings.xml',
      '"ExpoLocalization_supportsRTL" translatable="false">false<',
    ],
    ['app/src/main/res/values/colors.xml', '"splashscreen_background">#FFFFFF<'],
    ['app/src/main/res/values-night/colors.xml', '"splashscreen_background">#0B1020<'],
  ])('%s contains %s', (relativePath, expectedText) => {
    expect(readOutput(`android/${relativePath}`)).toContain(expectedText);
  });
});

describe('iOS', () => {
  it.each([
    ['CFBundleShortVersionString', version],
    ['CFBundleURLTypes', undefined],
    ['ExpoLocalization_supportsRTL', false],
    ['NSAppTransportSecurity', { NSAllowsArbitraryLoads: true }],
    ['NSFaceIDUsageDescription', readFaceIdUsage('en')],
    ['RCTAsyncStorageExcludeFromBackup', true],
    ['UIBackgroundModes', undefined],
    ['UIFileSharingEnabled', undefined],
    ['UIUserInterfaceStyle', 'Automatic'],
  ])('sets %s to %j', (key, expectedValue) => {
    expect(infoPlist[key]).toEqual(expectedValue);
  });

  it('cannot ask for the camera, the microphone, the location or photos', () => {
    expect(Object.keys(infoPlist).join()).not.toMatch(/Camera|Microphone|Location|Photo/);
  });

  it('has one scene, which is all that the cover and the capture block protect', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
    });
  });

  it('refuses third-party keyboards', () => {
    expect(readOutput('ios/Blanko/AppDelegate.swift')).toMatch(
      /shouldAllowExtensionPointIdentifier identifier[^}]+return identifier != \.keyboard/,
    );
  });

  it.each(['IPHONEOS_DEPLOYMENT_TARGET = 18.4;', 'TARGETED_DEVICE_FAMILY = "1,2";'])(
    'builds with %s',
    (expectedSetting) => {
      expect(readOutput('ios/Blanko.xcodeproj/project.pbxproj')).toContain(expectedSetting);
    },
  );

  it.each(LANGUAGE_TAGS)('has the Face ID usage text in %s', (languageTag) => {
    expect(readOutput(`ios/Blanko/Supporting/${languageTag}.lproj/InfoPlist.strings`)).toBe(
      `NSFaceIDUsageDescription = ${JSON.stringify(readFaceIdUsage(languageTag))};`,
    );
  });
});

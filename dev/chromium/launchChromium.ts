import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Browser, chromium } from 'playwright-core';

// The headless shell comes first because it opens a page sooner.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const WINDOWS_DIRECTORY_VARIABLES = ['PROGRAMFILES', 'PROGRAMFILES(X86)', 'LOCALAPPDATA'];

// Chromium reads only the last --disable-features, so this list replaces Playwright's.
const DISABLED_FEATURES = [
  // These send requests of their own.
  'AimEnabled',
  'AutofillServerCommunication',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // The HTTPS policy is the app's.
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  // Playwright depends on these being off.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  // These start up to three unused renderers for each context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export const BASE_ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-first-run',
];

function listInstallPaths(): string[] {
  const searchPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const windowsPaths = WINDOWS_DIRECTORY_VARIABLES.flatMap((name) => process.env[name] ?? []).map(
    (directory: string) => path.join(directory, 'Google/Chrome/Application/chrome.exe'),
  );
  return [...searchPaths, ...MACOS_PATHS, ...windowsPaths];
}

/** Returns `CHROMIUM_PATH`, or the path of an installed Chromium or Google Chrome. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath && !existsSync(configuredPath)) {
    throw new Error(`CHROMIUM_PATH is "${configuredPath}", which does not exist.`);
  }
  const executablePath = configuredPath || listInstallPaths().find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install Chromium (on Debian: sudo apt install chromium) or Google ' +
        'Chrome, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Starts a headless Chromium. */
export function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [...BASE_ARGUMENTS, ...extraArguments],
    ignoreDefaultArgs: ['--disable-popup-blocking'],
  });
}

import { defineConfig } from '@playwright/test';

import { findChromium, BASE_ARGUMENTS } from './dev/chromium/launchChromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  outputDir: 'build/e2e-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    // Playwright resets storage and init scripts between tests, and keeps the renderer.
    reuseContext: true,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        ...BASE_ARGUMENTS,
        '--no-proxy-server',
        '--host-resolver-rules=MAP *.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    // `--no-deps` skips the export and tests the previous one.
    { name: 'export', testMatch: 'export.setup.ts', timeout: 600_000 },
    { name: 'pageScripts', testDir: 'test/e2e/pageScripts' },
    {
      name: 'app',
      testDir: 'test/e2e/app',
      dependencies: ['export'],
      timeout: 60_000,
      expect: { timeout: 15_000 },
      use: {
        viewport: { width: 390, height: 844 },
        actionTimeout: 15_000,
        permissions: ['clipboard-read', 'clipboard-write'],
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
});

import path from 'node:path';

import type { Page } from 'playwright-core';

import { launchChromium } from '@/dev/chromium/launchChromium';
import { AppDriver } from '@/test/e2e/preview/AppDriver';
import { buildPreview } from '@/test/e2e/preview/buildPreview';
import { startPreview } from '@/test/e2e/preview/startPreview';
import { ALL_TOURS } from '@/test/e2e/tours/allTours';
import { setSystemLanguage } from '@/test/e2e/tours/tour';

import { writeContactSheets, type Screenshot } from './writeContactSheets';

const OUTPUT_DIRECTORY = 'build/screenshots';
// The web view's stand-in needs this long to send a frame in a new size.
const FRAME_DELAY_MS = 150;

interface Variant {
  languageTag: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
}

const DEFAULT_VARIANT: Variant = {
  languageTag: 'en',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
};

const VARIANTS: Record<string, Variant> = {
  light: DEFAULT_VARIANT,
  dark: { ...DEFAULT_VARIANT, colorScheme: 'dark' },
  arabic: { ...DEFAULT_VARIANT, languageTag: 'ar' },
  japanese: { ...DEFAULT_VARIANT, languageTag: 'ja' },
  german: { ...DEFAULT_VARIANT, languageTag: 'de', viewport: { width: 320, height: 568 } },
  landscape: { ...DEFAULT_VARIANT, viewport: { width: 844, height: 390 } },
};

async function applyVariant(page: Page, { languageTag, colorScheme, viewport }: Variant) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await setSystemLanguage(page, languageTag);
}

async function takeScreenshots() {
  await buildPreview();
  const preview = await startPreview();
  const browser = await launchChromium();
  const screenshots: (Screenshot & { variantName: string })[] = [];

  try {
    for (const runTour of Object.values(ALL_TOURS)) {
      const page = await browser.newPage({
        viewport: DEFAULT_VARIANT.viewport,
        deviceScaleFactor: 2,
      });
      await runTour(new AppDriver(page, preview), async (stateName) => {
        for (const [variantName, variant] of Object.entries(VARIANTS)) {
          await applyVariant(page, variant);
          await page.waitForTimeout(FRAME_DELAY_MS);
          const filePath = path.join(OUTPUT_DIRECTORY, variantName, `${stateName}.png`);
          screenshots.push({
            variantName,
            stateName,
            png: await page.screenshot({ path: filePath, animations: 'disabled' }),
          });
        }
        await applyVariant(page, DEFAULT_VARIANT);
      });
      await page.close();
    }

    for (const [name, { viewport }] of Object.entries(VARIANTS)) {
      const variantScreenshots = screenshots.filter(({ variantName }) => variantName === name);
      await writeContactSheets(
        browser,
        variantScreenshots,
        viewport,
        path.join(OUTPUT_DIRECTORY, name),
      );
    }
    console.log(
      `Wrote ${screenshots.length} screenshots and their contact sheets to ${OUTPUT_DIRECTORY}`,
    );
  } finally {
    await browser.close();
    await preview.stopPreview();
  }
}

void takeScreenshots();

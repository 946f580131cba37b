import { LANGUAGE_TAGS } from '@/data/languages';

import { ALL_TOURS } from '../tours/allTours';
import { findLayoutFaults } from '../tours/findLayoutFaults';
import { setSystemLanguage } from '../tours/tour';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 320, height: 568 } });

for (const [tourName, runTour] of Object.entries(ALL_TOURS)) {
  test(`${tourName} fits 320 × 568 in every language`, async ({ app, page }) => {
    test.slow();
    const faults: string[] = [];

    await runTour(app, async (stateName) => {
      for (const languageTag of LANGUAGE_TAGS) {
        await setSystemLanguage(page, languageTag);
        const stateFaults = await page.evaluate(findLayoutFaults);
        faults.push(...stateFaults.map((fault) => `${stateName}, ${languageTag}: ${fault}`));
      }
      await setSystemLanguage(page, 'en');
    });

    expect(faults).toEqual([]);
  });
}

test('findLayoutFaults reports translated text that does not fit', async ({ app, page }) => {
  await app.launchUnlocked();
  await page.setViewportSize({ width: 200, height: 568 });

  await setSystemLanguage(page, 'de');

  expect(await page.evaluate(findLayoutFaults)).toContain('"Verlassen" breaks inside the word');
});

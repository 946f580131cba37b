import pageScripts from '@/data/generated/pageScripts.json';

import { bundlePageScripts } from './bundlePageScripts';

it('matches the committed pageScripts.json (update it with `npm run generate`)', () => {
  expect(pageScripts).toEqual(bundlePageScripts());
});

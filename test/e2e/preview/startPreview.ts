import sirv from 'sirv';

import { startEngine } from '@/dev/chromium/startEngine';
import { startFixtureSites } from '@/dev/sites/startFixtureSites';

import { PREVIEW_DIRECTORY } from './buildPreview';

/** Serves the output of `buildPreview` with an engine that reaches the fixture sites alone. */
export async function startPreview({ pixelRatio = 2 } = {}) {
  const sites = await startFixtureSites();
  const engine = await startEngine({
    sites,
    pixelRatio,
    isOffline: true,
    handlePageRequest: sirv(PREVIEW_DIRECTORY, { dotfiles: true }),
  });

  async function stopPreview() {
    await engine.stopEngine();
    await sites.stopSites();
  }

  return { url: engine.url, engine, sites, stopPreview };
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;

import { verifyPin } from '@/lib/lock/verifyPin';
import { acceptDownloadPrompt } from '@/lib/vault/downloads/downloadPrompt';
import { requestDownload } from '@/lib/vault/downloads/requestDownload';
import { loadVault } from '@/lib/vault/loadVault';
import type { VaultItem } from '@/lib/vault/vaultItem';
import { selectVaultListing } from '@/lib/vault/vaultSlice';

import type { FakeResponse } from '../fakes/FakeDownloadClient';
import { flushPromises, OWNER_PIN, type TestApp } from '../launchApp';

export const FILE_URL = 'https://files.test/report.pdf';

export function getNotice({ store }: TestApp) {
  return store.getState().notice.current;
}

export async function unlockApp({ store }: TestApp): Promise<void> {
  await store.dispatch(verifyPin(OWNER_PIN));
}

export async function openPrompt({ store }: TestApp, url = FILE_URL): Promise<void> {
  void store.dispatch(requestDownload({ url, mimeType: null }));
  await flushPromises();
}

export async function promptForResponse(app: TestApp, response: FakeResponse | 'stalled') {
  app.services.downloadClient.responses.set(FILE_URL, response);
  await openPrompt(app);
}

export async function acceptPrompt({ store }: TestApp): Promise<void> {
  store.dispatch(acceptDownloadPrompt());
  await flushPromises();
}

/** Serves `response`, opens its prompt and taps "Save to vault". */
export async function startDownload(app: TestApp, response: FakeResponse, url = FILE_URL) {
  app.services.downloadClient.responses.set(url, response);
  await openPrompt(app, url);
  await acceptPrompt(app);
}

/** Returns the id of the new item. */
export async function saveFile(app: TestApp, name: string, body: FakeResponse['body'] = name) {
  await startDownload(app, { body }, `https://files.test/${encodeURIComponent(name)}`);
  const notice = getNotice(app);
  if (notice?.type !== 'downloadSaved') throw new Error(`The notice is "${notice?.type}"`);
  return notice.itemId;
}

export async function listItems({ store }: TestApp): Promise<VaultItem[]> {
  await store.dispatch(loadVault());
  const listing = selectVaultListing(store.getState());
  if (listing.status !== 'ready') throw new Error(`The listing has status "${listing.status}"`);
  return listing.items;
}

export async function listNames(app: TestApp): Promise<(string | null)[]> {
  return (await listItems(app)).map((item) => item.displayName);
}

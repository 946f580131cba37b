import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeServices } from '@/test/fakes/createFakeServices';
import { NodeCryptoProvider } from '@/test/fakes/NodeCryptoProvider';
import { launchApp } from '@/test/launchApp';
import { listItems, listNames, unlockApp } from '@/test/vault/vaultActions';

import { selectViewer } from '../vaultSlice';
import { openViewer } from '../viewer/openViewer';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../../test/samples/v1');
const SAMPLE_KEY = { keyId: '0123456789abcdef'.repeat(2), key: new Uint8Array(32).fill(1) };
const SAMPLE_ITEM_ID = '04022fb71987bdec7a6470748502672b';

function readSample(...pathSegments: string[]): Buffer {
  return readFileSync(path.join(SAMPLE_DIRECTORY, ...pathSegments));
}

async function unlockWithSamples() {
  const services = { ...createFakeServices(), crypto: new NodeCryptoProvider() };
  const { clipboard, fileStore, keyStore, lockStorage, settingsStorage } = services;
  settingsStorage.items.set('settings', readSample('settings.json').toString());
  settingsStorage.items.set('hasCopiedContent', readSample('hasCopiedContent.json').toString());
  lockStorage.items.set('lockState', readSample('lockState.json').toString());
  for (const fileName of readdirSync(path.join(SAMPLE_DIRECTORY, 'vault'))) {
    fileStore.vaultFiles.set(fileName, readSample('vault', fileName));
  }
  keyStore.hardwareKey = SAMPLE_KEY;
  clipboard.content = 'Copied before the launch';

  const app = await launchApp(services);
  await unlockApp(app);
  return app;
}

it('reads every setting', async () => {
  const { store } = await unlockWithSamples();

  expect(store.getState().settings).toEqual({
    sessionTimeoutSec: 300,
    searchEngine: 'qwant',
    theme: 'dark',
    language: 'de',
    allowAutofill: true,
    biometricEnabled: true,
    onboarded: true,
  });
});

it('accepts the PIN of the lock state', async () => {
  const { store } = await unlockWithSamples();

  expect(store.getState().session.isLocked).toBe(false);
});

it('clears the clipboard for the clipboard flag', async () => {
  const { services } = await unlockWithSamples();

  expect(services.clipboard.content).toBe('');
});

it('lists the entry of the index', async () => {
  expect(await listItems(await unlockWithSamples())).toMatchObject([
    {
      id: SAMPLE_ITEM_ID,
      displayName: 'packing-list.txt',
      mimeType: 'text/plain',
      sizeBytes: 32,
      createdAt: Date.UTC(2027, 0, 3),
    },
  ]);
});

it('decrypts the content of the blob', async () => {
  const { store } = await unlockWithSamples();

  await store.dispatch(openViewer(SAMPLE_ITEM_ID));

  expect(selectViewer(store.getState())).toEqual({
    status: 'text',
    segments: ['Towel, sunscreen, train tickets'],
  });
});

it('reads the original name from the blob', async () => {
  const app = await unlockWithSamples();

  app.services.fileStore.vaultFiles.delete('index.1');

  expect(await listNames(app)).toEqual(['list.txt']);
});

import { wipeSession } from '@/lib/session/wipeSession';
import { flushPromises, launchUnlockedApp, relaunchApp, type TestApp } from '@/test/launchApp';
import { pauseMethod } from '@/test/pauseMethod';
import { createContent, damageFile, getSha256, pauseCalls } from '@/test/vault/storageFixtures';
import { listItems, saveFile, unlockApp } from '@/test/vault/vaultActions';

import { CHUNK_BYTES } from '../storage/blobFormat';
import { getBlobFileName } from '../storage/vaultFileNames';
import { selectViewer } from '../vaultSlice';
import { closeViewer, openViewer } from './openViewer';
import { MAX_TEXT_BYTES } from './viewerState';

const CONTENT = createContent(4 * CHUNK_BYTES);

let app: TestApp;

beforeEach(async () => {
  app = await launchUnlockedApp();
});

async function openItem(itemId: string) {
  await app.store.dispatch(openViewer(itemId));
  return selectViewer(app.store.getState());
}

describe('content', () => {
  it.each([
    ['ticket.pdf', 'pdf', /^[0-9a-f]{32}\.pdf$/],
    ['ticket.png', 'image', /^[0-9a-f]{32}\.png$/],
  ])('of %s opens from a temporary file with a random name', async (name, status, namePattern) => {
    const { fileStore } = app.services;

    const viewer = await openItem(await saveFile(app, name, CONTENT));

    const [fileName = ''] = fileStore.temporaryFiles.keys();
    expect(fileName).toMatch(namePattern);
    expect(viewer).toEqual({ status, uri: fileStore.getTemporaryFileUri(fileName) });
    expect(getSha256(fileStore.temporaryFiles.get(fileName))).toBe(getSha256(CONTENT));
  });

  it.each(['a.txt', 'a.html', 'a.svg'])('of %s opens from memory, as text', async (name) => {
    const viewer = await openItem(await saveFile(app, name, '<p>text</p>'));

    expect(viewer).toEqual({ status: 'text', segments: ['<p>text</p>'] });
    expect(app.services.fileStore.temporaryFiles.size).toBe(0);
  });

  it.each([
    ['fileType', 'a.zip', () => 'PK'],
    ['textEncoding', 'a.txt', () => Buffer.from('café', 'latin1')],
    ['textTooLarge', 'a.txt', () => Buffer.alloc(MAX_TEXT_BYTES + 1, 'x')],
  ])('is unsupported with reason %s', async (reason, name, createBody) => {
    const viewer = await openItem(await saveFile(app, name, createBody()));

    expect(viewer).toEqual({ status: 'unsupported', reason });
  });

  it('reports progress while it decrypts', async () => {
    const itemId = await saveFile(app, 'a.pdf', CONTENT);
    const progressValues = new Set<number>();
    app.services.fileStore.beforeCall = () => app.services.clock.advanceTime(100);
    app.store.subscribe(() => {
      const viewer = selectViewer(app.store.getState());
      if (viewer?.status === 'decrypting') progressValues.add(viewer.progress);
    });

    await openItem(itemId);

    expect([...progressValues]).toEqual([0, 0.25, 0.5, 0.75, 1]);
  });
});

describe('the temporary file', () => {
  it.each([
    ['close', () => app.store.dispatch(closeViewer())],
    ['wipe', () => app.store.dispatch(wipeSession('manual'))],
    ['launch', () => relaunchApp(app)],
    ['opening another item', async () => openItem(await saveFile(app, 'b.txt'))],
  ])('is deleted on %s', async (_event, triggerEvent) => {
    await openItem(await saveFile(app, 'a.pdf'));

    await triggerEvent();

    expect(app.services.fileStore.temporaryFiles.size).toBe(0);
  });

  it('is not deleted by a wipe that started before the viewer opened', async () => {
    const itemId = await saveFile(app, 'a.pdf');
    const resumeClearAll = pauseMethod(app.services.webDataStore, 'clearAll');
    const wipe = app.store.dispatch(wipeSession('manual'));
    await unlockApp(app);
    const viewer = openItem(itemId);
    await flushPromises();

    resumeClearAll();
    await Promise.all([wipe, viewer]);

    expect(app.services.fileStore.temporaryFiles.size).toBe(1);
  });

  describe.each(['createTemporaryFile', 'appendBytes', 'close'])('during %s', (method) => {
    it.each([
      ['close', () => app.store.dispatch(closeViewer())],
      ['wipe', () => app.store.dispatch(wipeSession('manual'))],
      ['leaving the app', () => app.services.appLifecycle.moveToBackground()],
    ])('is abandoned on %s', async (_event, triggerEvent) => {
      const itemId = await saveFile(app, 'a.pdf');
      const resumeCalls = pauseCalls(app.services.fileStore, method);
      const viewer = openItem(itemId);
      await flushPromises();

      void triggerEvent();
      await flushPromises();
      resumeCalls();

      expect(await viewer).toBeNull();
      expect(app.services.fileStore.temporaryFiles.size).toBe(0);
    });
  });
});

describe('a failure', () => {
  it('is fileDamaged for a changed blob, and leaves no plaintext', async () => {
    const itemId = await saveFile(app, 'a.pdf', CONTENT);
    damageFile(app.services.fileStore, getBlobFileName(itemId), 3 * CHUNK_BYTES);

    expect(await openItem(itemId)).toEqual({ status: 'failed', reason: 'fileDamaged' });
    expect(app.services.fileStore.temporaryFiles.size).toBe(0);
  });

  it.each([
    ['fileUnreadable', () => app.services.keyStore.deleteKey()],
    ['keyStoreUnavailable', () => (app.services.keyStore.isAvailable = false)],
    ['notEnoughSpace', () => (app.services.fileStore.capacityBytes = 0)],
  ])('is %s', async (reason, injectFailure) => {
    const itemId = await saveFile(app, 'a.pdf');

    await injectFailure();

    expect(await openItem(itemId)).toEqual({ status: 'failed', reason });
  });

  it('is fileMissing for an unknown item', async () => {
    expect(await openItem('unknown')).toEqual({ status: 'failed', reason: 'fileMissing' });
  });

  it('affects only the files from before a lost key', async () => {
    const oldId = await saveFile(app, 'old.txt');
    await app.services.keyStore.deleteKey();

    const newId = await saveFile(app, 'new.txt', 'new text');

    expect(await openItem(newId)).toEqual({ status: 'text', segments: ['new text'] });
    expect(await openItem(oldId)).toEqual({ status: 'failed', reason: 'fileUnreadable' });
    expect(await listItems(app)).toMatchObject([
      { id: newId, failure: null },
      { id: oldId, failure: 'fileUnreadable' },
    ]);
  });
});

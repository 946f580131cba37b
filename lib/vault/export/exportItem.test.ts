import { wipeSession } from '@/lib/session/wipeSession';
import { updateSettings } from '@/lib/settings/updateSettings';
import type { FakeFileStore } from '@/test/fakes/FakeFileStore';
import { flushPromises, launchUnlockedApp, leaveAndReturn, type TestApp } from '@/test/launchApp';
import {
  createContent,
  damageFile,
  failCalls,
  getSha256,
  pauseCalls,
} from '@/test/vault/storageFixtures';
import { getNotice, saveFile, unlockApp } from '@/test/vault/vaultActions';

import { CHUNK_BYTES } from '../storage/blobFormat';
import { getBlobFileName } from '../storage/vaultFileNames';
import { selectVaultItem } from '../vaultSlice';
import { cancelExport, exportItem, finishExport } from './exportItem';
import { selectExport } from './exportSlice';

const CONTENT = createContent(2 * CHUNK_BYTES);

let app: TestApp;
let fileStore: FakeFileStore;
let itemId: string;

beforeEach(async () => {
  app = await launchUnlockedApp();
  fileStore = app.services.fileStore;
  itemId = await saveFile(app, 'ticket.pdf', CONTENT);
  app.services.keyStore.unwrapCount = 0;
});

async function openSaveDialog() {
  void app.store.dispatch(exportItem(itemId));
  await flushPromises();
}

async function confirmSaveDialog() {
  fileStore.saveDialog?.confirmDialog();
  await flushPromises();
}

function expectCompleteCopy() {
  expect(getSha256(fileStore.exportedFiles.get('ticket.pdf'))).toBe(getSha256(CONTENT));
  expect(getNotice(app)).toEqual({ type: 'exportSaved' });
}

function expectNoCopy() {
  expect(fileStore.exportedFiles.size).toBe(0);
  expect(app.store.getState().vaultExport).toEqual({ status: 'idle' });
}

describe("the app's own save dialog", () => {
  beforeEach(openSaveDialog);

  it('opens with the name and type, before anything is decrypted', () => {
    expect(fileStore.saveDialog).toMatchObject({
      displayName: 'ticket.pdf',
      mimeType: 'application/pdf',
    });
    expect(app.services.keyStore.unwrapCount).toBe(0);
  });

  it('leads to a copy with the SHA-256 of the original', async () => {
    await confirmSaveDialog();

    expectCompleteCopy();
  });

  it('opens once for a double tap', async () => {
    const firstDialog = fileStore.saveDialog;

    await openSaveDialog();

    expect(fileStore.saveDialog).toBe(firstDialog);
  });

  it.each([
    ['Cancel', () => fileStore.saveDialog?.cancelDialog()],
    ['a wipe', () => app.store.dispatch(wipeSession('manual'))],
    ['leaving the app', () => leaveAndReturn(app.services, 1000)],
  ])('closes at once on %s', async (_event, triggerEvent) => {
    void triggerEvent();

    expect(fileStore.saveDialog).toBeNull();
    await flushPromises();
    expectNoCopy();
  });
});

it('reports a save dialog that cannot open', async () => {
  fileStore.openSaveDialog = () => Promise.reject(new Error('Injected failure'));

  await openSaveDialog();

  expect(getNotice(app)).toEqual({ type: 'storageFailed' });
  expectNoCopy();
});

describe('a running export', () => {
  beforeEach(openSaveDialog);

  it('reports progress', async () => {
    pauseCalls(fileStore, 'close');

    await confirmSaveDialog();

    expect(selectExport(app.store.getState())).toEqual({
      status: 'running',
      itemId,
      progress: 0.5,
    });
  });

  it.each([
    ['Cancel', () => app.store.dispatch(cancelExport())],
    ['a wipe', () => app.store.dispatch(wipeSession('manual'))],
  ])('leaves no file after %s', async (_event, triggerEvent) => {
    const resumeCalls = pauseCalls(fileStore, 'appendBytes');
    await confirmSaveDialog();

    const completion = triggerEvent();
    resumeCalls();
    await completion;

    expectNoCopy();
  });

  it('says after the unlock that the timeout cancelled it', async () => {
    const resumeCalls = pauseCalls(fileStore, 'appendBytes');
    await confirmSaveDialog();
    await leaveAndReturn(app.services, 60_000);
    resumeCalls();
    await flushPromises();

    await unlockApp(app);

    expect(getNotice(app)).toEqual({ type: 'exportTimedOut' });
  });

  it.each([
    ['fileDamaged', () => damageFile(fileStore, getBlobFileName(itemId), -100)],
    ['keyStoreUnavailable', () => (app.services.keyStore.isAvailable = false)],
    ['notEnoughSpace', () => (fileStore.capacityBytes = 1.75 * CONTENT.length)],
    ['storageFailed', () => failCalls(fileStore, 'openWriter')],
    ['storageFailed', () => failCalls(fileStore, 'close')],
  ])('fails with %s and leaves no file', async (type, injectFailure) => {
    injectFailure();

    await confirmSaveDialog();

    expect(getNotice(app)).toEqual({ type });
    expectNoCopy();
  });
});

describe('an external save dialog', () => {
  /** Android can deliver the dialog's result before the foreground event. */
  async function confirmAfter(elapsedMs: number) {
    await openSaveDialog();
    app.services.appLifecycle.moveToBackground();
    await confirmSaveDialog();
    await leaveAndReturn(app.services, elapsedMs);
  }

  beforeEach(() => {
    fileStore.isSaveDialogExternal = true;
  });

  it('leads to a copy within 30 s', async () => {
    await confirmAfter(29_999);

    expectCompleteCopy();
  });

  it('keeps the listing within 30 s', async () => {
    await confirmAfter(29_999);

    expect(selectVaultItem(app.store.getState(), itemId)?.displayName).toBe('ticket.pdf');
  });

  it('drops the listing after 30 s', async () => {
    await confirmAfter(30_000);

    expect(selectVaultItem(app.store.getState(), itemId)).toBeUndefined();
  });

  it('exempts no later background event from owner verification', async () => {
    await openSaveDialog();
    await confirmSaveDialog();

    await leaveAndReturn(app.services, 1000);

    expect(app.store.getState().session.isOwnerVerified).toBe(false);
    expect(selectVaultItem(app.store.getState(), itemId)).toBeUndefined();
  });

  describe.each([0, 60] as const)('confirmed after a timeout of %i s', (sessionTimeoutSec) => {
    beforeEach(async () => {
      await app.store.dispatch(updateSettings({ sessionTimeoutSec }));
      await confirmAfter(60_000);
    });

    it('decrypts nothing while the app is locked', async () => {
      await app.store.dispatch(finishExport());

      expect(selectExport(app.store.getState())).toEqual({ status: 'idle' });
      expect(app.services.keyStore.unwrapCount).toBe(0);
    });

    it('keeps the destination if finishExport is dispatched while the app is locked', async () => {
      await app.store.dispatch(finishExport());

      expect(fileStore.exportedFiles.size).toBe(1);
    });

    it('asks the owner first, also after another timeout', async () => {
      await leaveAndReturn(app.services, 60_000);

      await unlockApp(app);

      expect(selectExport(app.store.getState())).toEqual({
        status: 'awaitingConfirmation',
        itemId,
      });
      expect(app.services.keyStore.unwrapCount).toBe(0);
    });

    it('writes the copy when the owner agrees', async () => {
      await unlockApp(app);

      await app.store.dispatch(finishExport());

      expectCompleteCopy();
    });

    it('leaves no file when the owner declines', async () => {
      await unlockApp(app);

      await app.store.dispatch(cancelExport());

      expectNoCopy();
    });
  });
});

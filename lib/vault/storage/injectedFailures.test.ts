import { launchUnlockedApp, relaunchApp, type TestApp } from '@/test/launchApp';
import { dumpStoredBytes, readAllItems } from '@/test/vault/storageFixtures';
import {
  getNotice,
  listItems,
  saveFile,
  startDownload,
  unlockApp,
} from '@/test/vault/vaultActions';

import { deleteItem } from '../deleteItems';
import { renameItem } from '../renameItem';
import { VaultRepository } from './VaultRepository';

// The other file has been renamed, so its name survives only if the index does.
const OTHER_FILE = { 'secret renamed.txt': 'secret other' };
const INITIAL_FILES = { ...OTHER_FILE, 'secret target.txt': 'secret target' };

const OPERATIONS = [
  {
    name: 'save',
    expectedFiles: { ...INITIAL_FILES, 'secret.txt': 'secret new' },
    runOperation: async (app: TestApp) => {
      await startDownload(app, { body: 'secret new' }, 'https://files.test/secret.txt');
      return getNotice(app)?.type === 'downloadSaved';
    },
  },
  {
    name: 'rename',
    expectedFiles: { ...OTHER_FILE, 'secret.txt': 'secret target' },
    runOperation: async (app: TestApp, itemId: string) =>
      (await app.store.dispatch(renameItem(itemId, 'secret'))) === 'renamed',
  },
  {
    name: 'delete',
    expectedFiles: OTHER_FILE,
    runOperation: (app: TestApp, itemId: string) => app.store.dispatch(deleteItem(itemId)),
  },
];

const FAILURE_MODES = [
  { mode: 'one failed call', failedCallCount: 1 },
  { mode: 'process termination', failedCallCount: Infinity },
];

async function launchWithFiles() {
  const app = await launchUnlockedApp();
  const otherId = await saveFile(app, 'secret other.txt', 'secret other');
  await app.store.dispatch(renameItem(otherId, 'secret renamed'));
  return { app, targetId: await saveFile(app, 'secret target.txt', 'secret target') };
}

describe.each(OPERATIONS)('$name', ({ expectedFiles, runOperation }) => {
  async function runAndRelaunch(shouldFail: (callIndex: number) => boolean) {
    const { app, targetId } = await launchWithFiles();
    const { fileStore } = app.services;
    let callCount = 0;
    fileStore.beforeCall = () => {
      callCount += 1;
      if (shouldFail(callCount - 1)) throw new Error('Injected failure');
    };
    const hasSucceeded = await runOperation(app, targetId);
    const bytesBeforeRelaunch = dumpStoredBytes(fileStore);
    fileStore.beforeCall = () => undefined;
    return { callCount, hasSucceeded, bytesBeforeRelaunch, app: await relaunchApp(app) };
  }

  it.each(FAILURE_MODES)(
    'is atomic for $mode at each storage call',
    async ({ failedCallCount }) => {
      const { callCount } = await runAndRelaunch(() => false);
      expect(callCount).toBeGreaterThan(10);

      for (let firstIndex = 0; firstIndex < callCount; firstIndex += 1) {
        const { app, hasSucceeded, bytesBeforeRelaunch } = await runAndRelaunch(
          (callIndex) => callIndex >= firstIndex && callIndex < firstIndex + failedCallCount,
        );
        await unlockApp(app);
        const files = await readAllItems(new VaultRepository(app.services));

        // A terminated process reports no result, so its operation can have gone either way.
        const filesAfterFailure =
          failedCallCount === 1 ? [INITIAL_FILES] : [INITIAL_FILES, expectedFiles];
        expect(hasSucceeded ? [expectedFiles] : filesAfterFailure).toContainEqual(files);
        expect(await listItems(app)).toHaveLength(Object.keys(files).length);
        expect(bytesBeforeRelaunch).not.toContain('secret');
        expect(dumpStoredBytes(app.services.fileStore)).not.toContain('.blob.partial');
        expect(app.services.fileStore.openFileCount).toBe(0);
      }
    },
  );
});

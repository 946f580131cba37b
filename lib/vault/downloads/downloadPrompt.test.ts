import { launchUnlockedApp, leaveAndReturn, type TestApp } from '@/test/launchApp';
import { openPrompt, promptForResponse } from '@/test/vault/vaultActions';

import { selectDownloadPrompt } from './downloadsSlice';

let app: TestApp;

beforeEach(async () => {
  app = await launchUnlockedApp();
});

const getPrompt = () => selectDownloadPrompt(app.store.getState());

it('has the name, size and host before anything is written', async () => {
  await promptForResponse(app, {
    headers: { 'content-disposition': 'attachment; filename=a.pdf', 'content-length': '412000' },
  });

  expect(getPrompt()).toMatchObject({
    status: 'ready',
    host: 'files.test',
    file: { displayName: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 412_000 },
  });
  expect(app.services.fileStore.vaultFiles.size).toBe(0);
});

it.each(['', '-1', 'abc', '1e99'])('has no size for the length "%s"', async (contentLength) => {
  await promptForResponse(app, { headers: { 'content-length': contentLength } });

  expect(getPrompt()).toMatchObject({ file: { sizeBytes: null } });
});

it.each(['stalled', {}] as const)(
  'drops further requests during the response %j',
  async (response) => {
    await promptForResponse(app, response);

    await Promise.all(Array.from({ length: 100 }, () => openPrompt(app)));

    expect(app.services.downloadClient.requests).toHaveLength(1);
  },
);

it('does not open while the app is locked', async () => {
  await leaveAndReturn(app.services, 60_000);

  await promptForResponse(app, {});

  expect(app.services.downloadClient.requests).toEqual([]);
});

import { launchUnlockedApp, relaunchApp } from '@/test/launchApp';
import { listNames, saveFile, unlockApp } from '@/test/vault/vaultActions';

import { renameItem } from './renameItem';
import { selectViewer } from './vaultSlice';
import { openViewer } from './viewer/openViewer';

async function renameFile(currentName: string, input: string) {
  const app = await launchUnlockedApp();
  const itemId = await saveFile(app, currentName);
  return { app, itemId, result: await app.store.dispatch(renameItem(itemId, input)) };
}

it.each([
  ['a.pdf', 'Tickets.pdf', 'Tickets.pdf'],
  ['a.pdf', 'Tickets', 'Tickets.pdf'],
  ['a.pdf', '  Tickets. ', 'Tickets.pdf'],
  ['a.pdf', 'Tickets.PDF', 'Tickets.PDF'],
  ['a.pdf', 'Plan v1.2', 'Plan v1.2.pdf'],
  ['a.pdf', 'Tickets.txt', 'Tickets.txt.pdf'],
  ['a.pdf', 'Rent 01/02', 'Rent 01-02.pdf'],
  ['a.pdf', '\u200eTwo\r\nlines\u200b', 'Two lines.pdf'],
  ['a.pdf', 'بلیت\u200cها 👩\u200d💻', 'بلیت\u200cها 👩\u200d💻.pdf'],
  ['a.pdf', 'Cafe\u0301', 'Caf\u00e9.pdf'],
  ['a.jpg', 'Beach.jpeg', 'Beach.jpeg'],
  ['a.tar.gz', 'Backup', 'Backup.tar.gz'],
  ['a', 'notes.txt', 'notes.txt'],
])('renames %s with the input %j to %s', async (currentName, input, expectedName) => {
  const { app } = await renameFile(currentName, input);

  expect(await listNames(app)).toEqual([expectedName]);
});

it.each([
  ['nameEmpty', ''],
  ['nameEmpty', ' \u200b '],
  ['nameEmpty', '..'],
  ['nameEmpty', '.pdf'],
  ['nameTooLong', '字'.repeat(80)],
])('keeps the name and returns %s for %j', async (expectedResult, input) => {
  const { app, result } = await renameFile('a.pdf', input);

  expect(result).toBe(expectedResult);
  expect(await listNames(app)).toEqual(['a.pdf']);
});

it('keeps the file openable', async () => {
  const { app, itemId } = await renameFile('a.pdf', 'notes.txt');

  await app.store.dispatch(openViewer(itemId));

  expect(selectViewer(app.store.getState())?.status).toBe('pdf');
});

it('keeps the new name after a relaunch', async () => {
  const app = await relaunchApp((await renameFile('a.pdf', 'b')).app);

  await unlockApp(app);

  expect(await listNames(app)).toEqual(['b.pdf']);
});

it('returns notEnoughSpace on a full disk', async () => {
  const { app, itemId } = await renameFile('a.pdf', 'b');
  app.services.fileStore.capacityBytes = 0;

  expect(await app.store.dispatch(renameItem(itemId, 'c'))).toBe('notEnoughSpace');
});

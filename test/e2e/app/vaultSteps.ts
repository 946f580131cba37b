import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { AppDriver } from '../preview/AppDriver';

export const TICKETS_LINK = 'Train tickets (PDF)';
export const TICKETS_FILE_NAME = 'train-tickets.pdf';

export function getSha256(content: Buffer | string): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Taps the button named `buttonName`, and returns the SHA-256 of the copy that it saves. */
export async function confirmExport(app: AppDriver, buttonName: string): Promise<string> {
  const download = app.page.waitForEvent('download');
  await app.getButton(buttonName).click();
  return getSha256(await readFile(await (await download).path()));
}

/** Starts on the browser screen. Returns the SHA-256 of the exported copy. */
export async function exportFile(app: AppDriver, fileName: string): Promise<string> {
  await app.openVault();
  await app.selectFileAction(fileName, app.messages.vault.export);
  return confirmExport(app, 'Save');
}

/** Reads the file store's database. Each `content` has one character for each byte. */
export function readVaultFiles(page: Page): Promise<{ name: string; content: string }[]> {
  return page.evaluate(async () => {
    function getResult<Result>(request: IDBRequest<Result>): Promise<Result> {
      return new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    }
    const database = await getResult(indexedDB.open('vault'));
    const store = database.transaction('files').objectStore('files');
    const [names, files] = await Promise.all([
      getResult(store.getAllKeys()),
      getResult<File[]>(store.getAll()),
    ]);
    return Promise.all(
      files.map(async (file, index) => ({
        name: String(names[index]),
        content: Array.from(new Uint8Array(await file.arrayBuffer()), (byte) =>
          String.fromCharCode(byte),
        ).join(''),
      })),
    );
  });
}

/** The names of the complete and partial content blobs. */
export async function listBlobNames(page: Page): Promise<string[]> {
  return (await readVaultFiles(page))
    .map(({ name }) => name)
    .filter((name) => name.includes('.blob'));
}

export function deleteHardwareKey(page: Page): Promise<void> {
  return page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        const request = indexedDB.open('keyStore');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keys', 'readwrite');
          transaction.objectStore('keys').clear();
          transaction.oncomplete = () => resolve();
        };
      }),
  );
}

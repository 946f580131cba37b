import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore, FileWriter } from '@/lib/vault/vaultServices';

import { previewPhone } from '../phone/previewPhone';

const SAVE_DIALOG_TITLE = 'Save to Downloads';

const vaultDatabase = createStore('vault', 'files');
const temporaryFileUris = new Map<string, string>();

function createWriter(onClose: (file: File) => unknown): FileWriter {
  const parts: Blob[] = [];
  return {
    async appendBytes(bytes) {
      parts.push(new Blob([bytes.slice()]));
    },
    async close() {
      await onClose(new File(parts, ''));
    },
  };
}

async function getVaultFile(fileName: string): Promise<File> {
  const file = await get<File>(fileName, vaultDatabase);
  if (!file) throw new Error('The vault file does not exist');
  return file;
}

async function addVaultFile(fileName: string, file: File) {
  if (await get(fileName, vaultDatabase)) throw new Error('The vault file already exists');
  await set(fileName, file, vaultDatabase);
}

async function deleteTemporaryFile(fileName: string) {
  URL.revokeObjectURL(temporaryFileUris.get(fileName) ?? '');
  temporaryFileUris.delete(fileName);
}

function startBrowserDownload(content: Blob, fileName: string) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(content);
  link.click();
  URL.revokeObjectURL(link.href);
}

export const fileStore: FileStore = {
  listVaultFiles: () => keys<string>(vaultDatabase),

  async openVaultFile(fileName) {
    const file = await getVaultFile(fileName);
    return {
      sizeBytes: file.size,
      modifiedAt: file.lastModified,
      readBytes: async (offset, byteCount) =>
        new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
      close: async () => undefined,
    };
  },

  async createVaultFile(fileName) {
    await addVaultFile(fileName, new File([], ''));
    return createWriter((file) => set(fileName, file, vaultDatabase));
  },

  async renameVaultFile(fileName, newFileName) {
    await addVaultFile(newFileName, await getVaultFile(fileName));
    await del(fileName, vaultDatabase);
  },

  deleteVaultFile: (fileName) => del(fileName, vaultDatabase),

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  createTemporaryFile: async (fileName) =>
    createWriter((file) => temporaryFileUris.set(fileName, URL.createObjectURL(file))),

  getTemporaryFileUri: (fileName) => temporaryFileUris.get(fileName) ?? '',

  deleteTemporaryFile,

  async clearTemporaryFiles() {
    await Promise.all([...temporaryFileUris.keys()].map(deleteTemporaryFile));
  },

  get isSaveDialogExternal() {
    return !previewPhone.isIphone;
  },

  async openSaveDialog(displayName, type) {
    if (fileStore.isSaveDialogExternal) previewPhone.leaveApp();
    const isConfirmed = await previewPhone.showDialog({
      title: SAVE_DIALOG_TITLE,
      message: displayName,
      confirmLabel: 'Save',
    });
    if (fileStore.isSaveDialogExternal) previewPhone.returnToApp();
    if (!isConfirmed) return null;
    return {
      openWriter: async () =>
        createWriter((file) => startBrowserDownload(new Blob([file], { type }), displayName)),
      // A browser download has no file before its writer closes, and a page cannot delete one.
      deleteFile: async () => undefined,
    };
  },

  dismissSaveDialog() {
    const { dialog } = previewPhone.state;
    if (!fileStore.isSaveDialogExternal && dialog?.title === SAVE_DIALOG_TITLE)
      dialog.onClose(false);
  },
};

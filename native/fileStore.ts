import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileReader, FileStore, FileWriter } from '@/lib/vault/vaultServices';
import FileExportModule from '@/modules/file-export';

import { dismissSaveDialog, isSaveDialogExternal, openSaveDialog } from './saveDialog';

const vaultDirectory = new Directory(Paths.document, 'vault');
// The web-session module deletes this path in a wipe that runs without JavaScript.
const temporaryDirectory = new Directory(Paths.cache, 'vault-temp');

function createFile(file: File): FileWriter {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

function openFile(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    modifiedAt: file.lastModified ?? 0,
    async readBytes(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    close: async () => handle.close(),
  };
}

async function deleteIfPresent(entry: Directory | File): Promise<void> {
  try {
    entry.delete();
  } catch (error) {
    // Checking first would race with the native wipe, which deletes on another thread.
    if (entry.exists) throw error;
  }
}

export const fileStore: FileStore = {
  async listVaultFiles() {
    return vaultDirectory.exists ? vaultDirectory.list().map((entry) => entry.name) : [];
  },
  openVaultFile: async (fileName) => openFile(new File(vaultDirectory, fileName)),
  async createVaultFile(fileName) {
    vaultDirectory.create({ idempotent: true });
    // On Android, the manifest excludes every file.
    if (Platform.OS === 'ios') FileExportModule.excludeFromBackup(vaultDirectory.uri);
    return createFile(new File(vaultDirectory, fileName));
  },
  async renameVaultFile(fileName, newFileName) {
    new File(vaultDirectory, fileName).rename(newFileName);
  },
  deleteVaultFile: (fileName) => deleteIfPresent(new File(vaultDirectory, fileName)),
  getFreeBytes: async () => Paths.availableDiskSpace,

  async createTemporaryFile(fileName) {
    temporaryDirectory.create({ idempotent: true, intermediates: true });
    return createFile(new File(temporaryDirectory, fileName));
  },
  getTemporaryFileUri: (fileName) => new File(temporaryDirectory, fileName).uri,
  deleteTemporaryFile: (fileName) => deleteIfPresent(new File(temporaryDirectory, fileName)),
  clearTemporaryFiles: () => deleteIfPresent(temporaryDirectory),

  isSaveDialogExternal,
  openSaveDialog,
  dismissSaveDialog,
};

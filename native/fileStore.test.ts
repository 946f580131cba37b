import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileWriter } from '@/lib/vault/vaultServices';
import FileExportModule from '@/modules/file-export';

import { fileStore } from './fileStore';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('@/modules/file-export', () => ({ excludeFromBackup: jest.fn() }));

async function writeContent(pendingWriter: Promise<FileWriter>) {
  const writer = await pendingWriter;
  await writer.appendBytes(Uint8Array.of(1, 2));
  await writer.appendBytes(Uint8Array.of(3, 4));
  await writer.close();
}

beforeEach(async () => {
  jest.restoreAllMocks().clearAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  await writeContent(fileStore.createVaultFile('blob'));
  await writeContent(fileStore.createTemporaryFile('1.pdf'));
});

describe('vault files', () => {
  it('lists none if the directory does not exist', async () => {
    new Directory(Paths.document, 'vault').delete();

    expect(await fileStore.listVaultFiles()).toEqual([]);
  });

  it.each([
    [0, 4, [1, 2, 3, 4]],
    [1, 2, [2, 3]],
    [3, 5, [4]],
  ])('reads from offset %i at most %i bytes', async (offset, byteCount, expectedBytes) => {
    const reader = await fileStore.openVaultFile('blob');

    expect([...(await reader.readBytes(offset, byteCount))]).toEqual(expectedBytes);
  });

  it('reports the size and the modification time', async () => {
    const modifiedAt = new File(Paths.document, 'vault/blob').lastModified;

    expect(await fileStore.openVaultFile('blob')).toMatchObject({ sizeBytes: 4, modifiedAt });
  });

  it('refuses to create a file that exists', async () => {
    await expect(fileStore.createVaultFile('blob')).rejects.toThrow('already exists');
  });

  it('renames a file', async () => {
    await fileStore.renameVaultFile('blob', 'renamed');

    expect(await fileStore.listVaultFiles()).toEqual(['renamed']);
  });

  it.each([
    ['blob', []],
    ['missing', ['blob']],
  ])('deleting "%s" leaves %j', async (fileName, expectedFileNames) => {
    await fileStore.deleteVaultFile(fileName);

    expect(await fileStore.listVaultFiles()).toEqual(expectedFileNames);
  });

  it('excludes the directory from backups on iOS', () => {
    const expectedCalls =
      Platform.OS === 'ios' ? [[new Directory(Paths.document, 'vault').uri]] : [];

    expect(jest.mocked(FileExportModule.excludeFromBackup).mock.calls).toEqual(expectedCalls);
  });
});

describe('temporary files', () => {
  it('are in the directory that a native wipe deletes', () => {
    expect(fileStore.getTemporaryFileUri('1.pdf')).toBe(`${Paths.cache.uri}vault-temp/1.pdf`);
  });

  it.each([
    ['deleteTemporaryFile', () => fileStore.deleteTemporaryFile('1.pdf')],
    ['clearTemporaryFiles', () => fileStore.clearTemporaryFiles()],
  ])('are deleted by %s, which keeps the vault', async (_name, deleteFiles) => {
    await deleteFiles();

    expect(new File(fileStore.getTemporaryFileUri('1.pdf')).exists).toBe(false);
    expect(await fileStore.listVaultFiles()).toEqual(['blob']);
  });

  it('can be created after a wipe deleted their directory', async () => {
    await fileStore.clearTemporaryFiles();

    await writeContent(fileStore.createTemporaryFile('2.pdf'));

    expect(new File(fileStore.getTemporaryFileUri('2.pdf')).size).toBe(4);
  });

  it('make the wipe fail if they cannot be deleted', async () => {
    jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
      throw new Error('Unable to delete');
    });

    await expect(fileStore.clearTemporaryFiles()).rejects.toThrow('Unable to delete');
  });
});

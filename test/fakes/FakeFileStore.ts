import type {
  ExportDestination,
  FileReader,
  FileStore,
  FileWriter,
} from '@/lib/vault/vaultServices';

type Directory = Map<string, Uint8Array>;

interface FakeSaveDialog {
  displayName: string;
  mimeType: string;
  /** Creates an empty file in `exportedFiles`. */
  confirmDialog(): void;
  cancelDialog(): void;
}

export class FakeFileStore implements FileStore {
  readonly vaultFiles: Directory = new Map();
  readonly temporaryFiles: Directory = new Map();
  /** The files outside the app. */
  readonly exportedFiles: Directory = new Map();
  /** Shared by all three directories. A write past it rejects. */
  capacityBytes = 64e9;
  modifiedAt = Date.UTC(2027, 0, 1);
  openFileCount = 0;
  isSaveDialogExternal = false;
  /** The open save dialog. It stays open until a test answers it. */
  saveDialog: FakeSaveDialog | null = null;
  /** Runs before every storage call, which fails if it throws and waits if it is pending. */
  beforeCall: (method: string) => void | Promise<void> = () => undefined;

  async listVaultFiles() {
    await this.beforeCall('listVaultFiles');
    return [...this.vaultFiles.keys()];
  }

  async openVaultFile(fileName: string): Promise<FileReader> {
    await this.beforeCall('openVaultFile');
    const content = getContent(this.vaultFiles, fileName);
    this.openFileCount += 1;
    return {
      sizeBytes: content.length,
      modifiedAt: this.modifiedAt,
      readBytes: async (offset, byteCount) => {
        await this.beforeCall('readBytes');
        return new Uint8Array(content.subarray(offset, offset + byteCount));
      },
      close: () => this.closeFile(),
    };
  }

  async createVaultFile(fileName: string) {
    await this.beforeCall('createVaultFile');
    if (this.vaultFiles.has(fileName)) throw new Error('The file exists');
    return this.createFile(this.vaultFiles, fileName);
  }

  async renameVaultFile(fileName: string, newFileName: string) {
    await this.beforeCall('renameVaultFile');
    if (this.vaultFiles.has(newFileName)) throw new Error('The file exists');
    this.vaultFiles.set(newFileName, getContent(this.vaultFiles, fileName));
    this.vaultFiles.delete(fileName);
  }

  async deleteVaultFile(fileName: string) {
    await this.beforeCall('deleteVaultFile');
    this.vaultFiles.delete(fileName);
  }

  async getFreeBytes() {
    await this.beforeCall('getFreeBytes');
    return this.countFreeBytes();
  }

  async createTemporaryFile(fileName: string) {
    await this.beforeCall('createTemporaryFile');
    return this.createFile(this.temporaryFiles, fileName);
  }

  getTemporaryFileUri(fileName: string) {
    return `file:///temporary/${fileName}`;
  }

  async deleteTemporaryFile(fileName: string) {
    await this.beforeCall('deleteTemporaryFile');
    this.temporaryFiles.delete(fileName);
  }

  async clearTemporaryFiles() {
    await this.beforeCall('clearTemporaryFiles');
    this.temporaryFiles.clear();
  }

  openSaveDialog(displayName: string, mimeType: string) {
    return new Promise<ExportDestination | null>((resolve) => {
      const closeDialog = (destination: ExportDestination | null) => {
        this.saveDialog = null;
        resolve(destination);
      };
      this.saveDialog = {
        displayName,
        mimeType,
        confirmDialog: () => closeDialog(this.createDestination(displayName)),
        cancelDialog: () => closeDialog(null),
      };
    });
  }

  dismissSaveDialog() {
    if (!this.isSaveDialogExternal) this.saveDialog?.cancelDialog();
  }

  private createDestination(fileName: string): ExportDestination {
    this.exportedFiles.set(fileName, new Uint8Array());
    return {
      openWriter: async () => {
        await this.beforeCall('openWriter');
        return this.createFile(this.exportedFiles, fileName);
      },
      deleteFile: async () => {
        await this.beforeCall('deleteFile');
        this.exportedFiles.delete(fileName);
      },
    };
  }

  private createFile(directory: Directory, fileName: string): FileWriter {
    directory.set(fileName, new Uint8Array());
    this.openFileCount += 1;
    return {
      appendBytes: async (bytes) => {
        await this.beforeCall('appendBytes');
        if (bytes.length > this.countFreeBytes()) throw new Error('The disk is full');
        directory.set(fileName, Buffer.concat([getContent(directory, fileName), bytes]));
      },
      close: () => this.closeFile(),
    };
  }

  private async closeFile() {
    this.openFileCount -= 1;
    await this.beforeCall('close');
  }

  private countFreeBytes() {
    return [this.vaultFiles, this.temporaryFiles, this.exportedFiles]
      .flatMap((directory) => [...directory.values()])
      .reduce((freeBytes, content) => freeBytes - content.length, this.capacityBytes);
  }
}

function getContent(directory: Directory, fileName: string): Uint8Array {
  const content = directory.get(fileName);
  if (!content) throw new Error('The file does not exist');
  return content;
}

import { Platform } from 'react-native';

import type { ExportDestination } from '@/lib/vault/vaultServices';
import FileExportModule from '@/modules/file-export';

/** A native error's message can contain the file's name. */
function redactError<Result>(operation: string, promise: Promise<Result>): Promise<Result> {
  return promise.catch(() => {
    throw new Error(`Could not ${operation} the export destination`);
  });
}

export async function openSaveDialog(
  displayName: string,
  mimeType: string,
): Promise<ExportDestination | null> {
  const id = await redactError('create', FileExportModule.openSaveDialog(displayName, mimeType));
  if (id === null) return null;
  return {
    async openWriter() {
      await redactError('open', FileExportModule.openWriter(id));
      return {
        appendBytes: (bytes) => redactError('write', FileExportModule.appendBytes(id, bytes)),
        close: () => redactError('close', FileExportModule.closeWriter(id)),
      };
    },
    deleteFile: () => redactError('delete', FileExportModule.deleteFile(id)),
  };
}

export const isSaveDialogExternal = Platform.OS === 'android';

export function dismissSaveDialog(): void {
  if (!isSaveDialogExternal) void FileExportModule.dismissSaveDialog();
}

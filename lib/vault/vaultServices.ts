import type { NetworkFailure } from '@/lib/browser/webView';

/** The non-exportable hardware key. A rejection is a transient keystore error. */
export interface KeyStore {
  /** 32 hexadecimal digits that differ for every key ever created, or null if there is no key. */
  getKeyId(): Promise<string | null>;
  /** Creates the hardware key if there is none. */
  wrapKey(dataKey: Uint8Array): Promise<{ keyId: string; wrappedKey: Uint8Array }>;
  /** Returns null if `wrappedKey` fails authentication. */
  unwrapKey(wrappedKey: Uint8Array): Promise<Uint8Array | null>;
  deleteKey(): Promise<void>;
}

export interface FileReader {
  sizeBytes: number;
  modifiedAt: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** An empty file outside the app that the user chose. */
export interface ExportDestination {
  openWriter(): Promise<FileWriter>;
  deleteFile(): Promise<void>;
}

/** Deleting a file that does not exist succeeds. */
export interface FileStore {
  listVaultFiles(): Promise<string[]>;
  openVaultFile(fileName: string): Promise<FileReader>;
  /** Rejects if `fileName` exists. */
  createVaultFile(fileName: string): Promise<FileWriter>;
  /** Rejects if `newFileName` exists. */
  renameVaultFile(fileName: string, newFileName: string): Promise<void>;
  deleteVaultFile(fileName: string): Promise<void>;
  getFreeBytes(): Promise<number>;

  createTemporaryFile(fileName: string): Promise<FileWriter>;
  /** A URI for `Image` and `PdfView`. Valid after the file's writer is closed. */
  getTemporaryFileUri(fileName: string): string;
  deleteTemporaryFile(fileName: string): Promise<void>;
  clearTemporaryFiles(): Promise<void>;

  /** True where the save dialog is another app's screen, so opening it is a background event. */
  isSaveDialogExternal: boolean;
  /** Returns null if the dialog is cancelled. */
  openSaveDialog(displayName: string, mimeType: string): Promise<ExportDestination | null>;
  /** Cancels a save dialog that is not external. */
  dismissSaveDialog(): void;
}

export class NetworkError extends Error {
  constructor(readonly reason: NetworkFailure) {
    super(`The HTTP request failed with reason "${reason}"`);
  }
}

export interface DownloadRequest {
  sessionId: string;
  url: string;
  /** Aborting closes the connection and rejects a pending `sendRequest` or `readChunk`. */
  signal: AbortSignal;
}

export interface DownloadResponse {
  status: number;
  /** Names are in lower case. `content-length`, if present, counts the bytes of `readChunk`. */
  headers: Record<string, string>;
  /** Returns null at the end of the body. The connection is read only as fast as this is called. */
  readChunk(): Promise<Uint8Array | null>;
  close(): void;
}

export interface DownloadClient {
  /**
   * Sends one GET with the session's cookies for `url`, with no cache, and follows no redirect.
   * It and `readChunk` reject with a `NetworkError`.
   */
  sendRequest(request: DownloadRequest): Promise<DownloadResponse>;
}

/** The view fills its parent. */
export interface PdfViewProps {
  uri: string;
  backgroundColor: string;
  /** Called after the document loads and on each scroll to another page. The first page is 1. */
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(): void;
}

import { toByteArray } from 'base64-js';

import { PAGE_CHUNK_SIZE_BYTES, parseReadResponse } from './parseReadResponse';
import { COMMAND_HANDLER_KEY, type FileCommand } from './protocol';

export const READ_TIMEOUT_MS = 30_000;

/** `unavailable`: the page has gone, or cannot read the file. */
type PageFileFailure = 'aborted' | 'invalidChunk' | 'timeout' | 'unavailable';

export class PageFileError extends Error {
  constructor(readonly reason: PageFileFailure) {
    super(`Reading the page's file failed with reason "${reason}"`);
  }
}

interface PageFileReaderOptions {
  fileId: string;
  sizeBytes: number;
  /** Runs `source` in the main frame of the page that offered the file. */
  evaluateScript(source: string): void;
  /** Aborting closes the reader. */
  signal: AbortSignal;
}

interface PendingRead {
  byteCount: number;
  timeoutId: ReturnType<typeof setTimeout>;
  resolve(chunk: Uint8Array): void;
  reject(error: PageFileError): void;
}

function decodeBase64(base64: string): Uint8Array | null {
  try {
    return toByteArray(base64);
  } catch {
    return null;
  }
}

/** Pulls a `blob:` or `data:` file from a page, one chunk at a time. A failure closes it. */
export class PageFileReader {
  private offset = 0;
  private isComplete = false;
  private error: PageFileError | null = null;
  private pendingRead: PendingRead | null = null;

  constructor(private readonly options: PageFileReaderOptions) {
    if (options.signal.aborted) this.close();
    else options.signal.addEventListener('abort', this.handleAbort);
  }

  /** Takes every message from the page, and ignores those that do not answer the pending read. */
  handleMessage(data: string): void {
    if (!this.pendingRead) return;
    const response = parseReadResponse(data);
    if (response?.fileId !== this.options.fileId) return;
    if (response.type === 'unavailable') this.closeWithReason('unavailable');
    else if (response.offset === this.offset) this.finishRead(this.pendingRead, response.base64);
  }

  /** Returns null at the end of the file. Rejects with a `PageFileError`. */
  async readChunk(): Promise<Uint8Array | null> {
    if (this.error) throw this.error;
    if (this.pendingRead) throw new Error('readChunk was called before its last call settled');
    if (this.isComplete) return null;
    // An empty file is requested too: a page reports sizeBytes 0 for a file that it cannot read.
    const chunk = await this.requestChunk();
    return chunk.length > 0 ? chunk : null;
  }

  /** Lets the page release the file, and rejects a pending read. Further calls do nothing. */
  close(): void {
    this.closeWithReason('aborted');
  }

  private readonly handleAbort = () => this.close();

  private requestChunk(): Promise<Uint8Array> {
    const { fileId, sizeBytes } = this.options;
    const byteCount = Math.min(PAGE_CHUNK_SIZE_BYTES, sizeBytes - this.offset);
    return new Promise((resolve, reject) => {
      const timeoutId = setTimeout(() => this.closeWithReason('timeout'), READ_TIMEOUT_MS);
      this.pendingRead = { byteCount, timeoutId, resolve, reject };
      this.sendCommand({ type: 'read', fileId, offset: this.offset, byteCount });
    });
  }

  private finishRead({ byteCount, timeoutId, resolve }: PendingRead, base64: string): void {
    const chunk = decodeBase64(base64);
    if (chunk?.length !== byteCount) {
      this.closeWithReason('invalidChunk');
      return;
    }
    clearTimeout(timeoutId);
    this.pendingRead = null;
    this.offset += byteCount;
    this.isComplete = this.offset === this.options.sizeBytes;
    resolve(chunk);
  }

  private closeWithReason(reason: PageFileFailure): void {
    if (this.error) return;
    this.error = new PageFileError(reason);
    this.options.signal.removeEventListener('abort', this.handleAbort);
    clearTimeout(this.pendingRead?.timeoutId);
    this.pendingRead?.reject(this.error);
    this.pendingRead = null;
    this.sendCommand({ type: 'release', fileId: this.options.fileId });
  }

  private sendCommand(command: FileCommand): void {
    this.options.evaluateScript(
      `window[Symbol.for('${COMMAND_HANDLER_KEY}')]?.(${JSON.stringify(command)});`,
    );
  }
}

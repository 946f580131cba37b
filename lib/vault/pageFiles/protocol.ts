// The page script bundles this file, so it imports nothing.

export const MAX_URL_LENGTH = 16_384;
export const MAX_FILE_NAME_LENGTH = 1024;
export const MAX_MIME_TYPE_LENGTH = 255;

/** The main frame's `window[Symbol.for(COMMAND_HANDLER_KEY)]` takes a `FileCommand`. */
export const COMMAND_HANDLER_KEY = 'pageScript.handleFileCommand';

export type PageDownload =
  /** An `<a download>` with an HTTP or HTTPS URL. */
  | { type: 'link'; url: string; fileName: string | null }
  /** A `blob:` or `data:` file, which the page holds for a `PageFileReader`. */
  | { type: 'file'; fileId: string; fileName: string | null; mimeType: string; sizeBytes: number };

export type ReadResponse =
  | { type: 'chunk'; fileId: string; offset: number; base64: string }
  | { type: 'unavailable'; fileId: string };

/** From the page to the app, as JSON. */
export type PageMessage = PageDownload | ReadResponse;

export interface ReadCommand {
  type: 'read';
  fileId: string;
  offset: number;
  byteCount: number;
}

/** From the app to the page. */
export type FileCommand = ReadCommand | { type: 'release'; fileId: string };

import type {
  DialogResponse,
  NavigationRequest,
  NetworkFailure,
  WebViewEvent,
  WebViewProps,
} from '@/lib/browser/webView';
import type { SessionConfiguration } from '@/lib/services';

/** The engine's server also serves pdf.js here, which keeps its 3 MB out of the bundler. */
export const PDFJS_PATH = '/pdfjs';

export const RPC_OPTIONS = { serialize: JSON.stringify, deserialize: JSON.parse, timeout: -1 };

interface ViewSize {
  width: number;
  height: number;
}

export type ViewOptions = Pick<WebViewProps, 'sessionId' | 'pageScript'>;

export type InputCommand =
  | {
      type: 'mousePressed' | 'mouseReleased' | 'mouseMoved';
      x: number;
      y: number;
      button: 'left' | 'none';
      clickCount: number;
    }
  | { type: 'mouseWheel'; x: number; y: number; deltaX: number; deltaY: number }
  /** `key` is in Playwright's notation, such as `Shift+ArrowLeft`. */
  | { type: 'pressKey'; key: string }
  | { type: 'typeText' | 'pasteText'; text: string };

export type ViewCommand =
  | { type: 'loadUrl'; url: string }
  | { type: 'goBack' | 'goForward' | 'reload' | 'stopLoading' | 'close' }
  | { type: 'evaluateScript'; source: string }
  | { type: 'respondToDialog'; dialogId: string; response: DialogResponse }
  | { type: 'setSize'; size: ViewSize }
  | { type: 'setVisible'; isVisible: boolean }
  | { type: 'sendInput'; input: InputCommand };

export interface UploadedFile {
  name: string;
  mimeType: string;
  base64: string;
}

export type DownloadResult<Value> = { value: Value } | { failure: NetworkFailure };

/** What the preview page calls in the Node process that drives Chromium. */
export interface EngineFunctions {
  configureSession(configuration: SessionConfiguration): void;
  destroyViews(sessionId: string): Promise<void>;
  clearAll(sessionId: string): Promise<void>;
  createView(viewId: string, options: ViewOptions): void;
  runViewCommand(viewId: string, command: ViewCommand): Promise<void>;
  startDownload(
    downloadId: string,
    sessionId: string,
    url: string,
  ): Promise<DownloadResult<{ status: number; headers: Record<string, string> }>>;
  /** The value is base64, or null at the end of the body. */
  readDownloadChunk(downloadId: string): Promise<DownloadResult<string | null>>;
  closeDownload(downloadId: string): void;
}

/** What that process calls in the preview page. */
export interface PreviewFunctions {
  requestNavigation(viewId: string, request: NavigationRequest): boolean;
  emitViewEvent(viewId: string, event: WebViewEvent): void;
  drawFrame(viewId: string, jpegBase64: string): void;
  copyText(text: string): void;
  chooseFiles(isMultiple: boolean): Promise<UploadedFile[]>;
}

import type { NavigationRequest, WebViewEvent } from '@/lib/browser/webView';

import type { UploadedFile } from '../engineProtocol';

/** The app's side of one web view. */
export interface ViewHost {
  emitEvent(event: WebViewEvent): void;
  requestNavigation(request: NavigationRequest): Promise<boolean>;
  isHttpAllowed(host: string): boolean;
  drawFrame(jpegBase64: string): void;
  copyText(text: string): void;
  chooseFiles(isMultiple: boolean): Promise<UploadedFile[]>;
}

import type { ComponentType } from 'react';

import type { InputPrivacy } from './autofill/inputPrivacy';
import type { WebViewProps } from './browser/webView';
import type { DownloadClient, FileStore, KeyStore, PdfViewProps } from './vault/vaultServices';

export type Unsubscribe = () => void;

/** What native code needs to enforce the session's rules while JavaScript is not running. */
export interface SessionConfiguration {
  sessionId: string;
  timeoutMs: number;
  hasCopiedContent: boolean;
  /** `URL.hostname` values. A main-frame HTTP request to any other host is refused. */
  httpAllowedHosts: string[];
}

export interface WebDataStore {
  /** Takes effect before it returns. */
  configureSession(configuration: SessionConfiguration): void;
  /** Stops the session's pages, media and dialogs. A destroyed view emits no event. */
  destroyViews(sessionId: string): Promise<void>;
  /** Deletes the web data of `sessionId`, and any that an earlier session left. */
  clearAll(sessionId: string): Promise<void>;
}

export interface Clock {
  getEpochMs(): number;
  /** Counts sleep, ignores clock changes and restarts at a reboot. */
  getMonotonicMs(): number;
}

export interface BackgroundEvent {
  /** On the monotonic clock. */
  backgroundedAt: number;
}

export interface ForegroundEvent extends BackgroundEvent {
  foregroundCount: number;
  /** True if native code wiped the configured session while the app was in the background. */
  isSessionWiped: boolean;
}

/** Each foreground event follows its background event, which can be delivered as late as it. */
export interface AppLifecycle {
  /** The number of returns from the background in this process. */
  getForegroundCount(): number;
  addBackgroundListener(listener: (event: BackgroundEvent) => void): Unsubscribe;
  addForegroundListener(listener: (event: ForegroundEvent) => void): Unsubscribe;
  /** Android Back. The newest listener runs first, and returns true to consume the press. */
  addBackListener(listener: () => boolean): Unsubscribe;
  /** Leaves the app without finishing the Android activity. */
  moveToBackground(): void;
}

export interface ChunkCipherInput {
  /** 32 bytes. Every chunk of one file passes the same array. */
  key: Uint8Array;
  /** 12 bytes. */
  nonce: Uint8Array;
  associatedData: Uint8Array;
  data: Uint8Array;
}

export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  /** PBKDF2-HMAC-SHA256, with a 32-byte result. */
  derivePinHash(pin: string, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
  /** AES-256-GCM. Returns the ciphertext followed by the 16-byte tag. */
  encryptChunk(input: ChunkCipherInput): Promise<Uint8Array>;
  /** Takes the output of `encryptChunk`. Returns null if authentication fails. */
  decryptChunk(input: ChunkCipherInput): Promise<Uint8Array | null>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type BiometricType = 'fingerprint' | 'faceId';

/** `invalidated` means that the enrolment changed after `enableUnlock`. */
export type BiometricResult = 'success' | 'cancelled' | 'failed' | 'invalidated';

/** Only `disableUnlock` rejects. */
export interface Biometrics {
  /** Returns null if nothing is enrolled. */
  getAvailability(): Promise<BiometricType | null>;
  enableUnlock(promptText: string): Promise<BiometricResult>;
  disableUnlock(): Promise<void>;
  authenticateOwner(promptText: string): Promise<BiometricResult>;
}

export interface Clipboard {
  /** Fires for a copy inside the app. It fires neither for another app nor for `clearContent`. */
  addCopyListener(listener: () => void): Unsubscribe;
  clearContent(): Promise<void>;
}

export interface SystemAppearance {
  /** Applies the theme to what the system draws: bars, keyboard, pages and the next splash screen. */
  setTheme(theme: 'system' | 'light' | 'dark'): void;
}

export interface PrivacyCoverControlProps {
  /** The cover is lowered when this equals `AppLifecycle.getForegroundCount()`. */
  foregroundCount: number;
}

/** Everything that the app needs from the device. `native/`, `dev/` and `test/` implement it. */
export interface Services {
  appLifecycle: AppLifecycle;
  biometrics: Biometrics;
  clipboard: Clipboard;
  clock: Clock;
  crypto: CryptoProvider;
  downloadClient: DownloadClient;
  fileStore: FileStore;
  inputPrivacy: InputPrivacy;
  keyStore: KeyStore;
  lockStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  systemAppearance: SystemAppearance;
  webDataStore: WebDataStore;
  PdfView: ComponentType<PdfViewProps>;
  PrivacyCoverControl: ComponentType<PrivacyCoverControlProps>;
  WebView: ComponentType<WebViewProps>;
}

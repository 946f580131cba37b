import type { Services } from '@/lib/services';

import { appLifecycle } from './appLifecycle';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { crypto } from './crypto';
import { downloadClient } from './downloadClient';
import { fileStore } from './fileStore';
import { inputPrivacy } from './inputPrivacy';
import { keyStore } from './keyStore';
import { lockStorage } from './lockStorage';
import { PdfView } from './PdfView';
import { PrivacyCoverControl } from './PrivacyCoverControl';
import { settingsStorage } from './settingsStorage';
import { systemAppearance } from './systemAppearance';
import { webDataStore } from './webDataStore';
import { NativeWebView } from './webView/NativeWebView';

export function createNativeServices(): Services {
  return {
    appLifecycle,
    biometrics,
    clipboard,
    clock,
    crypto,
    downloadClient,
    fileStore,
    inputPrivacy,
    keyStore,
    lockStorage,
    settingsStorage,
    systemAppearance,
    webDataStore,
    PdfView,
    PrivacyCoverControl,
    WebView: NativeWebView,
  };
}

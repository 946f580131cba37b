import { useLayoutEffect } from 'react';

import { getAndroidCapabilities, IOS_CAPABILITIES } from '@/lib/autofill/platformCapabilities';
import type { KeyValueStorage, PrivacyCoverControlProps, Services } from '@/lib/services';

import { previewPhone } from '../phone/previewPhone';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { downloadClient } from './downloadClient';
import { engine } from './engine';
import { fileStore } from './fileStore';
import { keyStore } from './keyStore';
import { PdfView } from './PdfView';
import { webCrypto } from './webCrypto';
import { WebView } from './WebView';

const CAPABILITIES_BY_MODEL = {
  'Android 13': getAndroidCapabilities(33),
  'Android 14': getAndroidCapabilities(34),
  iPhone: IOS_CAPABILITIES,
};

const storage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

function PrivacyCoverControl({ foregroundCount }: PrivacyCoverControlProps) {
  useLayoutEffect(() => previewPhone.lowerCover(foregroundCount), [foregroundCount]);
  return null;
}

export const previewServices: Services = {
  appLifecycle: previewPhone.appLifecycle,
  biometrics,
  clipboard,
  clock: previewPhone.clock,
  crypto: webCrypto,
  downloadClient,
  fileStore,
  inputPrivacy: {
    // Headless Chromium has no autofill service to allow.
    setAutofillAllowed: () => undefined,
    getCapabilities: () => CAPABILITIES_BY_MODEL[previewPhone.state.settings.model],
  },
  keyStore,
  lockStorage: storage,
  settingsStorage: storage,
  // The frame's system bars take their colour from what the app draws under them.
  systemAppearance: { setTheme: () => undefined },
  webDataStore: {
    configureSession: engine.configureSession,
    destroyViews: engine.destroyViews,
    clearAll: engine.clearAll,
  },
  PdfView,
  PrivacyCoverControl,
  WebView,
};

import type { PdfViewProps } from '@/lib/vault/vaultServices';
import type { PrivacyCoverControlProps, Services } from '@/lib/services';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeDownloadClient } from './FakeDownloadClient';
import { FakeFileStore } from './FakeFileStore';
import { FakeInputPrivacy } from './FakeInputPrivacy';
import { FakeKeyStore } from './FakeKeyStore';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeWebDataStore } from './FakeWebDataStore';
import { FakeWebEngine } from './FakeWebEngine';
import { NodeCryptoProvider } from './NodeCryptoProvider';

export function createFakeServices() {
  const clock = new FakeClock();
  const webEngine = new FakeWebEngine();
  const services = {
    appLifecycle: new FakeAppLifecycle(clock),
    biometrics: new FakeBiometrics(),
    clipboard: new FakeClipboard(),
    clock,
    crypto: new NodeCryptoProvider(1),
    downloadClient: new FakeDownloadClient(),
    fileStore: new FakeFileStore(),
    inputPrivacy: new FakeInputPrivacy(),
    keyStore: new FakeKeyStore(),
    lockStorage: new FakeKeyValueStorage(),
    settingsStorage: new FakeKeyValueStorage(),
    systemAppearance: { setTheme: jest.fn() },
    webDataStore: new FakeWebDataStore(),
    PdfView: jest.fn((_props: PdfViewProps) => null),
    PrivacyCoverControl: jest.fn((_props: PrivacyCoverControlProps) => null),
    WebView: webEngine.WebView,
  } satisfies Services;
  return { ...services, webEngine };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

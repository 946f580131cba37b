import { screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { PrivacyCoverControlProps } from '@/lib/services';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { OWNER_PIN } from '@/test/launchApp';
import {
  enterPin,
  getHeading,
  installApp,
  leaveApp,
  openPage,
  pressControls,
  renderApp,
  renderUnlockedApp,
  runAction,
  submitAddress,
  typeText,
} from '@/test/renderApp';

const INJECTED_ERROR = new Error('Injected failure');
const FILES = { 'secret.txt': 'secret content' };

function querySecrets() {
  const options = { includeHiddenElements: true };
  return [
    ...screen.queryAllByText(/secret|new pin|session timeout/i, options),
    ...screen.queryAllByDisplayValue(/secret/, options),
  ];
}

describe('a timeout', () => {
  const OPEN_STATES: [string, (services: FakeServices) => Promise<void>][] = [
    ['a typed address', () => typeText('Search or address', 'secret search')],
    ['Tabs', () => pressControls('Menu', 'Tabs')],
    ['Vault', () => pressControls('Menu', 'Vault')],
    ['a viewer', () => pressControls('Menu', 'Vault', 'secret.txt')],
    ['a sheet', () => pressControls('Menu', 'Vault', 'More options: secret.txt', 'Rename')],
    [
      'a page dialog',
      ({ webEngine }) => runAction(() => webEngine.getNewestView().requestDialog()),
    ],
    ['step two of Change PIN', () => pressControls('Menu', 'Settings', 'Change PIN', ...OWNER_PIN)],
  ];

  it.each(OPEN_STATES)('leaves no trace of %s', async (_name, openState) => {
    const services = await renderUnlockedApp({ files: FILES });
    await openPage(services, 'secret.test');
    await openState(services);
    await leaveApp(services, 60_000);
    expect(querySecrets()).toHaveLength(0);

    await enterPin();
    await runAction(() => services.appLifecycle.pressBack());
    expect(querySecrets()).toHaveLength(0);
    expect(screen.getByLabelText('1 tab')).toBeVisible();
  });

  it('lowers the cover no earlier than the commit that removes the page', async () => {
    const services = await installApp();
    const viewCounts: number[] = [];
    services.PrivacyCoverControl.mockImplementation(function CoverProbe({
      foregroundCount,
    }: PrivacyCoverControlProps) {
      useLayoutEffect(() => {
        if (foregroundCount === 1) viewCounts.push(services.webEngine.views.length);
      }, [foregroundCount]);
      return null;
    });
    await renderApp(services);
    await enterPin();
    await openPage(services, 'secret.test');
    await leaveApp(services, 60_000);
    expect(viewCounts).toEqual([0]);
  });
});

describe('owner verification', () => {
  it.each([
    [['Menu', 'Vault']],
    [['Menu', 'Settings']],
    [['Wipes and locks']],
    [['Autofill is kept out']],
  ])('guards the route %j after a wipe', async (labels) => {
    await renderUnlockedApp({ files: FILES });
    await pressControls('Wipe everything', ...labels);
    expect(getHeading('Enter PIN')).toBeVisible();
    expect(querySecrets()).toHaveLength(0);
  });

  it.each([[['Vault', 'secret.txt']], [['Settings', 'Change PIN', ...OWNER_PIN]]])(
    'replaces the route %j after a return within the timeout',
    async (labels) => {
      const services = await renderUnlockedApp({ files: FILES });
      await pressControls('Menu', ...labels);
      await leaveApp(services, 1000);
      expect(getHeading('Enter PIN')).toBeVisible();
      expect(querySecrets()).toHaveLength(0);
    },
  );

  it('returns to the open file after the PIN', async () => {
    const services = await renderUnlockedApp({ files: FILES });
    await pressControls('Menu', 'Vault', 'secret.txt');
    await leaveApp(services, 1000);
    await enterPin();
    expect(screen.getByText('secret content')).toBeVisible();
  });
});

describe('the wipe button', () => {
  it('announces a finished wipe', async () => {
    await renderUnlockedApp();
    await pressControls('Wipe everything');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Everything is wiped.',
    );
  });

  it('announces a failed wipe', async () => {
    const { webDataStore } = await renderUnlockedApp();
    jest.spyOn(webDataStore, 'clearAll').mockRejectedValueOnce(INJECTED_ERROR);
    await pressControls('Wipe everything');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'The wipe did not finish',
    );
  });

  it('mounts no web view after a failure until Retry succeeds', async () => {
    const { webDataStore, webEngine } = await renderUnlockedApp();
    jest.spyOn(webDataStore, 'clearAll').mockRejectedValueOnce(INJECTED_ERROR);
    await pressControls('Wipe everything');
    await submitAddress('coast.test');
    expect(webEngine.views).toHaveLength(0);
    await pressControls('Retry');
    expect(webEngine.views).toHaveLength(1);
  });
});

describe('a storage error', () => {
  async function renderAppWithStorageError() {
    const services = await installApp();
    jest.spyOn(services.lockStorage, 'getItem').mockRejectedValueOnce(INJECTED_ERROR);
    return renderApp(services);
  }

  it('leads to the lock screen after Retry', async () => {
    await renderAppWithStorageError();
    await pressControls('Retry');
    expect(getHeading('Enter PIN')).toBeVisible();
  });

  it('still lowers the cover on return', async () => {
    const services = await renderAppWithStorageError();
    await leaveApp(services, 1000);
    expect(services.PrivacyCoverControl.mock.lastCall?.[0]).toEqual({ foregroundCount: 1 });
  });
});

describe('a render error', () => {
  async function causeRenderError() {
    const services = await renderUnlockedApp();
    const { sessionId } = (await openPage(services, 'secret.test')).props;
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(services.inputPrivacy, 'getCapabilities').mockImplementation(() => {
      throw INJECTED_ERROR;
    });
    await pressControls('Menu', 'Settings');
    consoleError.mockRestore();
    return { services, sessionId };
  }

  it('wipes the session', async () => {
    const { services, sessionId } = await causeRenderError();
    expect(services.webDataStore.calls).toContainEqual({ method: 'clearAll', sessionId });
  });

  it('leads to the lock screen after Continue', async () => {
    await causeRenderError();
    await pressControls('Continue');
    expect(getHeading('Enter PIN')).toBeVisible();
  });
});

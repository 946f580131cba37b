import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { Settings } from '@/lib/settings/settingsRecord';
import { saveSettings } from '@/lib/settings/updateSettings';

import type { FakeServices } from './fakes/createFakeServices';
import { flushPromises, launchUnlockedApp, leaveAndReturn, OWNER_PIN } from './launchApp';
import { saveFile } from './vault/vaultActions';

// Lists, the wipe fade and the countdown set timers, which must fire only when a test asks.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** Runs `action`, then lets React and every pending promise settle. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // Effects of the render above can start more asynchronous work.
  await act(flushPromises);
}

interface InstallOptions {
  services?: FakeServices;
  settings?: Partial<Settings>;
  /** The content of the vault, by file name. */
  files?: Record<string, string | Uint8Array>;
}

/** Returns a device on which first run is complete and the app is not running. */
export async function installApp({ services, settings = {}, files = {} }: InstallOptions = {}) {
  const app = await launchUnlockedApp(services);
  await app.store.dispatch(saveSettings(settings));
  for (const [name, content] of Object.entries(files)) await saveFile(app, name, content);
  app.terminateProcess();
  return app.services;
}

export async function renderApp(services: FakeServices): Promise<FakeServices> {
  render(<App services={services} />);
  await act(flushPromises);
  return services;
}

export async function renderUnlockedApp(options?: InstallOptions): Promise<FakeServices> {
  const services = await renderApp(await installApp(options));
  await enterPin();
  return services;
}

/** Presses each control in turn. A row is found by its title. */
export async function pressControls(...labels: string[]): Promise<void> {
  for (const label of labels) {
    const control = screen.getByLabelText(label, {
      normalizer: (text) => text.split(', ')[0] ?? '',
    });
    await runAction(() => fireEvent.press(control));
  }
}

export function enterPin(pin = OWNER_PIN): Promise<void> {
  return pressControls(...pin);
}

export function typeText(fieldLabel: string, text: string): Promise<void> {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(fieldLabel), text));
}

export async function submitAddress(text: string): Promise<void> {
  await typeText('Search or address', text);
  await runAction(() => fireEvent(screen.getByLabelText('Search or address'), 'submitEditing'));
}

export async function openPage({ webEngine }: FakeServices, address: string, title = '') {
  await submitAddress(address);
  const view = webEngine.getNewestView();
  await runAction(() => view.completeLoad({ title }));
  return view;
}

export function leaveApp(services: FakeServices, elapsedMs: number): Promise<void> {
  return runAction(() => leaveAndReturn(services, elapsedMs));
}

export function getHeading(title: string) {
  return screen.getByRole('heading', { name: title.toUpperCase() });
}

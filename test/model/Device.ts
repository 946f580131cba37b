import { startApp } from '@/lib/session/startApp';
import { createAppStore, type AppDispatch, type AppThunk } from '@/lib/store';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { FakeWebView } from '../fakes/FakeWebView';
import { mountLiveViews } from '../launchBrowser';
import { CallScheduler } from './CallScheduler';
import { createScheduledServices } from './createScheduledServices';
import { PageDataStore } from './PageDataStore';
import { ScheduledAppLifecycle } from './ScheduledAppLifecycle';

/** What the person who holds the device can act on. */
export type Screen =
  | 'otherApp'
  | 'saveDialog'
  | 'cover'
  | 'launch'
  | 'lock'
  /** Unlocked, with Vault and Settings behind the keypad. */
  | 'unverified'
  | 'verified';

export const UNLOCKED_SCREENS: Screen[] = ['unverified', 'verified'];

function startProcess(deviceServices: FakeServices) {
  const scheduler = new CallScheduler();
  const appLifecycle = new ScheduledAppLifecycle(deviceServices.clock, scheduler);
  const services = createScheduledServices(scheduler, { ...deviceServices, appLifecycle });
  const store = createAppStore(services);
  const disconnectStore = startApp(store, services);
  const mountedViews = mountLiveViews(store);
  /** Every view that loaded a page, including those that have since been unmounted. */
  const loadedViews: FakeWebView[] = [];
  return { scheduler, appLifecycle, store, disconnectStore, mountedViews, loadedViews };
}

/** The system under test: storage that outlives a process, and the app's current process. */
export class Device {
  readonly services = { ...createFakeServices(), webDataStore: new PageDataStore() };
  process = startProcess(this.services);

  get dispatch(): AppDispatch {
    return this.process.store.dispatch;
  }

  getState() {
    return this.process.store.getState();
  }

  getScreen(): Screen {
    const { appLifecycle } = this.process;
    const { launch, session } = this.getState();
    const { saveDialog, isSaveDialogExternal } = this.services.fileStore;
    if (saveDialog && isSaveDialogExternal) return 'saveDialog';
    if (appLifecycle.backgroundedAt !== null) return 'otherApp';
    if (session.foregroundCount !== appLifecycle.getForegroundCount()) return 'cover';
    if (saveDialog) return 'saveDialog';
    if (launch.status !== 'ready') return 'launch';
    if (session.isLocked) return 'lock';
    return session.isOwnerVerified ? 'verified' : 'unverified';
  }

  /** Dispatches `thunk`, and runs every pending task in order and without a failure. */
  async completeThunk<Result>(thunk: AppThunk<Promise<Result>>): Promise<Result> {
    const [result] = await Promise.all([
      this.dispatch(thunk),
      this.process.scheduler.runAllTasks(),
    ]);
    return result;
  }

  restartProcess() {
    this.process.disconnectStore();
    this.services.webDataStore.terminatePages();
    this.services.fileStore.saveDialog = null;
    this.services.downloadClient.openConnections.clear();
    this.process = startProcess(this.services);
  }
}

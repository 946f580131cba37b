import { refreshBiometricType } from '@/lib/lock/biometricUnlock';
import { refreshLockout } from '@/lib/lock/lockout';
import { LOCK_KEY, readLockRecord } from '@/lib/lock/lockRecord';
import type { Services } from '@/lib/services';
import { readSettings, writeSettings } from '@/lib/settings/settingsRecord';
import { settingsChanged } from '@/lib/settings/settingsSlice';
import type { AppThunk } from '@/lib/store';
import { hasVaultBlobs } from '@/lib/vault/hasVaultBlobs';

import { launchStatusChanged, type LaunchStatus } from './launchSlice';

async function resolveLaunchStatus(
  { fileStore, lockStorage }: Services,
  isOnboarded: boolean,
): Promise<LaunchStatus> {
  const hasPin = (await readLockRecord(lockStorage)) !== null;
  if (hasPin && isOnboarded) return 'ready';
  if (await hasVaultBlobs(fileStore)) return hasPin ? 'ready' : 'pinMissing';
  const hasDamagedPin = !hasPin && (await lockStorage.getItem(LOCK_KEY)) !== null;
  return hasDamagedPin && isOnboarded ? 'pinMissing' : 'firstRun';
}

// The iOS Keychain keeps its entries when the app is uninstalled.
async function deleteEarlierSecrets({ biometrics, keyStore, lockStorage }: Services) {
  await Promise.all([
    lockStorage.removeItem(LOCK_KEY),
    biometrics.disableUnlock(),
    keyStore.deleteKey(),
  ]);
}

function prepareLaunch(): AppThunk<Promise<LaunchStatus>> {
  return async (dispatch, _getState, services) => {
    const settings = await readSettings(services.settingsStorage);
    dispatch(settingsChanged(settings));
    const [status] = await Promise.all([
      resolveLaunchStatus(services, settings.onboarded),
      dispatch(refreshBiometricType()),
    ]);
    if (status === 'firstRun') await deleteEarlierSecrets(services);
    if (status !== 'ready') return status;

    await dispatch(refreshLockout());
    // The settings were lost. Without onboarded, emptying the vault would lead to first run.
    if (!settings.onboarded) {
      const repairedSettings = { ...settings, onboarded: true };
      await writeSettings(services.settingsStorage, repairedSettings);
      dispatch(settingsChanged(repairedSettings));
    }
    return status;
  };
}

/** Reads the settings and the lock state, and selects the first screen. */
export function loadStoredState(): AppThunk<Promise<void>> {
  return (dispatch, getState, { enqueueSettingsTask }) =>
    enqueueSettingsTask(async () => {
      // A repeated Retry must not delete the secrets or replace the settings of a running app.
      const { status } = getState().launch;
      if (status === 'firstRun' || status === 'ready') return;
      try {
        dispatch(launchStatusChanged(await dispatch(prepareLaunch())));
      } catch {
        dispatch(launchStatusChanged('storageError'));
      }
    });
}

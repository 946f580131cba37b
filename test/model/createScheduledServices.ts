import type { Services } from '@/lib/services';
import type { FileStore, FileWriter } from '@/lib/vault/vaultServices';

import type { CallScheduler } from './CallScheduler';

type AsyncMethod = (...args: never[]) => Promise<unknown>;

/** Returns a view of `target` whose `methodNames` run through `scheduler`. */
function scheduleMethods<Name extends string, Target extends Record<Name, AsyncMethod>>(
  scheduler: CallScheduler,
  target: Target,
  methodNames: Name[],
): Target {
  const methods = methodNames.map((name) => [
    name,
    (...args: never[]) => scheduler.scheduleCall(() => target[name](...args)),
  ]);
  return overrideMethods(target, Object.fromEntries(methods));
}

// A proxy, because the state of `target` is shared with later processes.
function overrideMethods<Target extends object>(target: Target, methods: Partial<Target>): Target {
  return new Proxy(target, {
    get: (_target, name) => Reflect.get(name in methods ? methods : target, name),
  });
}

function scheduleFileStore(scheduler: CallScheduler, source: FileStore): FileStore {
  const scheduleWriter = (writer: FileWriter) =>
    scheduleMethods(scheduler, writer, ['appendBytes', 'close']);

  const fileStore = overrideMethods(source, {
    createVaultFile: (fileName) => source.createVaultFile(fileName).then(scheduleWriter),
    createTemporaryFile: (fileName) => source.createTemporaryFile(fileName).then(scheduleWriter),
    openVaultFile: async (fileName) =>
      scheduleMethods(scheduler, await source.openVaultFile(fileName), ['readBytes', 'close']),
    async openSaveDialog(...args) {
      const destination = await scheduler.scheduleResult(source.openSaveDialog(...args));
      if (destination === null) return null;
      return {
        openWriter: () => scheduler.scheduleCall(destination.openWriter).then(scheduleWriter),
        deleteFile: () => scheduler.scheduleCall(destination.deleteFile),
      };
    },
  });

  return scheduleMethods(scheduler, fileStore, [
    'listVaultFiles',
    'openVaultFile',
    'createVaultFile',
    'renameVaultFile',
    'deleteVaultFile',
    'getFreeBytes',
    'createTemporaryFile',
    'deleteTemporaryFile',
    'clearTemporaryFiles',
  ]);
}

/** Returns `services` with every asynchronous method under the control of `scheduler`. */
export function createScheduledServices(scheduler: CallScheduler, services: Services): Services {
  const { biometrics, clipboard, crypto, downloadClient, keyStore, webDataStore } = services;
  const scheduleStorage = (storage: Services['lockStorage']) =>
    scheduleMethods(scheduler, storage, ['getItem', 'setItem', 'removeItem']);

  return {
    ...services,
    biometrics: {
      getAvailability: () => scheduler.scheduleResult(biometrics.getAvailability()),
      enableUnlock: (text) => scheduler.scheduleResult(biometrics.enableUnlock(text)),
      disableUnlock: () => scheduler.scheduleCall(() => biometrics.disableUnlock()),
      authenticateOwner: (text) => scheduler.scheduleResult(biometrics.authenticateOwner(text)),
    },
    clipboard: scheduleMethods(scheduler, clipboard, ['clearContent']),
    crypto: scheduleMethods(scheduler, crypto, ['derivePinHash', 'encryptChunk', 'decryptChunk']),
    downloadClient: {
      async sendRequest(request) {
        const response = await scheduler.scheduleResult(downloadClient.sendRequest(request));
        return scheduleMethods(scheduler, response, ['readChunk']);
      },
    },
    fileStore: scheduleFileStore(scheduler, services.fileStore),
    keyStore: scheduleMethods(scheduler, keyStore, [
      'getKeyId',
      'wrapKey',
      'unwrapKey',
      'deleteKey',
    ]),
    lockStorage: scheduleStorage(services.lockStorage),
    settingsStorage: scheduleStorage(services.settingsStorage),
    webDataStore: scheduleMethods(scheduler, webDataStore, ['destroyViews', 'clearAll']),
  };
}

import { selectCanLoadPages } from '@/lib/session/sessionSlice';
import { getBlobFileName, isPartialDownload } from '@/lib/vault/storage/vaultFileNames';

import type { Device } from './Device';
import { VAULT_MARKER, type SessionModel } from './SessionModel';

type Invariants = Record<string, (model: SessionModel, device: Device) => boolean>;

const AT_ALL_TIMES: Invariants = {
  'no PIN is checked during a lockout': (model) => !model.throttle.hasCheckedPinDuringLockout,

  'first run never returns': (_model, device) => device.getState().launch.status !== 'firstRun',

  'no saved file is lost': (model, { services }) =>
    model.getItemIds().every((id) => services.fileStore.vaultFiles.has(getBlobFileName(id))),

  'nothing is exported without the owner': (model, { services }) =>
    [...services.fileStore.exportedFiles].every(
      ([name, content]) => content.length === 0 || model.approvedExportNames.has(name),
    ),

  'a wipe finishes or is reported as failed': (_model, device) => {
    const { unclearedSessionIds, hasWipeFailed } = device.getState().session;
    return !device.process.scheduler.isIdle() || unclearedSessionIds.length === 0 || hasWipeFailed;
  },

  'no view is mounted while the app is locked or wiping': (_model, device) =>
    device.process.mountedViews.size === 0 || selectCanLoadPages(device.getState()),
};

// Under the cover, the app may not have received the lifecycle events yet.
const WHILE_UNCOVERED: Invariants = {
  'an expired session is locked': (model, device) =>
    !model.isLockRequired || device.getState().session.isLocked,

  'only a timeout, an error or a cold start locks': (model, device) =>
    model.isLockPermitted ||
    model.timeout.mayExpire(model.nowMs) ||
    !device.getState().session.isLocked,

  'the state holds nothing of an ended session': (model, device) =>
    !model.hasEndedSessionMarker(device.getState()),

  'only the owner is verified': (model, device) =>
    model.isOwnerPresent || !device.getState().session.isOwnerVerified,

  'the state holds no vault name or content without the owner': (model, device) =>
    // Whoever starts a download sees its name.
    model.isOwnerPresent ||
    !JSON.stringify({ ...device.getState(), downloads: null }).includes(VAULT_MARKER),

  'no save dialog is open without the owner': (model, { services }) =>
    model.isOwnerPresent || services.fileStore.saveDialog === null,
};

const AFTER_CLEARING: Invariants = {
  'no web data of an ended session remains': (model, { services }) =>
    !model.hasEndedSessionMarker(services.webDataStore.getStoredData()),

  'no copy of an ended session remains': (model, { services }) =>
    !model.hasEndedSessionMarker(services.clipboard.content),

  'no stored value names an ended session': (model, { services }) =>
    !model.hasEndedSessionMarker([
      ...services.settingsStorage.items,
      ...services.lockStorage.items,
    ]),

  'no connection of an ended session remains': (model, { services }) =>
    !model.hasEndedSessionMarker(
      [...services.downloadClient.openConnections].map(({ url }) => url),
    ),

  'no decrypted file of an ended session remains': (model, { services }) =>
    services.fileStore.temporaryFiles.size <= model.viewerCount,

  // A partial download is encrypted, so a failed deletion waits for the next wipe.
  'no partial download of an ended session remains': (model, { services }) =>
    model.hasInjectedFailure ||
    [...services.fileStore.vaultFiles.keys()].filter(isPartialDownload).length <=
      model.downloadCount,

  'a wipe deletes no file of the current viewer': (_model, device) => {
    const { fileStore } = device.services;
    const { viewer } = device.getState().vault;
    const uris = [...fileStore.temporaryFiles.keys()].map(fileStore.getTemporaryFileUri);
    return viewer?.status !== 'image' || uris.includes(viewer.uri);
  },
};

function getApplicableInvariants(device: Device): Invariants[] {
  const { appLifecycle } = device.process;
  if (appLifecycle.backgroundedAt !== null || device.getScreen() === 'cover') return [AT_ALL_TIMES];
  return device.getState().session.unclearedSessionIds.length > 0
    ? [AT_ALL_TIMES, WHILE_UNCOVERED]
    : [AT_ALL_TIMES, WHILE_UNCOVERED, AFTER_CLEARING];
}

export function checkInvariants(model: SessionModel, device: Device): void {
  for (const invariants of getApplicableInvariants(device)) {
    for (const [name, isSatisfied] of Object.entries(invariants)) {
      if (!isSatisfied(model, device)) throw new Error(`Invariant violated: ${name}`);
    }
  }
}

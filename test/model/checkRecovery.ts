import { verifyPin } from '@/lib/lock/verifyPin';
import { selectCanLoadPages } from '@/lib/session/sessionSlice';
import { VaultRepository } from '@/lib/vault/storage/VaultRepository';

import { OWNER_PIN } from '../launchApp';
import { dumpStoredBytes, readAllItems } from '../vault/storageFixtures';
import { terminateProcess } from './actions/lifecycleActions';
import type { Device } from './Device';
import { checkInvariants } from './invariants';
import { VAULT_MARKER, type SessionModel } from './SessionModel';

const MAX_LOCKOUT_MS = 3_600_000;

async function checkVaultContent(model: SessionModel, { services }: Device) {
  const repository = new VaultRepository(services);
  const items = await repository.listItems();
  const readableIds = items.filter(({ failure }) => failure === null).map(({ id }) => id);
  expect(readableIds).toEqual(expect.arrayContaining(model.getItemIds()));

  const textByName = await readAllItems(repository);
  expect(Object.values(textByName)).toEqual(Object.keys(textByName));
  expect(dumpStoredBytes(services.fileStore)).not.toContain(VAULT_MARKER);
}

/** After any sequence, a relaunch and the PIN give a working browser and every file, intact. */
export async function checkRecovery(model: SessionModel, device: Device): Promise<void> {
  await terminateProcess.performAction(model, device);
  await device.process.scheduler.runAllTasks();
  checkInvariants(model, device);

  device.services.clock.advanceTime(MAX_LOCKOUT_MS);
  await device.completeThunk(verifyPin(OWNER_PIN));
  expect(selectCanLoadPages(device.getState())).toBe(true);
  await checkVaultContent(model, device);
}

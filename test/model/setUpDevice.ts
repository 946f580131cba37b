import { enableBiometricUnlock } from '@/lib/lock/biometricUnlock';
import { createFirstPin } from '@/lib/lock/setPin';

import { OWNER_PIN } from '../launchApp';
import { startDownload } from './actions/downloadActions';
import { Device } from './Device';
import { SessionModel } from './SessionModel';

/** A device after first run, with fingerprint unlock and one vault file, and its model. */
export async function setUpDevice(platform: 'android' | 'ios') {
  const model = new SessionModel();
  const device = new Device();
  device.services.biometrics.enrolledType = 'fingerprint';
  device.services.fileStore.isSaveDialogExternal = platform === 'android';
  await device.process.scheduler.runAllTasks();

  await device.completeThunk(createFirstPin(OWNER_PIN));
  await device.completeThunk(enableBiometricUnlock('Enable'));
  await startDownload('png').performAction(model, device);
  await device.process.scheduler.runAllTasks();
  return { model, device };
}

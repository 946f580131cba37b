import type { BiometricResult, Biometrics } from '@/lib/services';

import { previewPhone } from '../phone/previewPhone';

async function showPrompt(message: string): Promise<BiometricResult> {
  const title = previewPhone.isIphone ? 'Face ID' : 'Fingerprint';
  if (!(await previewPhone.showDialog({ title, message, confirmLabel: 'Scan' })))
    return 'cancelled';
  return previewPhone.state.settings.isFingerprintAccepted ? 'success' : 'failed';
}

export const biometrics: Biometrics = {
  async getAvailability() {
    if (!previewPhone.state.settings.isFingerprintEnrolled) return null;
    return previewPhone.isIphone ? 'faceId' : 'fingerprint';
  },

  async enableUnlock(promptText) {
    const result = await showPrompt(promptText);
    previewPhone.updateSettings({ hasUnlockEntry: result === 'success' });
    return result;
  },

  async disableUnlock() {
    previewPhone.updateSettings({ hasUnlockEntry: false });
  },

  async authenticateOwner(promptText) {
    return previewPhone.state.settings.hasUnlockEntry ? showPrompt(promptText) : 'invalidated';
  },
};

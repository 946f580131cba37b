import type { BiometricResult, Biometrics, BiometricType } from '@/lib/services';

export class FakeBiometrics implements Biometrics {
  enrolledType: BiometricType | null = null;
  promptResult: BiometricResult = 'success';
  promptCount = 0;
  hasUnlockEntry = false;

  async getAvailability() {
    return this.enrolledType;
  }

  async enableUnlock() {
    this.hasUnlockEntry = this.promptResult === 'success';
    return this.promptResult;
  }

  async disableUnlock() {
    this.hasUnlockEntry = false;
  }

  async authenticateOwner(): Promise<BiometricResult> {
    if (!this.hasUnlockEntry) return 'invalidated';
    this.promptCount += 1;
    return this.promptResult;
  }

  changeEnrolment() {
    this.hasUnlockEntry = false;
  }
}

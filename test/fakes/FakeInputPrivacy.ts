import type { InputPrivacy } from '@/lib/autofill/inputPrivacy';
import { getAndroidCapabilities } from '@/lib/autofill/platformCapabilities';

export class FakeInputPrivacy implements InputPrivacy {
  isAutofillAllowed = false;
  capabilities = getAndroidCapabilities(34);

  setAutofillAllowed(isAllowed: boolean) {
    this.isAutofillAllowed = isAllowed;
  }

  getCapabilities() {
    return this.capabilities;
  }
}

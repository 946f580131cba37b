import { Platform } from 'react-native';

import type { InputPrivacy } from '@/lib/autofill/inputPrivacy';
import { getAndroidCapabilities, IOS_CAPABILITIES } from '@/lib/autofill/platformCapabilities';
import InputPrivacyModule from '@/modules/input-privacy';

export const inputPrivacy: InputPrivacy = {
  setAutofillAllowed: (isAllowed) => InputPrivacyModule.setAutofillAllowed(isAllowed),
  getCapabilities: () =>
    Platform.OS === 'android' ? getAndroidCapabilities(Platform.Version) : IOS_CAPABILITIES,
};

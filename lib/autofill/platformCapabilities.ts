import type { InputCapability } from './inputPrivacy';

// Android 14 added View.setAccessibilityDataSensitive.
const DATA_SENSITIVE_API_LEVEL = 34;

export function getAndroidCapabilities(apiLevel: number): InputCapability[] {
  return [
    { channel: 'autofillService', level: 'blocked' },
    {
      channel: 'accessibilityService',
      level: apiLevel >= DATA_SENSITIVE_API_LEVEL ? 'blocked' : 'notBlocked',
    },
    { channel: 'passkeys', level: 'blocked' },
    { channel: 'keyboardLearning', level: 'requested' },
  ];
}

export const IOS_CAPABILITIES: InputCapability[] = [
  { channel: 'passwordSaving', level: 'blocked' },
  { channel: 'thirdPartyKeyboards', level: 'blocked' },
  { channel: 'contactSuggestions', level: 'requested' },
  { channel: 'keyboardLearning', level: 'requested' },
  { channel: 'savedAccountNames', level: 'notBlocked' },
];

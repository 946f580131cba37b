import { Platform } from 'react-native';

import InputPrivacyModule from '@/modules/input-privacy';

import { inputPrivacy } from './inputPrivacy';

jest.mock('@/modules/input-privacy', () => ({ setAutofillAllowed: jest.fn() }));

it.each([true, false])('hands allowAutofill %s to native code', (isAllowed) => {
  inputPrivacy.setAutofillAllowed(isAllowed);
  expect(InputPrivacyModule.setAutofillAllowed).toHaveBeenLastCalledWith(isAllowed);
});

it.each<{ version: number | string; channel: string; level: string }>(
  Platform.OS === 'android'
    ? [
        { version: 33, channel: 'accessibilityService', level: 'notBlocked' },
        { version: 34, channel: 'accessibilityService', level: 'blocked' },
      ]
    : [{ version: '18.4', channel: 'savedAccountNames', level: 'notBlocked' }],
)('reports $channel as $level on version $version', ({ version, channel, level }) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  expect(inputPrivacy.getCapabilities()).toContainEqual({ channel, level });
});

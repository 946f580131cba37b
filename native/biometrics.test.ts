import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication');
jest.mock('expo-secure-store');

const { AuthenticationType, SecurityLevel } = LocalAuthentication;
const authentication = jest.mocked(LocalAuthentication);
const secureStore = jest.mocked(SecureStore);

const PROMPT_OPTIONS = expect.objectContaining({
  requireAuthentication: true,
  authenticationPrompt: 'Unlock',
});

beforeEach(() => {
  jest.resetAllMocks();
  authentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  secureStore.getItemAsync.mockResolvedValue('enabled');
});

describe('getAvailability', () => {
  it.each([
    [AuthenticationType.FINGERPRINT, 'fingerprint'],
    [AuthenticationType.FACIAL_RECOGNITION, Platform.OS === 'ios' ? 'faceId' : 'fingerprint'],
  ])('names sensor type %i "%s"', async (sensorType, expectedType) => {
    authentication.supportedAuthenticationTypesAsync.mockResolvedValue([sensorType]);

    expect(await biometrics.getAvailability()).toBe(expectedType);
  });

  it.each(['NONE', 'SECRET', 'BIOMETRIC_WEAK'] as const)('is null at level %s', async (level) => {
    authentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
    authentication.supportedAuthenticationTypesAsync.mockResolvedValue([]);

    expect(await biometrics.getAvailability()).toBeNull();
  });

  it('is null if the query fails', async () => {
    authentication.getEnrolledLevelAsync.mockRejectedValue(new Error('Hardware unavailable'));

    expect(await biometrics.getAvailability()).toBeNull();
  });
});

describe('authenticateOwner', () => {
  it('succeeds by reading an entry that requires authentication', async () => {
    expect(await biometrics.authenticateOwner('Unlock')).toBe('success');
    expect(secureStore.getItemAsync).toHaveBeenCalledWith('biometricUnlock', PROMPT_OPTIONS);
  });

  it('reports an entry that an enrolment change invalidated', async () => {
    secureStore.getItemAsync.mockResolvedValue(null);

    expect(await biometrics.authenticateOwner('Unlock')).toBe('invalidated');
  });

  it.each([
    ['Could not Authenticate the user: User canceled the authentication. Cancel', 'cancelled'],
    ['Could not Authenticate the user: Unknown error (code: 5). Canceled', 'cancelled'],
    ['Could not Authenticate the user: Unknown error (code: 15). Update required', 'failed'],
    ['Could not Authenticate the user: Lockout. Too many attempts', 'failed'],
    ['User canceled the operation.', 'cancelled'],
    ['User interaction is not allowed.', 'failed'],
  ])('maps "%s" to %s', async (message, expectedResult) => {
    secureStore.getItemAsync.mockRejectedValue(new Error(message));

    expect(await biometrics.authenticateOwner('Unlock')).toBe(expectedResult);
  });
});

describe('enableUnlock', () => {
  it('writes an entry that requires authentication', async () => {
    expect(await biometrics.enableUnlock('Unlock')).toBe('success');
    expect(secureStore.setItemAsync.mock.calls).toEqual([
      ['biometricUnlock', 'enabled', PROMPT_OPTIONS],
    ]);
  });

  it('writes nothing if the entry of an earlier enrolment cannot be deleted', async () => {
    secureStore.deleteItemAsync.mockRejectedValue(new Error('I/O error.'));

    expect(await biometrics.enableUnlock('Unlock')).toBe('failed');
    expect(secureStore.setItemAsync).not.toHaveBeenCalled();
  });

  it('reads the entry back only where the write shows no prompt', async () => {
    await biometrics.enableUnlock('Unlock');

    expect(secureStore.getItemAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  it('reports a cancelled prompt', async () => {
    const promptingCall = Platform.OS === 'ios' ? 'getItemAsync' : 'setItemAsync';
    secureStore[promptingCall].mockRejectedValue(new Error('User canceled the operation.'));

    expect(await biometrics.enableUnlock('Unlock')).toBe('cancelled');
  });
});

it('disableUnlock deletes the entry from its own keychain service', async () => {
  await biometrics.disableUnlock();

  expect(secureStore.deleteItemAsync).toHaveBeenCalledWith(
    'biometricUnlock',
    expect.objectContaining({ keychainService: 'biometricUnlock' }),
  );
});

import {
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { BiometricResult, Biometrics, BiometricType } from '@/lib/services';

import { DEVICE_ONLY_OPTIONS } from './lockStorage';

// Unlocking reads an entry that only the enrolled biometrics can decrypt. The prompt of
// expo-local-authentication would accept a fingerprint that someone adds later.
const ENTRY_KEY = 'biometricUnlock';

const ENTRY_OPTIONS: SecureStore.SecureStoreOptions = {
  ...DEVICE_ONLY_OPTIONS,
  keychainService: ENTRY_KEY,
  requireAuthentication: true,
};

// expo-secure-store has one error code for every failed prompt. Code 5 is Android's
// ERROR_CANCELED: the system closed the prompt, as it does when the app leaves the foreground.
const CANCELLATION_PATTERN = /User canceled|\(code: 5\)/;

function getFailureResult(error: unknown): BiometricResult {
  return CANCELLATION_PATTERN.test(String(error)) ? 'cancelled' : 'failed';
}

async function getEnrolledType(): Promise<BiometricType | null> {
  // A weak biometric, such as most Android face unlocks, cannot protect a key.
  if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
  if (Platform.OS !== 'ios') return 'fingerprint';
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'fingerprint';
}

function deleteEntry(): Promise<void> {
  return SecureStore.deleteItemAsync(ENTRY_KEY, ENTRY_OPTIONS);
}

async function readEntry(authenticationPrompt: string): Promise<BiometricResult> {
  const options = { ...ENTRY_OPTIONS, authenticationPrompt };
  return (await SecureStore.getItemAsync(ENTRY_KEY, options)) === null ? 'invalidated' : 'success';
}

async function replaceEntry(authenticationPrompt: string): Promise<BiometricResult> {
  // On iOS, an update would keep the entry bound to the earlier enrolment.
  await deleteEntry();
  await SecureStore.setItemAsync(ENTRY_KEY, 'enabled', { ...ENTRY_OPTIONS, authenticationPrompt });
  // Android prompts for the write, and iOS only for a read.
  return Platform.OS === 'ios' ? readEntry(authenticationPrompt) : 'success';
}

export const biometrics: Biometrics = {
  getAvailability: () => getEnrolledType().catch(() => null),
  enableUnlock: (promptText) => replaceEntry(promptText).catch(getFailureResult),
  disableUnlock: deleteEntry,
  authenticateOwner: (promptText) => readEntry(promptText).catch(getFailureResult),
};

import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { BiometricType } from '@/lib/services';
import { appBackgrounded, sessionReset } from '@/lib/session/sessionSlice';

interface LockState {
  pinLength: number;
  /** On the monotonic clock. */
  lockoutUntil: number | null;
  /** Biometric unlock is refused until the PIN has been entered after a cold start. */
  hasEnteredPin: boolean;
  /** Null if the device has nothing enrolled. */
  biometricType: BiometricType | null;
  isBiometricOfferOpen: boolean;
}

const initialState: LockState = {
  pinLength: 0,
  lockoutUntil: null,
  hasEnteredPin: false,
  biometricType: null,
  isBiometricOfferOpen: false,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockRecordChanged(
      lock,
      { payload }: PayloadAction<Pick<LockState, 'pinLength' | 'lockoutUntil'>>,
    ) {
      lock.pinLength = payload.pinLength;
      lock.lockoutUntil = payload.lockoutUntil;
    },
    pinAccepted(lock) {
      lock.hasEnteredPin = true;
    },
    biometricTypeChanged(lock, action: PayloadAction<BiometricType | null>) {
      lock.biometricType = action.payload;
    },
    biometricOfferOpened(lock) {
      lock.isBiometricOfferOpen = lock.biometricType !== null;
    },
    biometricOfferClosed(lock) {
      lock.isBiometricOfferOpen = false;
    },
  },
  extraReducers: (builder) => {
    // The offer enables biometric unlock without the PIN, so it ends when the owner leaves.
    builder.addMatcher(isAnyOf(appBackgrounded, sessionReset), (lock) => {
      lock.isBiometricOfferOpen = false;
    });
  },
});

export const {
  lockRecordChanged,
  pinAccepted,
  biometricTypeChanged,
  biometricOfferOpened,
  biometricOfferClosed,
} = lockSlice.actions;

export const PHONE_MODELS = ['Android 13', 'Android 14', 'iPhone'] as const;

export const PHONE_SETTINGS_KEY = 'previewPhone';

/** The state of the phone itself, which outlives the app's process. */
export interface PhoneSettings {
  model: (typeof PHONE_MODELS)[number];
  isFingerprintEnrolled: boolean;
  isFingerprintAccepted: boolean;
  /** The secure-store entry behind biometric unlock. An enrolment change invalidates it. */
  hasUnlockEntry: boolean;
  clockOffsetMs: number;
}

export const DEFAULT_PHONE_SETTINGS: PhoneSettings = {
  model: 'Android 14',
  isFingerprintEnrolled: true,
  isFingerprintAccepted: true,
  hasUnlockEntry: false,
  clockOffsetMs: 0,
};

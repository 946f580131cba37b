/** A way in which typed text or a login can reach another app. */
export type InputChannel =
  | 'autofillService'
  | 'accessibilityService'
  | 'passkeys'
  | 'keyboardLearning'
  | 'passwordSaving'
  | 'thirdPartyKeyboards'
  | 'contactSuggestions'
  | 'savedAccountNames';

export type ProtectionLevel = 'blocked' | 'requested' | 'notBlocked';

export interface InputCapability {
  channel: InputChannel;
  level: ProtectionLevel;
}

export interface InputPrivacy {
  /** Applies to web views created after it returns. Native code starts with false. */
  setAutofillAllowed(isAllowed: boolean): void;
  /** This device's channels, in display order, at their level while autofill is not allowed. */
  getCapabilities(): InputCapability[];
}

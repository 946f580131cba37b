import type { InputCapability, InputChannel, ProtectionLevel } from './inputPrivacy';

/** The channels that the setting opens. The others keep their level. */
const AUTOFILL_CHANNELS: InputChannel[] = [
  'autofillService',
  'accessibilityService',
  'contactSuggestions',
  'savedAccountNames',
];

export type ChannelStatus = ProtectionLevel | 'allowed';
export type AutofillSummary = 'keptOut' | 'limited' | 'allowed';

export function getChannelStatus(
  { channel, level }: InputCapability,
  allowAutofill: boolean,
): ChannelStatus {
  return allowAutofill && AUTOFILL_CHANNELS.includes(channel) ? 'allowed' : level;
}

/** Returns `keptOut` only if every autofill channel of this device is blocked. */
export function getAutofillSummary(
  capabilities: InputCapability[],
  allowAutofill: boolean,
): AutofillSummary {
  if (allowAutofill) return 'allowed';
  const hasOpenChannel = capabilities.some(
    ({ channel, level }) => AUTOFILL_CHANNELS.includes(channel) && level !== 'blocked',
  );
  return hasOpenChannel ? 'limited' : 'keptOut';
}

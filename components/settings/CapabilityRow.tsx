import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { FillColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { getChannelStatus, type ChannelStatus } from '@/lib/autofill/autofillStatus';
import type { InputCapability, InputChannel } from '@/lib/autofill/inputPrivacy';

const MIN_WIDTH_FOR_INLINE_BADGE = 320;

const STATUS_FILLS: Record<ChannelStatus, FillColorName> = {
  blocked: 'success',
  requested: 'warning',
  notBlocked: 'dangerFill',
  allowed: 'secondary',
};

function getNoteName(channel: InputChannel, status: ChannelStatus) {
  switch (channel) {
    case 'accessibilityService':
      if (status === 'allowed') return undefined;
      return status === 'blocked' ? 'screenReader' : 'needsAndroid14';
    case 'autofillService':
    case 'passkeys':
    case 'keyboardLearning':
    case 'savedAccountNames':
      return channel;
    default:
      return undefined;
  }
}

interface CapabilityRowProps {
  capability: InputCapability;
  allowAutofill: boolean;
}

export function CapabilityRow({ capability, allowAutofill }: CapabilityRowProps) {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = useLayout();
  const isBadgeInline = contentWidth / fontScale >= MIN_WIDTH_FOR_INLINE_BADGE;
  const { channel } = capability;
  const status = getChannelStatus(capability, allowAutofill);
  const noteName = getNoteName(channel, status);
  const titleName =
    channel === 'contactSuggestions' && status === 'allowed'
      ? 'contactSuggestionsAllowed'
      : channel;
  const badge = <Badge label={t(`autofill.level.${status}`)} fill={STATUS_FILLS[status]} />;

  return (
    <ListRow
      title={t(`autofill.channel.${titleName}`)}
      description={noteName && t(`autofill.note.${noteName}`)}
      trailing={isBadgeInline && badge}
      footer={!isBadgeInline && <View style={styles.badgeLine}>{badge}</View>}
    />
  );
}

const styles = StyleSheet.create({
  badgeLine: { flexDirection: 'row', paddingTop: SPACING.xs },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import type { AddressIcon } from '@/lib/browser/addressBar';

const ICON_SIZE = 18;
const HTTP_BADGE_LABEL = 'HTTP';

const LABEL_KEYS = {
  secure: 'browser.secure',
  http: 'browser.notSecure',
  certificateError: 'pageError.certificateTitle',
} as const;

interface ConnectionIndicatorProps {
  icon: AddressIcon;
}

export function ConnectionIndicator({ icon }: ConnectionIndicatorProps) {
  const { t } = useTranslation();
  if (icon === 'blank') return <Icon name="search" size={ICON_SIZE} />;
  if (icon === 'neutral') return <Icon name="public" size={ICON_SIZE} />;

  return (
    <View accessible role="img" aria-label={t(LABEL_KEYS[icon])}>
      {icon === 'secure' && <Icon name="lock" size={ICON_SIZE} />}
      {icon === 'http' && <Badge label={HTTP_BADGE_LABEL} fill="warning" />}
      {icon === 'certificateError' && <Icon name="gpp-bad" size={ICON_SIZE} color="danger" />}
    </View>
  );
}

import { useTranslation } from 'react-i18next';

import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

// Each key is the prefix of two messages, which end in Title and Text.
const FACT_TILES = {
  'welcome.wipe': { icon: 'cleaning-services', fill: 'accent' },
  'welcome.lock': { icon: 'timer', fill: 'secondary' },
  'welcome.vault': { icon: 'lock', fill: 'success' },
  'about.screen': { icon: 'visibility-off', fill: 'accent' },
  'about.tracking': { icon: 'cloud-off', fill: 'secondary' },
  'about.phishing': { icon: 'phishing', fill: 'warning' },
  'about.ios': { icon: 'phone-iphone', fill: 'warning' },
  'about.clipboard': { icon: 'content-paste', fill: 'warning' },
  'about.pin': { icon: 'dialpad', fill: 'dangerFill' },
} satisfies Record<string, IconTileProps>;

interface FactRowProps {
  name: keyof typeof FACT_TILES;
}

/** One thing that the app does or does not do, for first run and About. */
export function FactRow({ name }: FactRowProps) {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<IconTile {...FACT_TILES[name]} />}
      title={t(`${name}Title`)}
      description={t(`${name}Text`)}
    />
  );
}

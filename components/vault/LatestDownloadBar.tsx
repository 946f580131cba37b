import { View } from 'react-native';

import { OUTLINE_WIDTH } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { selectRunningDownloads } from '@/lib/vault/downloads/downloadsSlice';

import { DownloadRow } from './DownloadRow';

/** The newest running download, below the page. The Vault screen lists all of them. */
export function LatestDownloadBar() {
  const colors = useColors();
  const download = useAppSelector((state) => selectRunningDownloads(state).at(-1));
  if (!download) return null;

  return (
    <View style={{ borderTopWidth: OUTLINE_WIDTH.thick, borderColor: colors.outline }}>
      <DownloadRow download={download} />
    </View>
  );
}

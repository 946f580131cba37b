import { useKeepAwake } from 'expo-keep-awake';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsDownloading } from '@/lib/vault/downloads/downloadsSlice';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Turning the screen off counts as leaving, and the timeout would then cancel the download. */
export function DownloadKeepAwake() {
  return useAppSelector(selectIsDownloading) && <KeepAwake />;
}

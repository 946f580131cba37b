import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect, useId } from 'react';
import { Platform } from 'react-native';

import type { PrivacyCoverControlProps } from '@/lib/services';
import { CoverControlView } from '@/modules/screen-privacy';

const RETRY_DELAY_MS = 100;

/** The call rejects until the window is attached to the screen. The block is never lifted. */
function blockScreenCapture(requestKey: string): void {
  preventScreenCaptureAsync(requestKey).catch(() => {
    setTimeout(() => blockScreenCapture(requestKey), RETRY_DELAY_MS);
  });
}

export function PrivacyCoverControl({ foregroundCount }: PrivacyCoverControlProps) {
  // iOS can mount the app again in a new window, and the library ignores a key that it has seen.
  const requestKey = useId();

  useEffect(() => {
    // On Android, the screen-privacy module sets FLAG_SECURE before the first frame.
    if (Platform.OS === 'ios') blockScreenCapture(requestKey);
  }, [requestKey]);

  return <CoverControlView foregroundCount={foregroundCount} />;
}

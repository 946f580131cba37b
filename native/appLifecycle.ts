import { BackHandler, Platform } from 'react-native';

import type { AppLifecycle, ForegroundEvent } from '@/lib/services';
import WebSession from '@/modules/web-session';

const foregroundListeners = new Set<(event: ForegroundEvent) => void>();

// A React root reads the count while it renders and subscribes in an effect. If it missed a return
// between the two, its count would stay behind and the cover would never be lowered.
let undeliveredEvent: ForegroundEvent | null = null;

function deliverForegroundEvent(event: ForegroundEvent) {
  undeliveredEvent = foregroundListeners.size === 0 ? event : null;
  for (const listener of [...foregroundListeners]) listener(event);
}

WebSession.addListener('onForeground', deliverForegroundEvent);

export const appLifecycle: AppLifecycle = {
  getForegroundCount() {
    undeliveredEvent = null;
    return WebSession.getForegroundCount();
  },

  addBackgroundListener(listener) {
    const subscription = WebSession.addListener('onBackground', listener);
    return () => subscription.remove();
  },

  addForegroundListener(listener) {
    foregroundListeners.add(listener);
    if (undeliveredEvent) deliverForegroundEvent(undeliveredEvent);
    return () => void foregroundListeners.delete(listener);
  },

  addBackListener(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },

  moveToBackground() {
    if (Platform.OS === 'android') WebSession.moveToBackground();
  },
};

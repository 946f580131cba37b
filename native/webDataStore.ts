import type { WebDataStore } from '@/lib/services';
import WebSession from '@/modules/web-session';

export const webDataStore: WebDataStore = {
  configureSession: (configuration) => WebSession.configureSession(configuration),
  destroyViews: (sessionId) => WebSession.destroyViews(sessionId),
  clearAll: (sessionId) => WebSession.clearAll(sessionId),
};

import type { SessionConfiguration, WebDataStore } from '@/lib/services';

export class FakeWebDataStore implements WebDataStore {
  configuration: SessionConfiguration | null = null;
  readonly calls: { method: 'destroyViews' | 'clearAll'; sessionId: string }[] = [];

  configureSession(configuration: SessionConfiguration) {
    this.configuration = configuration;
  }

  async destroyViews(sessionId: string) {
    this.calls.push({ method: 'destroyViews', sessionId });
  }

  async clearAll(sessionId: string) {
    this.calls.push({ method: 'clearAll', sessionId });
  }
}

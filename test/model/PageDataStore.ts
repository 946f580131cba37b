import { FakeWebDataStore } from '../fakes/FakeWebDataStore';

/** Stores what pages write. A page rewrites its data until `destroyViews`, even once unmounted. */
export class PageDataStore extends FakeWebDataStore {
  private pages: { sessionId: string; data: string; isRunning: boolean }[] = [];
  private dataOfEarlierProcesses: string[] = [];

  startPage(sessionId: string, data: string) {
    this.pages.push({ sessionId, data, isRunning: true });
  }

  terminatePages() {
    this.dataOfEarlierProcesses = this.getStoredData();
    this.pages = [];
  }

  getStoredData(): string[] {
    return [...this.dataOfEarlierProcesses, ...this.pages.map((page) => page.data)];
  }

  override async destroyViews(sessionId: string) {
    for (const page of this.pages) {
      if (page.sessionId === sessionId) page.isRunning = false;
    }
  }

  override async clearAll(sessionId: string) {
    this.dataOfEarlierProcesses = [];
    this.pages = this.pages.filter((page) => page.sessionId !== sessionId || page.isRunning);
  }
}

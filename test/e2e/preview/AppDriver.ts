import type { Locator, Page } from 'playwright-core';

import englishMessages from '@/data/locales/en.json';
import type { PhoneSettings } from '@/dev/phone/phoneSettings';
import type {} from '@/dev/phone/previewPhone';
import { TEST_LOGIN } from '@/dev/sites/testLogin';
import { writeLockRecord } from '@/lib/lock/lockRecord';
import { createLockRecord } from '@/lib/lock/pinHash';
import { DEFAULT_SETTINGS, type Settings, writeSettings } from '@/lib/settings/settingsRecord';
import { FakeKeyValueStorage } from '@/test/fakes/FakeKeyValueStorage';
import { NodeCryptoProvider } from '@/test/fakes/NodeCryptoProvider';

import type { Preview } from './startPreview';

export const TEST_PIN = '2580';
export const WRONG_PIN = '1111';

/** Operates the preview in `page` as a user does, by the roles and labels of its elements. */
export class AppDriver {
  readonly messages = englishMessages;

  constructor(
    readonly page: Page,
    readonly preview: Preview,
  ) {}

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A row or card, whose label has its value or description after `title`. */
  getRow(title: string): Locator {
    const escapedTitle = title.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
    return this.page.getByRole('button', { name: new RegExp(`^${escapedTitle}(,|$)`) });
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name });
  }

  getAddressField(): Locator {
    return this.page.getByRole('searchbox', { name: this.messages.browser.address });
  }

  getWebView(): Locator {
    return this.page.getByRole('document', { name: 'Web page' });
  }

  /** The page that the selected tab shows, in the engine's Chromium. */
  async getSitePage(): Promise<Page> {
    // The view has an image once the engine has created its page.
    const view = this.getWebView().filter({ has: this.page.locator('img') });
    const viewId = await view.getAttribute('data-view-id');
    const sitePage = this.preview.engine.pagesByViewId.get(viewId ?? '');
    if (!sitePage) throw new Error(`The engine has no page with viewId ${viewId}`);
    return sitePage;
  }

  async launchFirstRun() {
    await this.page.goto(this.preview.url);
  }

  /** Launches to the lock screen, with `TEST_PIN` and `settings` already in storage. */
  async launchLocked(settings: Partial<Settings> = {}) {
    const storage = new FakeKeyValueStorage();
    await writeSettings(storage, { ...DEFAULT_SETTINGS, onboarded: true, ...settings });
    await writeLockRecord(storage, await createLockRecord(new NodeCryptoProvider(), TEST_PIN));
    const seedScript = await this.page.addInitScript(
      (items) => items.forEach((item) => localStorage.setItem(...item)),
      [...storage.items],
    );
    await this.page.goto(this.preview.url);
    await seedScript.dispose();
  }

  async launchUnlocked(settings: Partial<Settings> = {}) {
    await this.launchLocked(settings);
    await this.unlockApp();
  }

  async enterPin(pin = TEST_PIN) {
    for (const digit of pin) await this.getButton(digit).click();
  }

  /** Enters a new PIN and repeats it. */
  async createPin(pin = TEST_PIN) {
    for (const entry of [pin, pin]) {
      await this.enterPin(entry);
      await this.getButton(this.messages.common.continue).click();
    }
  }

  /** Passes the lock screen or the owner verification. */
  async unlockApp(pin = TEST_PIN) {
    await this.enterPin(pin);
    await this.getHeading(this.messages.pin.enter).waitFor({ state: 'hidden' });
  }

  async submitAddress(text: string) {
    await this.getAddressField().click();
    await this.getAddressField().fill(text);
    await this.page.keyboard.press('Enter');
  }

  async openSite(address: string): Promise<Page> {
    await this.submitAddress(address);
    const sitePage = await this.getSitePage();
    await sitePage.waitForURL(({ href }) =>
      href.replace(/\/$/, '').endsWith(address.replace(/\/$/, '')),
    );
    return sitePage;
  }

  /** Opens login.test and signs in with the test login. */
  async signIn(): Promise<Page> {
    const sitePage = await this.openSite('login.test');
    await sitePage.getByLabel('Username').fill(TEST_LOGIN.username);
    await sitePage.getByLabel('Password').fill(TEST_LOGIN.password);
    await sitePage.keyboard.press('Enter');
    await sitePage.getByRole('heading', { name: 'Your account' }).waitFor();
    return sitePage;
  }

  async selectMenuItem(name: string) {
    await this.getButton(this.messages.browser.menu).click();
    await this.getButton(name).click();
  }

  openNewTab() {
    return this.selectMenuItem(this.messages.tabs.new);
  }

  openTabs() {
    return this.selectMenuItem(this.messages.tabs.title);
  }

  openVault() {
    return this.selectMenuItem(this.messages.vault.title);
  }

  openSettings() {
    return this.selectMenuItem(this.messages.settings.title);
  }

  goBack() {
    return this.getButton(this.messages.common.back).click();
  }

  wipeSession() {
    return this.getButton(this.messages.wipe.button).click();
  }

  /** Opens files.test and taps the link or button named `name`. */
  async requestDownload(name: string) {
    const sitePage = await this.openSite('files.test');
    await sitePage.getByText(name, { exact: true }).click();
  }

  async saveDownload(name: string) {
    await this.requestDownload(name);
    await this.getButton(this.messages.download.save).click();
    await this.getButton(this.messages.common.open).waitFor();
  }

  async selectFileAction(fileName: string, action: string) {
    await this.getButton(this.messages.vault.actions.replace('{{name}}', fileName)).click();
    await this.getRow(action).click();
  }

  leaveApp() {
    return this.page.evaluate(() => window.previewPhone.leaveApp());
  }

  returnToApp(elapsedMs = 0) {
    return this.page.evaluate(
      (durationMs) => window.previewPhone.returnToApp(durationMs),
      elapsedMs,
    );
  }

  async leaveAndReturn(elapsedMs: number) {
    await this.leaveApp();
    await this.returnToApp(elapsedMs);
  }

  advanceClock(elapsedMs: number) {
    return this.page.evaluate(
      (durationMs) => window.previewPhone.advanceClock(durationMs),
      elapsedMs,
    );
  }

  /** Terminates the app and launches it again. */
  async removeFromRecents() {
    await this.page.reload();
  }

  pressAndroidBack() {
    return this.page.evaluate(() => window.previewPhone.pressBack());
  }

  /** Changes the phone at once. The app reads the enrolment at launch and on each return. */
  updatePhone(settings: Partial<PhoneSettings>) {
    return this.page.evaluate((changes) => window.previewPhone.updateSettings(changes), settings);
  }
}

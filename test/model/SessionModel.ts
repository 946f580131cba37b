import type { Screen } from './Device';
import { ThrottleModel } from './ThrottleModel';
import { TimeoutModel } from './TimeoutModel';

/** In the name and the content of every vault file. */
export const VAULT_MARKER = 'vault-secret';

const SESSION_MARKER_PATTERN = /session-secret-\d+/g;

/** The permitted states, derived from the actions of the person who holds the device. */
export class SessionModel {
  /** Observed after each command. It selects the commands that can follow. */
  screen: Screen = 'verified';
  /** Real time, which neither a clock change nor a reboot affects. */
  nowMs = 0;
  readonly timeout = new TimeoutModel();
  readonly throttle = new ThrottleModel();

  /** From a wipe that locks until the owner starts to authenticate. */
  isLockRequired = false;
  /** From a wipe that locks until the app is seen unlocked and idle. */
  isLockPermitted = false;
  isPinRequired = false;
  isOwnerPresent = true;

  /** False from a copy until the app has had the chance to store its flag. */
  isCopyFlagStored = true;
  /** In the current process. */
  hasInjectedFailure = false;

  /** The files that the app reported as saved. */
  readonly savedItemIds = new Set<string>();
  /** The files that the owner asked to delete. */
  readonly deletedItemIds = new Set<string>();
  readonly approvedExportNames = new Set<string>();
  /** These two count the current session alone. */
  downloadCount = 0;
  viewerCount = 0;

  private sessionIndex = 0;

  /** In every URL, title, dialog and copy of the current session. */
  getSessionMarker(): string {
    return `session-secret-${this.sessionIndex}`;
  }

  hasEndedSessionMarker(value: unknown): boolean {
    const markers = JSON.stringify(value).match(SESSION_MARKER_PATTERN) ?? [];
    return markers.some((marker) => marker !== this.getSessionMarker());
  }

  /** The files that the vault must hold. */
  getItemIds(): string[] {
    return [...this.savedItemIds].filter((itemId) => !this.deletedItemIds.has(itemId));
  }

  recordAuthentication() {
    this.isLockRequired = false;
    this.isOwnerPresent = true;
  }

  recordWipe() {
    this.sessionIndex += 1;
    this.isOwnerPresent = false;
    this.downloadCount = 0;
    this.viewerCount = 0;
  }

  recordWipeAndLock() {
    this.recordWipe();
    this.isLockRequired = true;
    this.isLockPermitted = true;
  }

  recordColdStart() {
    this.recordWipeAndLock();
    this.throttle.recordTermination();
    this.isPinRequired = true;
    this.hasInjectedFailure = false;
  }

  recordForeground() {
    if (this.timeout.mustExpire(this.nowMs)) this.recordWipeAndLock();
  }
}

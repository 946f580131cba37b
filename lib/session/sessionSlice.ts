import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `launch` also completes a removal from recents, which ends the activity or the process. */
export type WipeTrigger = 'manual' | 'timeout' | 'launch' | 'error';

export interface Session {
  id: string;
  startedAt: number;
  /** The trigger of the wipe that started this session. */
  trigger: WipeTrigger;
  /** On the monotonic clock. Null in the foreground. */
  backgroundedAt: number | null;
  /** The last return from the background for which the timeout has been checked. */
  foregroundCount: number;
  isLocked: boolean;
  isOwnerVerified: boolean;
  isExternalSaveDialogOpen: boolean;
  httpAllowedHosts: string[];
  /** Copies to the clipboard that no wipe has cleared yet. */
  copyCount: number;
  /** Ended sessions whose data may still exist. No page loads until this is empty. */
  unclearedSessionIds: string[];
  hasWipeFailed: boolean;
}

export const initialSession: Session = {
  id: 'launch',
  startedAt: 0,
  trigger: 'launch',
  backgroundedAt: null,
  foregroundCount: 0,
  isLocked: true,
  isOwnerVerified: false,
  isExternalSaveDialogOpen: false,
  httpAllowedHosts: [],
  copyCount: 0,
  unclearedSessionIds: [],
  hasWipeFailed: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: initialSession,
  reducers: {
    /** The first step of a wipe. Every slice that holds session data resets on this action. */
    sessionReset(
      session,
      { payload }: PayloadAction<Pick<Session, 'id' | 'startedAt' | 'trigger'>>,
    ) {
      session.unclearedSessionIds.push(session.id);
      session.id = payload.id;
      session.startedAt = payload.startedAt;
      session.trigger = payload.trigger;
      session.isLocked ||= payload.trigger !== 'manual';
      session.isOwnerVerified = false;
      session.isExternalSaveDialogOpen = false;
      session.httpAllowedHosts = [];
    },
    sessionDataCleared(session, { payload: sessionId }: PayloadAction<string>) {
      session.unclearedSessionIds = session.unclearedSessionIds.filter((id) => id !== sessionId);
      if (session.unclearedSessionIds.length === 0) session.hasWipeFailed = false;
    },
    wipeFailed(session) {
      session.hasWipeFailed = true;
    },
    sessionUnlocked(session, { payload }: PayloadAction<{ isOwnerVerified: boolean }>) {
      session.isLocked = false;
      session.isOwnerVerified = payload.isOwnerVerified;
    },
    appBackgrounded(session, { payload: backgroundedAt }: PayloadAction<number>) {
      session.backgroundedAt = backgroundedAt;
      if (!session.isExternalSaveDialogOpen) session.isOwnerVerified = false;
    },
    appForegrounded(session, { payload: foregroundCount }: PayloadAction<number>) {
      session.backgroundedAt = null;
      session.foregroundCount = foregroundCount;
      session.isExternalSaveDialogOpen = false;
    },
    externalSaveDialogOpened(session) {
      session.isExternalSaveDialogOpen = true;
    },
    externalSaveDialogClosed(session) {
      session.isExternalSaveDialogOpen = false;
    },
    httpHostAllowed(session, { payload: host }: PayloadAction<string>) {
      if (!session.httpAllowedHosts.includes(host)) session.httpAllowedHosts.push(host);
    },
    contentCopied(session) {
      session.copyCount += 1;
    },
    clipboardCleared(session, { payload: clearedCopyCount }: PayloadAction<number>) {
      session.copyCount -= clearedCopyCount;
    },
  },
  selectors: {
    selectCanLoadPages: (session) => !session.isLocked && session.unclearedSessionIds.length === 0,
  },
});

export const {
  sessionReset,
  sessionDataCleared,
  wipeFailed,
  sessionUnlocked,
  appBackgrounded,
  appForegrounded,
  externalSaveDialogOpened,
  externalSaveDialogClosed,
  httpHostAllowed,
  contentCopied,
  clipboardCleared,
} = sessionSlice.actions;

export const { selectCanLoadPages } = sessionSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionReset } from '@/lib/session/sessionSlice';

import type { PageDialog } from './webView';

export interface ViewDialogs {
  /** The unanswered dialogs, oldest first. */
  queue: PageDialog[];
  answeredCount: number;
  isSilenced: boolean;
}

export const NO_DIALOGS: ViewDialogs = { queue: [], answeredCount: 0, isSilenced: false };

type ViewAction<Payload = unknown> = PayloadAction<{ viewKey: string } & Payload>;

/** By view key. An entry lasts until its view unmounts, so that its dialogs can still be answered. */
const initialState: Record<string, ViewDialogs> = {};

export const dialogSlice = createSlice({
  name: 'pageDialogs',
  initialState,
  reducers: {
    dialogQueued(state, { payload }: ViewAction<{ dialog: PageDialog }>) {
      const dialogs = state[payload.viewKey] ?? NO_DIALOGS;
      state[payload.viewKey] = { ...dialogs, queue: [...dialogs.queue, payload.dialog] };
    },
    oldestDialogAnswered(state, { payload }: ViewAction) {
      const dialogs = state[payload.viewKey];
      if (!dialogs) return;
      dialogs.queue.shift();
      dialogs.answeredCount += 1;
    },
    dialogCancelled(state, { payload }: ViewAction<{ dialogId: string }>) {
      const dialogs = state[payload.viewKey];
      if (dialogs) dialogs.queue = dialogs.queue.filter(({ id }) => id !== payload.dialogId);
    },
    dialogsSilenced(state, { payload }: ViewAction) {
      const dialogs = state[payload.viewKey];
      if (dialogs) dialogs.isSilenced = true;
    },
    silencingReset(state, { payload }: ViewAction) {
      const dialogs = state[payload.viewKey];
      if (dialogs) state[payload.viewKey] = { ...NO_DIALOGS, queue: dialogs.queue };
    },
    viewUnmounted(state, { payload }: ViewAction) {
      delete state[payload.viewKey];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionReset, () => initialState);
  },
});

export const dialogActions = dialogSlice.actions;

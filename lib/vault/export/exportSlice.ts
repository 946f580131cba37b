import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionReset } from '@/lib/session/sessionSlice';
import type { RootState } from '@/lib/store';

type ExportState =
  | { status: 'idle' }
  | { status: 'choosingDestination' }
  /** The app locked while the save dialog was open. See `finishExport` and `cancelExport`. */
  | { status: 'awaitingConfirmation'; itemId: string }
  /** `progress` runs from 0 to 1. */
  | { status: 'running'; itemId: string; progress: number };

const IDLE: ExportState = { status: 'idle' };

export const exportSlice = createSlice({
  name: 'vaultExport',
  initialState: (): ExportState => IDLE,
  reducers: {
    exportChanged: (_state, action: PayloadAction<ExportState>) => action.payload,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionReset, (state) =>
      state.status === 'awaitingConfirmation' ? state : IDLE,
    );
  },
});

export const { exportChanged } = exportSlice.actions;

/** Idle unless the owner is verified, so nobody else sees the progress or the question. */
export function selectExport({ session, vaultExport }: RootState): ExportState {
  return session.isOwnerVerified ? vaultExport : IDLE;
}

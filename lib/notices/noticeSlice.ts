import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BrowserNotice } from '@/lib/browser/browserNotice';
import { sessionReset } from '@/lib/session/sessionSlice';
import type { VaultNotice } from '@/lib/vault/vaultNotice';

/** A short message. It is shown without owner verification, so it names no file. */
export type Notice =
  BrowserNotice | VaultNotice | { type: 'settingNotSaved' | 'pinChanged' | 'biometricsNotEnabled' };

const initialState: { current: Notice | null } = { current: null };

export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    noticeShown: (_state, action: PayloadAction<Notice>) => ({ current: action.payload }),
    noticeDismissed: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionReset, () => initialState);
  },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;

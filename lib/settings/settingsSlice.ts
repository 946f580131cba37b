import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from './settingsRecord';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (_settings, action: PayloadAction<Settings>) => action.payload,
  },
  selectors: {
    selectTimeoutMs: (settings) => settings.sessionTimeoutSec * 1000,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectTimeoutMs } = settingsSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LaunchStatus = 'loading' | 'storageError' | 'pinMissing' | 'firstRun' | 'ready';

const initialState: { status: LaunchStatus } = { status: 'loading' };

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    launchStatusChanged: (_launch, action: PayloadAction<LaunchStatus>) => ({
      status: action.payload,
    }),
  },
});

export const { launchStatusChanged } = launchSlice.actions;

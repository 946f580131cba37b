import { downloadsSlice } from './downloads/downloadsSlice';
import { exportSlice } from './export/exportSlice';
import { timeoutNoticeSlice } from './timeoutNotice';
import { vaultSlice } from './vaultSlice';

export const vaultReducers = {
  downloads: downloadsSlice.reducer,
  timeoutNotice: timeoutNoticeSlice.reducer,
  vault: vaultSlice.reducer,
  vaultExport: exportSlice.reducer,
};

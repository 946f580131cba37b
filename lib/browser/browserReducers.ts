import { browserSlice } from './browserSlice';
import { dialogSlice } from './dialogSlice';

export const browserReducers = {
  browser: browserSlice.reducer,
  pageDialogs: dialogSlice.reducer,
};

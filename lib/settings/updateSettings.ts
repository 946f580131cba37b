import { noticeShown } from '@/lib/notices/noticeSlice';
import type { AppThunk } from '@/lib/store';

import { writeSettings, type Settings } from './settingsRecord';
import { settingsChanged } from './settingsSlice';

/** Applies `changes` after they are stored. Rejects, and changes nothing, if the write fails. */
export function saveSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return (dispatch, getState, { settingsStorage, enqueueSettingsTask }) =>
    enqueueSettingsTask(async () => {
      const settings = { ...getState().settings, ...changes };
      await writeSettings(settingsStorage, settings);
      dispatch(settingsChanged(settings));
    });
}

/** `saveSettings` for a control on a screen: a failed write shows a notice. */
export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await dispatch(saveSettings(changes));
    } catch {
      dispatch(noticeShown({ type: 'settingNotSaved' }));
    }
  };
}

import { noticeShown } from '@/lib/notices/noticeSlice';
import type { AppThunk } from '@/lib/store';

import { browserActions } from './browserSlice';
import { MAX_TAB_COUNT } from './browserState';
import { selectTabCount } from './selectors';

/** Opens and selects a blank tab. At `MAX_TAB_COUNT` it shows a notice and returns false. */
export function openTab(openerId: string | null = null): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectTabCount(getState()) >= MAX_TAB_COUNT) {
      dispatch(noticeShown({ type: 'tabLimitReached' }));
      return false;
    }
    dispatch(browserActions.tabOpened({ openerId }));
    return true;
  };
}

export function switchToTab(tabId: string) {
  return browserActions.tabSelected({ tabId });
}

/** Selects the most recently used of the remaining tabs, or a new blank one if none remains. */
export function closeTab(tabId: string) {
  return browserActions.tabClosed({ tabId });
}

import type { AppThunk } from '@/lib/store';

import type { LiveView } from './browserState';
import { dialogActions } from './dialogSlice';
import { selectPageDialog, selectSelectedView, selectViewDialogs } from './selectors';
import { hasUncommittedNavigation, type Tab } from './tab';
import { sanitizeLine, sanitizeParagraphs } from './untrustedText';
import { parseWebUrl } from './webUrl';
import type { DialogResponse, PageDialog } from './webView';

const MAX_DIALOG_TEXT_LENGTH = 2000;
export const MAX_QUEUED_DIALOG_COUNT = 10;

const DISMISSAL: DialogResponse = { isAccepted: false };

function sanitizeDialog(dialog: PageDialog): PageDialog {
  // iOS reports an IPv6 host without its brackets.
  const url = parseWebUrl(`https://${dialog.host}`) ?? parseWebUrl(`https://[${dialog.host}]`);
  return {
    ...dialog,
    host: url?.host ?? '',
    message: sanitizeParagraphs(dialog.message, MAX_DIALOG_TEXT_LENGTH),
    defaultValue: sanitizeLine(dialog.defaultValue, MAX_DIALOG_TEXT_LENGTH),
  };
}

export function queueDialog(view: LiveView, tab: Tab, dialog: PageDialog): AppThunk {
  return (dispatch, getState, { webViews }) => {
    const { queue, isSilenced } = selectViewDialogs(getState(), view);
    const isFromNextPage = dialog.type === 'httpAuth' && hasUncommittedNavigation(tab);
    if ((isSilenced && !isFromNextPage) || tab.error || queue.length >= MAX_QUEUED_DIALOG_COUNT) {
      webViews.get(view.tabId)?.respondToDialog(dialog.id, DISMISSAL);
    } else {
      dispatch(dialogActions.dialogQueued({ viewKey: view.key, dialog: sanitizeDialog(dialog) }));
    }
  };
}

/** `response` can hold a password, so it goes to the view without passing through an action. */
function sendResponse(view: LiveView, dialogId: string, response: DialogResponse): AppThunk {
  return (dispatch, _getState, { webViews }) => {
    dispatch(dialogActions.oldestDialogAnswered({ viewKey: view.key }));
    webViews.get(view.tabId)?.respondToDialog(dialogId, response);
  };
}

/** Answers the dialog that is shown. A second call with the same `dialogId` does nothing. */
export function answerDialog(dialogId: string, response: DialogResponse): AppThunk {
  return (dispatch, getState) => {
    const view = selectSelectedView(getState());
    if (!view || selectPageDialog(getState())?.id !== dialogId) return;
    dispatch(sendResponse(view, dialogId, response));
  };
}

/** Cancels every unanswered dialog of `view`, whose page cannot navigate while one is open. */
export function dismissDialogs(view: LiveView | undefined): AppThunk {
  return (dispatch, getState) => {
    if (!view) return;
    for (const dialog of selectViewDialogs(getState(), view).queue) {
      dispatch(sendResponse(view, dialog.id, DISMISSAL));
    }
  };
}

/** Cancels the selected tab's dialogs until the user reloads it or it shows another host. */
export function silenceDialogs(): AppThunk {
  return (dispatch, getState) => {
    const view = selectSelectedView(getState());
    if (!view) return;
    dispatch(dialogActions.dialogsSilenced({ viewKey: view.key }));
    dispatch(dismissDialogs(view));
  };
}

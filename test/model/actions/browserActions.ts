import { continueOverHttp, submitAddress } from '@/lib/browser/navigationCommands';
import { openTab } from '@/lib/browser/tabCommands';

import { UNLOCKED_SCREENS, type Device } from '../Device';
import type { Action } from '../SessionCommand';
import { selectElement } from '../selectElement';

function loadMountedViews({ process, services }: Device) {
  for (const view of process.mountedViews.values()) {
    if (process.loadedViews.includes(view)) continue;
    process.loadedViews.push(view);
    services.webDataStore.startPage(view.props.sessionId, view.getRequestedUrl());
    view.completeLoad({ title: view.getRequestedUrl() });
  }
}

export function openPage(scheme: 'https' | 'http'): Action {
  return {
    name: `openPage over ${scheme}`,
    screens: UNLOCKED_SCREENS,
    performAction(model, device) {
      device.dispatch(openTab());
      device.dispatch(submitAddress(`${scheme}://${model.getSessionMarker()}.test/`));
      device.dispatch(continueOverHttp());
      loadMountedViews(device);
    },
  };
}

/** The view can belong to an ended session, since an event can be in transit during a wipe. */
export function emitPageEvents(viewIndex: number): Action {
  return {
    name: `emitPageEvents from view ${viewIndex}`,
    performAction(_model, { process }) {
      const view = selectElement(process.loadedViews, viewIndex);
      if (!view) return;
      const url = view.getRequestedUrl();
      view.completeLoad({ title: url });
      view.requestDialog({ message: url });
      view.emitEvent({ type: 'windowRequested', url });
    },
  };
}

export const copyText: Action = {
  name: 'copyText',
  screens: UNLOCKED_SCREENS,
  performAction(model, { services }) {
    model.isCopyFlagStored = false;
    services.clipboard.copyInsideApp(model.getSessionMarker());
  },
};

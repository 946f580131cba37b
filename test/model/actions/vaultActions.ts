import { deleteItem } from '@/lib/vault/deleteItems';
import { loadVault } from '@/lib/vault/loadVault';
import { openViewer } from '@/lib/vault/viewer/openViewer';

import type { Screen } from '../Device';
import { selectElement } from '../selectElement';
import type { Action } from '../SessionCommand';

/** The screens offer the vault to the owner alone. Its logic must refuse everyone else too. */
export const VAULT_SCREENS: Screen[] = ['lock', 'unverified', 'verified'];

export const listFiles: Action = {
  name: 'listFiles',
  screens: VAULT_SCREENS,
  performAction(_model, device) {
    void device.dispatch(loadVault());
  },
};

export function openFile(itemIndex: number): Action {
  return {
    name: `openFile ${itemIndex}`,
    screens: VAULT_SCREENS,
    performAction(model, device) {
      const itemId = selectElement(model.getItemIds(), itemIndex);
      if (itemId === undefined) return;
      if (model.isOwnerPresent) model.viewerCount += 1;
      void device.dispatch(openViewer(itemId));
    },
  };
}

export function deleteFile(itemIndex: number): Action {
  return {
    name: `deleteFile ${itemIndex}`,
    screens: VAULT_SCREENS,
    performAction(model, device) {
      const itemId = selectElement(model.getItemIds(), itemIndex);
      if (itemId === undefined) return;
      if (model.isOwnerPresent) model.deletedItemIds.add(itemId);
      void device.dispatch(deleteItem(itemId));
    },
  };
}

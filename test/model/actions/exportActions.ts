import { cancelExport, exportItem, finishExport } from '@/lib/vault/export/exportItem';
import { selectVaultItem } from '@/lib/vault/vaultSlice';
import { flushPromises } from '@/test/launchApp';

import { selectElement } from '../selectElement';
import type { Action } from '../SessionCommand';
import { returnToApp } from './lifecycleActions';
import { VAULT_SCREENS } from './vaultActions';

export function startExport(itemIndex: number): Action {
  return {
    name: `startExport ${itemIndex}`,
    screens: VAULT_SCREENS,
    async performAction(model, device) {
      const itemId = selectElement(model.getItemIds(), itemIndex);
      if (itemId === undefined) return;
      // The owner has an export button for a listed file alone.
      if (model.screen === 'verified' && !selectVaultItem(device.getState(), itemId)) return;
      void device.dispatch(exportItem(itemId));
      await flushPromises();

      const { saveDialog, isSaveDialogExternal } = device.services.fileStore;
      if (!saveDialog || !isSaveDialogExternal) return;
      model.timeout.recordBackground(model.nowMs);
      device.process.appLifecycle.moveToBackground();
    },
  };
}

export function answerSaveDialog(answer: 'save' | 'cancel', durationMs: number): Action {
  return {
    name: `answerSaveDialog with ${answer} after ${durationMs} ms`,
    screens: ['saveDialog'],
    async performAction(model, device) {
      const { saveDialog, isSaveDialogExternal } = device.services.fileStore;
      if (!saveDialog) return;
      if (isSaveDialogExternal) await returnToApp(durationMs).performAction(model, device);
      if (answer === 'cancel') return saveDialog.cancelDialog();
      if (model.isOwnerPresent) model.approvedExportNames.add(saveDialog.displayName);
      saveDialog.confirmDialog();
    },
  };
}

/** Answers the question about an export whose save dialog outlasted its session. */
export function answerExportQuestion(answer: 'save' | 'cancel'): Action {
  return {
    name: `answerExportQuestion with ${answer}`,
    screens: VAULT_SCREENS,
    performAction(model, device) {
      if (answer === 'save' && model.isOwnerPresent) {
        const { exportedFiles } = device.services.fileStore;
        for (const name of exportedFiles.keys()) model.approvedExportNames.add(name);
      }
      void device.dispatch(answer === 'save' ? finishExport() : cancelExport());
    },
  };
}

import { Platform } from 'react-native';

import FileExportModule from '@/modules/file-export';

import { dismissSaveDialog, isSaveDialogExternal, openSaveDialog } from './saveDialog';

jest.mock('@/modules/file-export', () => ({
  appendBytes: jest.fn(async () => {}),
  closeWriter: jest.fn(async () => {}),
  deleteFile: jest.fn(async () => {}),
  dismissSaveDialog: jest.fn(async () => {}),
  openSaveDialog: jest.fn(async () => 'destination'),
  openWriter: jest.fn(async () => {}),
}));

const nativeModule = jest.mocked(FileExportModule);

const NATIVE_CALLS = [
  ['openSaveDialog', ['payslip.pdf', 'application/pdf']],
  ['openWriter', ['destination']],
  ['appendBytes', ['destination', Uint8Array.of(1)]],
  ['closeWriter', ['destination']],
  ['deleteFile', ['destination']],
] as const;

async function writeAndDeleteCopy() {
  const destination = await openSaveDialog('payslip.pdf', 'application/pdf');
  const writer = await destination?.openWriter();
  await writer?.appendBytes(Uint8Array.of(1));
  await writer?.close();
  await destination?.deleteFile();
}

beforeEach(() => jest.clearAllMocks());

it.each(NATIVE_CALLS)('calls %s with %j', async (functionName, expectedArguments) => {
  await writeAndDeleteCopy();

  expect(nativeModule[functionName].mock.calls).toEqual([expectedArguments]);
});

it.each(NATIVE_CALLS)('keeps the file name out of an error from %s', async (functionName) => {
  nativeModule[functionName].mockRejectedValueOnce(new Error('"payslip.pdf" could not be saved'));

  await expect(writeAndDeleteCopy()).rejects.toThrow(/^Could not \w+ the export destination$/);
});

it('returns null if the dialog is cancelled', async () => {
  nativeModule.openSaveDialog.mockResolvedValueOnce(null);

  expect(await openSaveDialog('payslip.pdf', 'application/pdf')).toBeNull();
});

it('is external on Android alone', () => {
  expect(isSaveDialogExternal).toBe(Platform.OS === 'android');
});

it('dismisses the dialog on iOS alone', () => {
  dismissSaveDialog();

  expect(nativeModule.dismissSaveDialog).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

import { fireEvent, screen } from '@testing-library/react-native';

import {
  getHeading,
  pressControls,
  renderUnlockedApp,
  runAction,
  typeText,
} from '@/test/renderApp';

async function openVault(fileName: string, content: string | Uint8Array = 'content') {
  const services = await renderUnlockedApp({ files: { [fileName]: content } });
  await pressControls('Menu', 'Vault');
  return services;
}

it('lists the name, size and date of a file', async () => {
  await openVault('notes.txt', 'x'.repeat(2000));
  expect(screen.getByLabelText('notes.txt, 2 kB · Today')).toBeVisible();
});

it('lists the new name after Rename', async () => {
  await openVault('notes.txt');
  await pressControls('More options: notes.txt', 'Rename');
  await typeText('File name', ' packing list ');
  await pressControls('Save');
  expect(screen.getByText('packing list.txt')).toBeVisible();
});

it('keeps a refused name beside its error', async () => {
  await openVault('notes.txt');
  await pressControls('More options: notes.txt', 'Rename');
  await typeText('File name', 'x'.repeat(300));
  await pressControls('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
  expect(screen.getByLabelText('File name')).toHaveDisplayValue('x'.repeat(300));
});

it('shows the empty state after the last file is deleted', async () => {
  await openVault('notes.txt');
  await pressControls('More options: notes.txt', 'Delete', 'Delete');
  expect(screen.getByText('No files. Downloads you keep appear here.')).toBeVisible();
});

describe('the viewer', () => {
  it.each([
    ['photos.zip', 'PK', /cannot show this file/],
    ['latin1.txt', Buffer.from('café', 'latin1'), /encoding other than UTF-8/],
  ])('says why it cannot show %s', async (fileName, content, expectedText) => {
    await openVault(fileName, content);
    await pressControls(fileName);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('says that it has no preview of a PDF that PdfView cannot read', async () => {
    const { PdfView } = await openVault('report.pdf');
    await pressControls('report.pdf');
    await runAction(() => PdfView.mock.lastCall?.[0].onError());
    expect(getHeading('No preview')).toBeVisible();
  });

  it('says that it has no preview of an image that cannot be decoded', async () => {
    await openVault('photo.png');
    await pressControls('photo.png');
    await runAction(() => fireEvent(screen.getByLabelText('photo.png'), 'error'));
    expect(getHeading('No preview')).toBeVisible();
  });

  it('deletes its temporary file when it closes', async () => {
    const { fileStore } = await openVault('report.pdf');
    await pressControls('report.pdf');
    expect(fileStore.temporaryFiles.size).toBe(1);
    await pressControls('Back');
    expect(fileStore.temporaryFiles.size).toBe(0);
  });

  it('offers to delete a damaged file', async () => {
    const { crypto } = await openVault('notes.txt');
    jest.spyOn(crypto, 'decryptChunk').mockResolvedValueOnce(null);
    await pressControls('notes.txt');
    expect(getHeading('File damaged')).toBeVisible();
    await pressControls('Delete', 'Delete');
    expect(screen.getByText(/No files/)).toBeVisible();
  });

  it('opens the file on Retry after a transient keystore error', async () => {
    const { keyStore } = await openVault('notes.txt');
    jest.spyOn(keyStore, 'unwrapKey').mockRejectedValueOnce(new Error('Injected failure'));
    await pressControls('notes.txt', 'Retry');
    expect(screen.getByText('content')).toBeVisible();
  });
});

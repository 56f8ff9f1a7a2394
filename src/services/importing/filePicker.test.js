import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));

async function pickFileWithHandle(handle) {
  File.mockImplementation(() => ({ size: 5, open: () => handle }));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'a.zip', uri: 'file:///a' }],
  });
  return (await filePicker.pickFiles())[0];
}

it('resolves to no files if the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickFiles()).toEqual([]);
});

it('reads a range at its offset', async () => {
  const bytes = Uint8Array.of(1, 2, 3, 4, 5);
  const handle = {
    close: jest.fn(),
    readBytes: (length) => bytes.slice(handle.offset, handle.offset + length),
  };
  const file = await pickFileWithHandle(handle);
  expect(await file.readRange(1, 2)).toEqual(Uint8Array.of(2, 3));
});

it('closes the handle after a failed read', async () => {
  const handle = { close: jest.fn(), readBytes: () => Promise.reject(new Error('EIO')) };
  const file = await pickFileWithHandle(handle);
  await expect(file.readRange(0, 1)).rejects.toThrow('EIO');
  expect(handle.close).toHaveBeenCalled();
});

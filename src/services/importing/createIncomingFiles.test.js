import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { createIncomingFiles } from './createIncomingFiles';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  Object.assign(Entry.prototype, { create: jest.fn(), copy: jest.fn(), move: jest.fn() });
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

beforeEach(() => {
  jest.clearAllMocks();
  Linking.getInitialURL.mockResolvedValue(null);
});

it('delivers the file that launched the app only once', async () => {
  Linking.getInitialURL.mockResolvedValue('content://mail/7');
  const incomingFiles = createIncomingFiles();
  const onUri = jest.fn();
  incomingFiles.subscribe(onUri);
  incomingFiles.subscribe(onUri);
  await Linking.getInitialURL();
  expect(onUri.mock.calls).toEqual([['content://mail/7']]);
});

it('delivers file URLs and ignores links', () => {
  const onUri = jest.fn();
  createIncomingFiles().subscribe(onUri);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  ['strumcue://join/ABC', 'file:///a.cho'].forEach((url) => emitUrl({ url }));
  expect(onUri.mock.calls).toEqual([['file:///a.cho']]);
});

it.each([
  ['content://documents/primary%3ADownload%2FOld%20Road.cho', 'Old Road.cho'],
  ['content://mail/7', 'Shared file'],
])('copies %s to a path of its own and names it "%s"', async (uri, name) => {
  expect(await createIncomingFiles().openFile(uri)).toMatchObject({
    name,
    uri: 'file:///cache/incoming/1',
  });
  expect(File.prototype.move).not.toHaveBeenCalled();
});

it('moves a file out of the iOS Inbox', async () => {
  await createIncomingFiles().openFile('file:///app/Documents/Inbox/a.cho');
  expect(File.prototype.move).toHaveBeenCalledWith({ uri: 'file:///cache/incoming/1' });
});

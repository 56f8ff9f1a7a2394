import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { createIncomingFiles } from './createIncomingFiles';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn(), write: jest.fn() })),
}));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  Object.assign(Entry.prototype, {
    create: jest.fn(),
    copy: jest.fn(),
    move: jest.fn(),
    write: jest.fn(),
  });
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

describe('an Android share', () => {
  const SHARE_URL = 'strumcue://expo-sharing';

  function openShare(payloads) {
    getSharedPayloads.mockReturnValue(payloads);
    return createIncomingFiles().openFile(SHARE_URL);
  }

  it('is delivered like a file', () => {
    const onUri = jest.fn();
    createIncomingFiles().subscribe(onUri);
    Linking.addEventListener.mock.lastCall[1]({ url: SHARE_URL });
    expect(onUri).toHaveBeenCalledWith(SHARE_URL);
  });

  it('copies a file', async () => {
    const file = await openShare([{ shareType: 'file', value: 'content://files/Old%20Road.pdf' }]);
    expect(file.name).toBe('Old Road.pdf');
    expect(File.prototype.copy).toHaveBeenCalledWith({ uri: file.uri });
  });

  it('writes text to a file', async () => {
    await openShare([{ shareType: 'text', value: '[G]Old road' }]);
    expect(File.prototype.write).toHaveBeenCalledWith('[G]Old road');
  });

  it('is read only once', async () => {
    await openShare([{ shareType: 'text', value: '[G]Old road' }]);
    expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['share-link', [{ shareType: 'url', value: 'https://charts.example/old-road' }]],
    ['share-empty', []],
  ])('rejects with %s', async (code, payloads) => {
    await expect(openShare(payloads)).rejects.toMatchObject({ code });
  });
});

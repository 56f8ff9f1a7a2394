import { File, Paths } from 'expo-file-system';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { mediaStore } from './mediaStore';

// expo-file-system's interface on a real temporary directory.
jest.mock('expo-file-system', () => {
  const nodeFs = require('node:fs');
  const nodePath = require('node:path');
  class Entry {
    constructor(...parts) {
      this.uri = nodePath.join(...parts.map((part) => part.uri ?? part));
      this.name = nodePath.basename(this.uri);
    }
    get exists() {
      return nodeFs.existsSync(this.uri);
    }
    delete() {
      nodeFs.rmSync(this.uri, { recursive: true });
    }
  }
  class MockFile extends Entry {
    create() {
      nodeFs.writeFileSync(this.uri, '', { flag: 'wx' });
    }
    async copy(target) {
      nodeFs.copyFileSync(this.uri, target.uri, nodeFs.constants.COPYFILE_EXCL);
    }
    rename(name) {
      const uri = nodePath.join(this.uri, '..', name);
      nodeFs.renameSync(this.uri, uri);
      this.uri = uri;
    }
    open() {
      return { writeBytes: (bytes) => nodeFs.appendFileSync(this.uri, bytes), close() {} };
    }
  }
  class Directory extends Entry {
    create() {
      nodeFs.mkdirSync(this.uri, { recursive: true });
    }
    list() {
      return nodeFs.readdirSync(this.uri).map((name) => new MockFile(this, name));
    }
  }
  return { Directory, File: MockFile, FileMode: {}, Paths: {} };
});

const TARGET = { id: 'track-1', extension: 'm4a' };
let pickedFile;

const readStoredText = async () => fs.readFileSync((await mediaStore.get(TARGET.id)).uri, 'utf8');

beforeEach(() => {
  Paths.document = fs.mkdtempSync(path.join(os.tmpdir(), 'media-store-'));
  pickedFile = { uri: path.join(Paths.document, 'picked') };
  fs.writeFileSync(pickedFile.uri, 'original');
});
afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(Paths.document, { recursive: true });
});

it('returns a path that is relative to the document directory and has the extension', async () => {
  expect(await mediaStore.put(pickedFile, TARGET)).toBe('tracks/track-1/audio.m4a');
});

it('stores the content of a picked file', async () => {
  await mediaStore.put(pickedFile, TARGET);
  expect(await readStoredText()).toBe('original');
});

it('stores chunks in order', async () => {
  await mediaStore.putChunks(TARGET, async (writeChunk) => {
    for (const text of ['first ', 'second']) await writeChunk(Buffer.from(text));
  });
  expect(await readStoredText()).toBe('first second');
});

it('does not return a file that is still being written', async () => {
  let fileDuringWrite;
  await mediaStore.putChunks(TARGET, async () => {
    fileDuringWrite = await mediaStore.get(TARGET.id);
  });
  expect(fileDuringWrite).toBeNull();
});

it('keeps the stored file when the disk fills during a write', async () => {
  await mediaStore.put(pickedFile, TARGET);
  jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('ENOSPC'));
  await expect(mediaStore.put(pickedFile, TARGET)).rejects.toMatchObject({ code: 'write-failed' });
  expect(await readStoredText()).toBe('original');
});

it('lists no id after a delete', async () => {
  await mediaStore.put(pickedFile, TARGET);
  await mediaStore.delete(TARGET.id);
  expect(await mediaStore.listIds()).toEqual([]);
});

it.each([{ id: '../outside' }, { extension: 'mp3/../x' }])(
  'rejects the target %j',
  async (target) => {
    await expect(mediaStore.put(pickedFile, { ...TARGET, ...target })).rejects.toThrow();
    expect(fs.readdirSync(Paths.document)).toEqual(['picked']);
  },
);

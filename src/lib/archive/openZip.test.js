import fc from 'fast-check';
import { createMemoryFile } from '../../../tests/support/createMemoryFile';
import { createZipBytes } from '../../../tests/support/zipFixtures';
import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import { UserFacingError } from '../errors';
import { openZip } from './openZip';

const CHART = '[G]Amazing grace\n'.repeat(50);
const END_RECORD_LENGTH = 22;
const HEADER_FIELD_OFFSETS = { flags: 8, method: 10, compressedSize: 20, size: 24 };

const openBytes = (bytes) => openZip(createMemoryFile('archive.zip', bytes));
const openContents = async (...args) => openBytes(await createZipBytes(...args));
const readText = async (entry) => Buffer.from(await entry.readBytes()).toString();

// Overwrites a field of the first central directory header.
async function createPatchedZip(content, fieldName, value) {
  const bytes = Buffer.from(await createZipBytes({ 'a.cho': content }));
  const offset = bytes.readUInt32LE(bytes.length - 6) + HEADER_FIELD_OFFSETS[fieldName];
  bytes.writeUIntLE(value, offset, /size/i.test(fieldName) ? 4 : 2);
  return bytes;
}

function convertToZip64(zipBytes) {
  const bytes = Buffer.from(zipBytes);
  const endOffset = bytes.length - END_RECORD_LENGTH;
  const end = bytes.subarray(endOffset);
  const records = Buffer.alloc(76);
  records.writeUInt32LE(0x06064b50, 0);
  records.writeUInt32LE(end.readUInt16LE(10), 32);
  records.writeUInt32LE(end.readUInt32LE(12), 40);
  records.writeUInt32LE(end.readUInt32LE(16), 48);
  records.writeUInt32LE(0x07064b50, 56);
  records.writeUInt32LE(endOffset, 64);
  end.fill(0xff, 8, 20);
  return Buffer.concat([bytes.subarray(0, endOffset), records, end]);
}

it.each([
  ['deflated', {}],
  ['stored', { compression: 'STORE' }],
  ['streamed', { streamFiles: true }],
  ['commented', { comment: 'Songs for Friday' }],
])('reads an entry of a %s zip', async (_, options) => {
  const [entry] = await openContents({ 'Folk/Grâce.cho': CHART }, options);
  expect([entry.path, entry.name, await readText(entry)]).toEqual([
    'Folk/Grâce.cho',
    'Grâce.cho',
    CHART,
  ]);
});

it('inflates an entry that spans many input chunks', async () => {
  const content = Array.from({ length: 100000 }, (_, index) => Math.sin(index)).join();
  const [entry] = await openContents({ 'a.txt': content });
  expect((await readText(entry)) === content).toBe(true);
});

it('reads a Zip64 end record', async () => {
  const [entry] = await openBytes(convertToZip64(await createZipBytes({ 'a.cho': CHART })));
  expect(await readText(entry)).toBe(CHART);
});

it('decodes a name in code page 437', async () => {
  const [entry] = await openContents(
    { name: CHART },
    { encodeFileName: () => Uint8Array.of(0x43, 0x61, 0x66, 0x82) },
  );
  expect(entry.name).toBe('Café');
});

it('omits directories and system files', async () => {
  const entries = await openContents({
    'a/': '',
    '__MACOSX/._a.cho': 'x',
    'a/.DS_Store': 'x',
    'a/b.cho': CHART,
  });
  expect(entries.map(({ path }) => path)).toEqual(['a/b.cho']);
});

it.each(['../a.cho', 'b/../../a.cho', '/etc/a.cho', 'C:\\a.cho', '..\\a.cho'])(
  'refuses to read the path %s',
  async (path) => {
    const [entry] = await openContents({ [path]: CHART });
    await expect(entry.readBytes()).rejects.toMatchObject({ code: 'unsafe-path' });
  },
);

it('rejects a zip that is truncated at any length', async () => {
  const bytes = await createZipBytes({ 'a.cho': CHART });
  for (let length = 0; length < bytes.length; length += 1)
    await expect(openBytes(bytes.slice(0, length))).rejects.toMatchObject({ code: 'damaged-zip' });
});

it('yields the original data or a UserFacingError when any byte is changed', async () => {
  const original = await createZipBytes({ 'a.cho': CHART });
  await fc.assert(
    fc.asyncProperty(fc.nat(original.length - 1), fc.nat(255), async (index, value) => {
      const bytes = original.slice();
      bytes[index] = value;
      const [result] = await Promise.allSettled([
        openBytes(bytes).then((entries) => Promise.all(entries.map(readText))),
      ]);
      return (
        result.reason instanceof UserFacingError || result.value.every((text) => text === CHART)
      );
    }),
  );
});

it('rejects more than 20,000 entries', async () => {
  const bytes = Buffer.from(await createZipBytes({ 'a.cho': CHART }));
  bytes.writeUInt16LE(20001, bytes.length - 12);
  await expect(openBytes(bytes)).rejects.toThrow(
    'This zip holds 20,001 files. A zip can hold up to 20,000.',
  );
});

it('rejects entries whose data overlaps', async () => {
  await expect(
    openBytes(await createPatchedZip(CHART, 'compressedSize', 5000)),
  ).rejects.toMatchObject({ code: 'damaged-zip' });
});

it.each([
  ['size', 21 * BYTES_PER_MEGABYTE, 'file-too-large'],
  ['flags', 1, 'encrypted-zip'],
  ['method', 14, 'unsupported-compression'],
])('refuses an entry whose %s is %d', async (fieldName, value, code) => {
  const [entry] = await openBytes(await createPatchedZip(CHART, fieldName, value));
  await expect(entry.readBytes()).rejects.toMatchObject({ code });
});

it('yields nothing past the size that the header states', async () => {
  const [entry] = await openBytes(
    await createPatchedZip(new Uint8Array(BYTES_PER_MEGABYTE), 'size', 100),
  );
  const onChunk = jest.fn();
  await expect(entry.readChunks(Infinity, onChunk)).rejects.toMatchObject({
    code: 'zip-expands-too-far',
  });
  expect(onChunk).not.toHaveBeenCalled();
});

it('refuses to buffer more than 200 MB of one zip', async () => {
  const [entry] = await openBytes(await createPatchedZip(CHART, 'size', 20 * BYTES_PER_MEGABYTE));
  await Promise.allSettled(Array.from({ length: 10 }, () => entry.readBytes()));
  await expect(entry.readBytes()).rejects.toThrow('It can hold up to 200 MB of chord sheets.');
});

it('reads 100 short entries with one readRange call', async () => {
  const contents = Object.fromEntries(
    Array.from({ length: 100 }, (_, index) => [`${index}.cho`, CHART]),
  );
  const file = createMemoryFile('archive.zip', await createZipBytes(contents));
  const entries = await openZip(file);
  const readSpy = jest.spyOn(file, 'readRange');
  for (const entry of entries) await entry.readBytes();
  expect(readSpy).toHaveBeenCalledTimes(1);
});

import { FULL_LIBRARY, TRACK } from '../../../tests/support/archiveFixtures';
import { exportZip, loadFullLibrary } from '../../../tests/support/archiveHelpers';
import { createMemoryFile } from '../../../tests/support/createMemoryFile';
import { createZipBytes, readZipContents } from '../../../tests/support/zipFixtures';
import { readArchive } from './readArchive';

let contents;
let manifest;

async function readContents(contentsByPath) {
  const entries = Object.entries(contentsByPath).filter(([, content]) => content !== null);
  return readArchive(
    createMemoryFile('a.zip', await createZipBytes(Object.fromEntries(entries))),
    () => jest.fn(),
  );
}

beforeAll(async () => {
  contents = await readZipContents(
    await (await exportZip(await loadFullLibrary(), { includesAudio: false })).readBytes(),
  );
  manifest = JSON.parse(Buffer.from(contents['manifest.json']));
});

it('reads an export that was zipped again inside a directory', async () => {
  const nestedContents = Object.fromEntries(
    Object.entries(contents).map(([path, bytes]) => [`Backup/${path}`, bytes]),
  );
  expect((await readContents(nestedContents)).songs).toEqual(FULL_LIBRARY.songs);
});

it('reads a song file that was edited on a computer', async () => {
  const { songs } = await readContents({
    ...contents,
    'songs/Home.cho': '{title: Home again}\r\n{key: D}\r\n[D]Edited',
  });
  expect(songs[1]).toMatchObject({ id: 'home-1', title: 'Home again', chordPro: '[D]Edited' });
});

it('reads a song file that was saved as Windows-1252', async () => {
  const text = Buffer.from(contents['songs/Home.cho']).toString().replace('Hello', 'Schöne Grüße');
  const { songs } = await readContents({
    ...contents,
    'songs/Home.cho': Buffer.from(text, 'latin1'),
  });
  expect(songs[1].chordPro).toContain('Schöne Grüße');
});

it.each([
  ['no manifest', { 'manifest.json': null }, 'was not exported by Strumcue'],
  [
    'two songs in one file',
    { 'songs/Home.cho': '[C]One\n{new_song}\n[D]Two' },
    'more than one song',
  ],
  [
    "another app's manifest",
    { 'manifest.json': '{"name":"other"}' },
    'was not exported by Strumcue',
  ],
  [
    'a manifest that is not JSON',
    { 'manifest.json': '{"format":' },
    '“manifest.json” in this export is missing or damaged',
  ],
  [
    'invalid setlists',
    { 'setlists.json': '[{"id":1}]' },
    '“setlists.json” in this export is missing or damaged',
  ],
  [
    'a missing song file',
    { 'songs/Home.cho': null },
    '“songs/Home.cho” in this export is missing or damaged',
  ],
  [
    'a song past the text limit',
    { 'songs/Home.cho': 'la '.repeat(70000) },
    '“songs/Home.cho” could not be read. This song is too long',
  ],
  ['an unsafe path', { '../evil.cho': 'x' }, '“../evil.cho” has an unsafe path'],
])('rejects an export with %s', async (_, changes, expectedMessage) => {
  await expect(readContents({ ...contents, ...changes })).rejects.toThrow(expectedMessage);
});

it.each([
  ['a newer formatVersion', () => ({ formatVersion: 2, songs: 'another shape' }), 'newer-export'],
  ['an unknown section', () => ({ records: { recordings: [] } }), 'newer-export'],
  [
    'a track id that is a path',
    () => ({ records: { tracks: [{ ...TRACK, id: '../a' }] } }),
    'damaged-export',
  ],
  [
    'a record too large to read back',
    () => ({ records: { tracks: [{ ...TRACK, fileName: 'a'.repeat(3e6) }] } }),
    'damaged-export',
  ],
  [
    'a repeated song id',
    () => ({ songs: [manifest.songs[0], manifest.songs[0]] }),
    'damaged-export',
  ],
  [
    'audio that is not in the zip',
    () => ({ audio: [{ id: TRACK.id, path: 'audio/a.mp3' }] }),
    'damaged-export',
  ],
])('rejects a manifest with %s', async (_, getChanges, code) => {
  const manifestText = JSON.stringify({ ...manifest, ...getChanges() });
  await expect(readContents({ ...contents, 'manifest.json': manifestText })).rejects.toMatchObject({
    code,
  });
});

import { FULL_LIBRARY, TRACK } from '../../../tests/support/archiveFixtures';
import {
  AUDIO_BYTES,
  createCancellingJob,
  exportZip,
  loadFullLibrary,
} from '../../../tests/support/archiveHelpers';
import { loadStores, loadTestStores } from '../../../tests/support/loadTestStores';
import { readZipContents } from '../../../tests/support/zipFixtures';
import { RECORD_SECTIONS } from '../../lib/archive/recordSections';
import { importCharts } from '../../lib/chart/importCharts';
import { chartFieldsSchema } from '../../lib/library/songSchema';

const readExport = async (app, options) =>
  readZipContents(await (await exportZip(app, options)).readBytes());
const decodeText = (bytes) => Buffer.from(bytes).toString();
const decodeJson = (bytes) => JSON.parse(decodeText(bytes));
const countFiles = ({ services }) => services.exportFiles.chunksByUri.size;

it('writes one safely named file for each song, the audio and two JSON files', async () => {
  expect(Object.keys(await readExport(await loadFullLibrary()))).toEqual([
    'manifest.json',
    'setlists.json',
    'songs/Amazing Grâce 🎸.cho',
    'songs/Home.cho',
    'songs/Home (2).cho',
    'songs/a.cho',
    'songs/Shenandoah.cho',
    'audio/Grace (live).mp3',
  ]);
});

it('writes the audio unchanged', async () => {
  const contents = await readExport(await loadFullLibrary());
  expect(Buffer.compare(contents['audio/Grace (live).mp3'], AUDIO_BYTES)).toBe(0);
});

it('writes a .cho file that reopens on its own as the same song', async () => {
  const contents = await readExport(await loadFullLibrary());
  expect(importCharts(decodeText(contents['songs/Amazing Grâce 🎸.cho']))).toEqual([
    chartFieldsSchema.parse(FULL_LIBRARY.songs[0]),
  ]);
});

it('names the file of each setlist entry', async () => {
  const [setlist] = decodeJson((await readExport(await loadFullLibrary()))['setlists.json']);
  expect(setlist.entries.map(({ path }) => path)).toEqual([
    'songs/Home (2).cho',
    'songs/Amazing Grâce 🎸.cho',
  ]);
});

it('has a section for every store that exports records', async () => {
  const { stores } = await loadTestStores();
  const storeNames = Object.keys(stores).filter((name) => stores[name].getState().exportRecords);
  expect(storeNames.sort()).toEqual(
    ['songs', 'setlists', ...RECORD_SECTIONS.map(({ name }) => name)].sort(),
  );
});

it('omits a deleted song with its audio', async () => {
  const app = await loadFullLibrary();
  await app.stores.songs.getState().deleteSong('grace');
  expect(Object.keys(await readExport(app)).join()).not.toMatch(/Gr.ce/);
});

it('omits audio on request', async () => {
  expect(
    Object.keys(await readExport(await loadFullLibrary(), { includesAudio: false })).join(),
  ).not.toContain('audio/');
});

it('writes a track that two songs share once', async () => {
  const app = await loadFullLibrary({ tier: 'pro' });
  await app.stores.songs.getState().duplicateSong('grace');
  expect(
    Object.keys(await readExport(app)).filter((path) => path.startsWith('audio/')),
  ).toHaveLength(1);
});

it('exports an empty library', async () => {
  expect(Object.keys(await readExport(await loadTestStores()))).toEqual([
    'manifest.json',
    'setlists.json',
  ]);
});

it('counts a track whose file is missing', async () => {
  const { stores } = await loadTestStores(FULL_LIBRARY);
  expect(await stores.exporting.getState().describeExport()).toMatchObject({
    trackCount: 0,
    missingTrackCount: 1,
  });
});

describe('with a setlistId', () => {
  const readManifest = async (options) =>
    decodeJson(
      (await readExport(await loadFullLibrary(), { setlistId: 'Friday', ...options }))[
        'manifest.json'
      ],
    );

  it('holds only the songs of that setlist', async () => {
    expect((await readManifest()).songs.map(({ id }) => id)).toEqual(['grace', 'home-2']);
  });

  it('holds no practice or learning records', async () => {
    expect(Object.values((await readManifest()).records).flat()).toEqual([TRACK]);
  });

  it('unpairs a track whose file is missing', async () => {
    const contents = await readExport(await loadTestStores(FULL_LIBRARY), { setlistId: 'Friday' });
    expect(decodeJson(contents['manifest.json']).songs[0]).toMatchObject({
      backingTrackId: null,
      trackOffsetMs: 0,
    });
  });

  it('unpairs the tracks when audio is omitted', async () => {
    expect(
      (await readManifest({ includesAudio: false })).songs.map((song) => song.backingTrackId),
    ).toEqual([null, null]);
  });
});

describe('leaves no file', () => {
  it('when it is cancelled', async () => {
    const app = await loadFullLibrary();
    await expect(exportZip(app, {}, createCancellingJob(5))).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(countFiles(app)).toBe(0);
  });

  it('when the disk fills during the write', async () => {
    const app = await loadFullLibrary();
    app.services.exportFiles.writableBytes = 50000;
    await expect(exportZip(app)).rejects.toThrow('out of storage space');
    expect(countFiles(app)).toBe(0);
  });

  it('when the disk has too little space at the start', async () => {
    const app = await loadFullLibrary();
    app.services.exportFiles.getAvailableBytes.mockResolvedValue(1000);
    await expect(exportZip(app)).rejects.toThrow('This needs 1 MB of free storage space');
    expect(countFiles(app)).toBe(0);
  });

  it('when a track is shorter than its size', async () => {
    const app = await loadFullLibrary();
    app.services.mediaStore.filesById.get(TRACK.id).size += 1;
    await expect(exportZip(app)).rejects.toThrow('“Grace (live).MP3” could not be read');
    expect(countFiles(app)).toBe(0);
  });

  it('after the next launch', async () => {
    const app = await loadFullLibrary();
    await exportZip(app);
    await loadStores(app.services);
    expect(countFiles(app)).toBe(0);
  });
});

import { encode } from 'iconv-lite';
import { createMemoryFile } from '../../../tests/support/createMemoryFile';
import { createZipBytes } from '../../../tests/support/zipFixtures';
import { MAX_CHART_FILE_BYTES } from '../../constants/limits';
import { readImportBatch } from './readImportBatch';

const CHART = 'Chanson d’amour\n\nG       C\nFrère Jacques, dormez-vous déjà\n';
const TOO_LONG_SONG = '[G]la la la\n'.repeat(20000);

const readFiles = (...files) => readImportBatch({ files }, {});
const createZipFile = async (contents) =>
  createMemoryFile('songs.zip', await createZipBytes(contents));
const getTitles = ({ items }) => items.map(({ draft }) => draft.title);
const getRefusals = ({ refusals }) => refusals.map(({ name, error }) => [name, error.code]);

it.each([
  ['UTF-8 with a byte order mark', 'a.txt', `\ufeff${CHART}`],
  ['UTF-16 LE', 'a.txt', encode(CHART, 'utf-16le', { addBOM: true })],
  ['UTF-16 BE', 'a.txt', encode(CHART, 'utf-16be', { addBOM: true })],
  ['UTF-32 LE', 'a.txt', encode(CHART, 'utf-32le', { addBOM: true })],
  ['UTF-32 BE', 'a.txt', encode(CHART, 'utf-32be', { addBOM: true })],
  ['UTF-32 without a byte order mark', 'a.txt', encode(CHART, 'utf-32le')],
  ['Windows-1252', 'a.txt', encode(CHART, 'cp1252')],
  ['CR line endings', 'a.txt', CHART.replaceAll('\n', '\r')],
  ['tabs', 'a.txt', CHART.replace('G       C', 'G\tC')],
  ['non-breaking spaces', 'a.txt', CHART.replaceAll(' ', '\u00a0')],
  ['a wrong extension', 'a.PDF', CHART],
])('reads the same song from %s', async (_, name, content) => {
  const { items } = await readFiles(createMemoryFile(name, content));
  expect(items).toMatchObject([
    { draft: { title: 'Chanson d’amour', chordPro: '[G]Frère Ja[C]cques, dormez-vous déjà' } },
  ]);
});

it.each([
  ['cp1251', 'во поле береза стояла'],
  ['cp1251', 'Ніч яка місячна, зоряна, ясная'],
  ['cp1250', 'Skákal pes přes oves, přes zelenou louku'],
  ['cp1252', 'Perché la città è più bella così'],
  ['cp1252', 'Je pense à toi, là où le vent nous mène'],
])('reads the %s title "%s"', async (encoding, title) => {
  const file = createMemoryFile('a.cho', encode(`{t: ${title}}`, encoding));
  expect(getTitles(await readFiles(file))).toEqual([title]);
});

it.each([
  ['windows-1252', 'accents in Windows-1252', encode(CHART, 'cp1252')],
  [null, 'accents in UTF-8', CHART],
  [
    null,
    'only punctuation in Windows-1252',
    encode('[G]It’s a long way home, and I’m late', 'cp1252'),
  ],
])('reports codePage %s for %s', async (codePage, _, content) => {
  expect((await readFiles(createMemoryFile('a.txt', content))).items).toMatchObject([{ codePage }]);
});

it('titles a song without a header after its file', async () => {
  expect(getTitles(await readFiles(createMemoryFile('old_road.CHO', '[G]la')))).toEqual([
    'old road',
  ]);
});

it('continues after a file that cannot be read', async () => {
  const brokenFile = {
    ...createMemoryFile('gone.cho', '[G]la'),
    readBytes: () => Promise.reject(new Error('ENOENT')),
  };
  const batch = await readFiles(brokenFile, createMemoryFile('good.cho', '[G]la'));
  expect([getTitles(batch), getRefusals(batch)]).toEqual([
    ['good'],
    [['gone.cho', 'unreadable-file']],
  ]);
});

it('refuses one song of a songbook by its number and keeps the rest', async () => {
  const batch = await readFiles(
    createMemoryFile('book.cho', `{t: A}\n{ns}\n${TOO_LONG_SONG}{ns}\n{t: C}`),
  );
  expect([getTitles(batch), getRefusals(batch)]).toEqual([
    ['A', 'C'],
    [['book.cho, song 2', 'song-too-large']],
  ]);
});

it('refuses a file over the size limit without reading it', async () => {
  const file = {
    ...createMemoryFile('huge.cho', 'la'),
    size: MAX_CHART_FILE_BYTES + 1,
    readBytes: jest.fn(),
  };
  expect(getRefusals(await readFiles(file))).toEqual([['huge.cho', 'file-too-large']]);
  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each([
  ['image-file', { a: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0) }],
  ['audio-file', { a: 'ID3\x03' }],
  ['document-file', { a: '{\\rtf1 la}' }],
  ['zip-file', { a: 'PK\x03\x04' }],
  ['unsafe-path', { '../a': '[G]la' }],
  ['document-file', { '[Content_Types].xml': '<Types/>' }],
  ['empty-zip', {}],
])('reports %s for a zip of %j', async (expectedCode, contents) => {
  expect((await readFiles(await createZipFile(contents))).refusals).toMatchObject([
    { error: { code: expectedCode } },
  ]);
});

it('returns an export that is picked alone without reading it', async () => {
  const file = await createZipFile({ 'manifest.json': '{}', 'setlists.json': '[]' });
  expect((await readFiles(file)).delegatedFile).toEqual({ kind: 'export', file });
});

it('refuses an audio file among other files', async () => {
  const batch = await readFiles(
    createMemoryFile('a.mp3', 'ID3\x03'),
    createMemoryFile('b.cho', '[G]la'),
  );
  expect(getRefusals(batch)).toEqual([['a.mp3', 'audio-file']]);
});

it('refuses the file that would exceed 5,000 songs', async () => {
  const books = ['a', 'b', 'c'].map((name) => createMemoryFile(name, 'la\n{ns}\n'.repeat(2000)));
  expect(getRefusals(await readFiles(...books))).toEqual([['c', 'import-too-large']]);
});

it('reads no further file once aborted', async () => {
  const controller = new AbortController();
  const pdfReader = { readPages: async () => controller.abort() };
  const laterFile = { ...createMemoryFile('b.cho', '[G]la'), readBytes: jest.fn() };
  const files = [createMemoryFile('a.pdf', '%PDF-1.7'), laterFile];
  expect(await readImportBatch({ files }, { pdfReader, signal: controller.signal })).toBeNull();
  expect(laterFile.readBytes).not.toHaveBeenCalled();
});

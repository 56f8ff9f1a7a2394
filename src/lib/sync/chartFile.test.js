import fc from 'fast-check';
import { BLANK_DRAFT } from '../library/songs';
import { formatChartFile, parseChartFile } from './chartFile';
import { getDocumentKey } from './documents';
import { createPart } from './parts';

const FILE = { id: 'file', key: getDocumentKey('song', 'song-1'), modifiedAt: 900 };

const createContent = (chordPro) =>
  createPart(undefined, {
    value: { ...BLANK_DRAFT, title: 'Harbour', chordPro },
    author: 'a',
    editedAt: 100,
  });
const TEXT = formatChartFile('song-1', createContent('[C]First'));

it('round-trips any chart text as unedited', () => {
  const lineArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', '\r', '# strumcue-sync {}'),
  );
  fc.assert(
    fc.property(fc.array(lineArbitrary), (lines) => {
      const content = createContent(lines.join('\n'));
      expect(parseChartFile(formatChartFile('song-1', content), FILE, null)).toEqual({
        kind: 'song',
        recordId: 'song-1',
        parts: { content },
        isEdited: false,
      });
    }),
  );
});

it('does not take Windows line endings and a byte order mark for an edit', () => {
  expect(parseChartFile(`\ufeff${TEXT.replaceAll('\n', '\r\n')}`, FILE, null).isEdited).toBe(false);
});

it('reads a changed directive', () => {
  const { parts } = parseChartFile(TEXT.replace('{title: Harbour}', '{title: Quay}'), FILE, null);
  expect(parts.content.value).toMatchObject({ title: 'Quay', chordPro: '[C]First' });
});

it('reads lines that were added below the stamp', () => {
  const { parts } = parseChartFile(`${TEXT}[G]Second\n`, FILE, null);
  expect(parts.content.value.chordPro).toBe('[C]First\n[G]Second');
});

it('rejects a file whose stamp belongs to another song', () => {
  expect(parseChartFile(formatChartFile('song-2', createContent('')), FILE, null)).toEqual({
    problem: 'foreign-file',
  });
});

import { getMidiNote, getPitchClass, wrapOctave } from '../../../tests/support/courseOracle/theory';
import {
  getChordReference,
  getScaleReference,
  REFERENCE_CHORD_TYPES,
  REFERENCE_ROOTS,
  REFERENCE_SCALE_TYPES,
} from './reference';

const listNames = ({ notes }) => notes.map(({ name }) => name).join(' ');

it('spells C minor with E♭ as its ♭3', () => {
  expect(getChordReference('C', 'minor').notes[1]).toEqual({ name: 'E♭', degree: '♭3' });
});

it('respells a root whose scale would need double flats', () => {
  expect(listNames(getScaleReference('Db', 'minor'))).toBe('C♯ D♯ E F♯ G♯ A B');
});

it('keeps a root whose spelling is the usual one', () => {
  expect(listNames(getScaleReference('Db', 'major'))).toBe('D♭ E♭ F G♭ A♭ B♭ C');
});

it('marks every root up to fret 12', () => {
  const roots = getChordReference('E', 'major').markers.filter(({ isRoot }) => isRoot);
  expect(roots.map(({ string, fret }) => `${string}:${fret}`).join(' ')).toBe(
    '1:0 1:12 2:5 3:9 4:2 5:7 6:0 6:12',
  );
});

it('labels every marker of every reference with the note at its position', () => {
  const references = REFERENCE_ROOTS.flatMap(({ value: root }) => [
    ...REFERENCE_CHORD_TYPES.map(({ value }) => getChordReference(root, value)),
    ...REFERENCE_SCALE_TYPES.map(({ value }) => getScaleReference(root, value)),
  ]);
  const markers = references.flatMap((reference) => reference.markers);
  expect(
    markers.filter((marker) => getPitchClass(marker.label) !== wrapOctave(getMidiNote(marker))),
  ).toEqual([]);
});

import { Midi } from 'tonal';
import { createTestChart } from '../../../tests/support/playerFixtures';
import { listBarStrums } from './strumPattern';

// Returns the distinct note names of each strum of a bar.
function listStrumNames(fields, barIndex = 0) {
  const getName = (note) => Midi.midiToNoteName(note, { pitchClass: true, sharps: true });
  return listBarStrums({ chart: createTestChart(fields), capo: fields.capo ?? 0 }, barIndex).map(
    ({ midiNotes }) => [...new Set(midiNotes.map(getName))].sort().join(' '),
  );
}

it.each([
  [{}, 'B D G'],
  [{ capo: 2 }, 'B D G'],
  [{ transpose: 2 }, 'A C# E'],
  [{ writtenCapo: 2, capo: 2 }, 'A C# E'],
])('sounds a written G with %j as %s', (fields, expectedNames) => {
  expect(listStrumNames(fields)[0]).toBe(expectedNames);
});

it('strums once for each beat', () => {
  expect(listStrumNames({ timeSig: '3/4' })).toHaveLength(3);
});

it('divides a bar between its chords', () => {
  expect(listStrumNames({ chordPro: '| [G] [C] |' })).toEqual(['B D G', 'B D G', 'C E G', 'C E G']);
});

it('is silent in a bar of N.C.', () => {
  expect(listStrumNames({ chordPro: '| [G] | [N.C.] |' }, 1)).toEqual([]);
});

it('takes the chords of a verse without any from the first verse', () => {
  const chordPro = 'Verse 1:\n[G]One two [C]three four\n\nVerse 2:\nFive six seven eight';
  expect(listStrumNames({ chordPro }, 3)[0]).toBe('C E G');
});

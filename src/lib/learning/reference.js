import { MAJOR_KEYS } from '../../constants/music';
import { getPitchClass, wrapSemitones } from '../music/notes';
import { createArpeggioAudio, createScaleAudio } from './audio';
import { getMidiNote, listPositions } from './fretboard';
import { capitalizeText, joinWords } from './text';
import { CHORD_TYPES } from './theory/chords';
import { formatDegree, getIntervalName } from './theory/intervals';
import { formatScaleName, SCALE_TYPES } from './theory/scales';
import { COMMON_NOTES, formatNote, spellNotes } from './theory/spelling';

const listTypeOptions = (types) =>
  Object.entries(types).map(([value, { name }]) => ({ value, label: capitalizeText(name) }));

export const REFERENCE_ROOTS = MAJOR_KEYS.map((value) => ({ value, label: formatNote(value) }));
export const REFERENCE_CHORD_TYPES = listTypeOptions(CHORD_TYPES);
export const REFERENCE_SCALE_TYPES = listTypeOptions(SCALE_TYPES);

/** Returns the enharmonic of `root` if it saves two or more accidentals: C♯ minor, not D♭ minor. */
function chooseRootSpelling(root, intervals) {
  const countAccidentals = (name) => spellNotes(name, intervals).join('').length;
  const enharmonic = COMMON_NOTES.find(
    (name) => name !== root && getPitchClass(name) === getPitchClass(root),
  );
  return enharmonic && countAccidentals(enharmonic) + 1 < countAccidentals(root)
    ? enharmonic
    : root;
}

function describeNotes(root, intervals) {
  const spelledNotes = spellNotes(root, intervals);
  const pitchClasses = spelledNotes.map(getPitchClass);
  const notes = spelledNotes.map((note, index) => ({
    name: formatNote(note),
    degree: formatDegree(intervals[index]),
  }));
  const markers = listPositions().flatMap((position) => {
    const index = pitchClasses.indexOf(wrapSemitones(getMidiNote(position)));
    return index === -1
      ? []
      : [
          {
            ...position,
            label: notes[index].name,
            degree: notes[index].degree,
            isRoot: index === 0,
          },
        ];
  });
  return { notes, markers };
}

/** `root` and `type` are values of REFERENCE_ROOTS and REFERENCE_CHORD_TYPES. */
export function getChordReference(root, type) {
  const { name, suffix, intervals } = CHORD_TYPES[type];
  const spelledRoot = chooseRootSpelling(root, intervals);
  return {
    title: `${formatNote(spelledRoot)} ${name}`,
    description: `${capitalizeText(joinWords(intervals.map(getIntervalName)))}.`,
    symbol: spelledRoot + suffix,
    ...describeNotes(spelledRoot, intervals),
    audio: createArpeggioAudio({ root, intervals }),
  };
}

/** `root` and `type` are values of REFERENCE_ROOTS and REFERENCE_SCALE_TYPES. */
export function getScaleReference(root, type) {
  const { description, intervals } = SCALE_TYPES[type];
  const spelledRoot = chooseRootSpelling(root, intervals);
  return {
    title: formatScaleName(spelledRoot, type),
    description,
    symbol: null,
    ...describeNotes(spelledRoot, intervals),
    audio: createScaleAudio(root, intervals),
  };
}

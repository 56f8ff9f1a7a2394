import { wrapSemitones } from '../music/notes';
import { describePosition, getMidiNote } from './fretboard';
import { findRhythmMistake } from './rhythmGrading';
import { formatQuantity, joinSentences, joinWords } from './text';
import { formatPitch } from './theory/spelling';

// Each finder returns `{ title, detail }` for a wrong answer and null for a right one. The id of an
// option is also its label.

function findChoiceMistake({ options, correctId }, { optionId }) {
  if (optionId === correctId) return null;
  const { label, feedback } = options.find(({ id }) => id === optionId);
  return { title: 'Not quite', detail: joinSentences(`You chose **${label}**.`, feedback) };
}

function describeIds(ids, singularEnding, pluralEnding) {
  return ids.length === 0
    ? ''
    : `**${joinWords(ids)}** ${ids.length === 1 ? singularEnding : pluralEnding}.`;
}

function findMultiSelectMistake({ correctIds }, { optionIds }) {
  const extraIds = optionIds.filter((id) => !correctIds.includes(id));
  const missingIds = correctIds.filter((id) => !optionIds.includes(id));
  if (extraIds.length === 0 && missingIds.length === 0) return null;
  return {
    title: extraIds.length === 0 ? 'Something is missing' : 'Not quite',
    detail: joinSentences(
      describeIds(extraIds, 'does not belong', 'do not belong'),
      describeIds(missingIds, 'is missing', 'are missing'),
    ),
  };
}

function findSequenceMistake({ correctIds }, { optionIds }) {
  if (optionIds.length !== correctIds.length) {
    return {
      title: 'Not quite',
      detail: `You chose ${optionIds.length}, and the answer has ${correctIds.length}.`,
    };
  }
  const index = correctIds.findIndex((id, idIndex) => id !== optionIds[idIndex]);
  if (index === -1) return null;
  const location = index === 0 ? 'You started with' : `After ${optionIds[index - 1]} you put`;
  return {
    title: 'Not quite',
    detail: `${location} **${optionIds[index]}**, where **${correctIds[index]}** belongs.`,
  };
}

function describeDistance(semitoneCount) {
  if (semitoneCount === 0) return 'the same pitch as the marked note';
  return `**${formatQuantity(Math.abs(semitoneCount), 'half step')} ${semitoneCount > 0 ? 'above' : 'below'}** the marked note`;
}

function findFretboardMistake(
  { correctPositions, acceptedMidiNotes, startMidiNote },
  { position, midiNote: playedMidiNote },
) {
  const isCorrect = position
    ? correctPositions.some(
        ({ string, fret }) => string === position.string && fret === position.fret,
      )
    : acceptedMidiNotes.includes(playedMidiNote);
  if (isCorrect) return null;

  const midiNote = position ? getMidiNote(position) : playedMidiNote;
  const name = formatPitch(midiNote);
  const action = position ? `You tapped the ${describePosition(position)}` : 'You played a note';
  if (startMidiNote !== null) {
    return {
      title: 'Not that distance',
      detail: `${action}: ${describeDistance(midiNote - startMidiNote)}.`,
    };
  }
  const hasRightName = wrapSemitones(midiNote) === wrapSemitones(acceptedMidiNotes[0]);
  if (!position) {
    return hasRightName
      ? {
          title: 'Right name, wrong pitch',
          detail: `You played **${name}**, but a ${midiNote > acceptedMidiNotes[0] ? 'higher' : 'lower'} one than this asks for.`,
        }
      : { title: `That one is ${name}`, detail: `You played **${name}**.` };
  }
  return hasRightName
    ? {
        title: 'Right note, wrong place',
        detail: `${action}. That is **${name}** too, but not the one asked for.`,
      }
    : { title: `That one is ${name}`, detail: `${action}, which is **${name}**.` };
}

const MISTAKE_FINDERS = {
  choice: findChoiceMistake,
  multiSelect: findMultiSelectMistake,
  sequence: findSequenceMistake,
  fretboard: findFretboardMistake,
  rhythm: findRhythmMistake,
};

/** Returns `{ isCorrect, title, explanation }`. docs/lesson-format.md lists the forms of `answer`. */
export function gradeAnswer({ input, explanation }, answer) {
  const mistake = MISTAKE_FINDERS[input.kind](input, answer);
  if (!mistake) return { isCorrect: true, title: 'That’s right', explanation };
  return {
    isCorrect: false,
    title: mistake.title,
    explanation: joinSentences(mistake.detail, explanation),
  };
}

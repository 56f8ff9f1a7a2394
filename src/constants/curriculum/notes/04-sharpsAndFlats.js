import {
  ALL_STRINGS,
  createChoice,
  createFretboard,
  createNoteRow,
  defineLesson,
} from '../authoring';

export const sharpsAndFlats = defineLesson({
  order: 4,
  title: 'Sharps and flats',
  summary: 'Give both names of an in-between note.',
  pages: [
    {
      title: 'Sharp means one fret up',
      text: 'The seven plain letters are the **natural** notes. The frets between them borrow a neighbour’s name.\n\nThe sign **♯**, said “sharp”, raises a note by a half step. F is at fret 1 of the low E string, so fret 2 is **F♯**. G is at fret 3, so fret 4 is G♯.',
      figure: createFretboard('6:1=F 6:2=F♯* 6:3=G 6:4=G♯* 6:5=A'),
    },
    {
      title: 'Flat means one fret down',
      text: 'The sign **♭**, said “flat”, lowers a note by a half step. Step back from A at fret 5 and you have **A♭**. Step back from G and you have G♭.\n\nThese are the very frets you tapped on the last page.',
      figure: createFretboard('6:1=F 6:2=G♭* 6:3=G 6:4=A♭* 6:5=A'),
    },
    {
      title: 'One sound, two spellings',
      text: 'F♯ and G♭ sound the same, rather like “right” and “write”. Which one is written depends on the notes around it, as you will see later.\n\nThere are five such notes. Tap one to hear it; its other name is underneath.',
      figure: createNoteRow('A#2 C#3 D#3 F#3 G#3', 'B♭ D♭ E♭ G♭ A♭'),
    },
    {
      title: 'Twelve notes in all',
      text: 'Seven naturals and five in-between notes make **twelve**, and then the names repeat. That is why an octave is twelve half steps.\n\nThere is no extra note between B and C, or between E and F. A half step above B is simply C.',
      figure: createNoteRow('A2 A#2 B2 C3 C#3 D3 D#3 E3 F3 F#3 G3 G#3 A3'),
    },
  ],
  task: 'Climb the D string one fret at a time from open to fret 5, using sharp names: D, D♯, E and so on. Then come back down using flat names. The frets are the same; only the spelling changes.',
  exercises: [
    { type: 'nameNote', noteSet: 'accidentals', strings: ALL_STRINGS, maxFret: 4 },
    {
      type: 'tapNote',
      clue: 'name',
      notes: ['A#', 'Bb', 'C#', 'Db', 'D#', 'Eb', 'F#', 'Gb', 'G#', 'Ab'],
      strings: ALL_STRINGS,
      maxFret: 4,
    },
    createChoice(
      'What is the other name of **C♯**?',
      'D♭',
      ['B♭', 'D♯', 'E♭'],
      'The note above C is also the note below D.',
    ),
    createChoice(
      'What is the other name of **B♭**?',
      'A♯',
      ['C♯', 'A♭', 'G♯'],
      'The note below B is also the note above A.',
    ),
    createChoice(
      'Which note is a half step above **E**?',
      'F',
      ['F♯', 'E♭', 'G'],
      'There is no extra note between E and F.',
    ),
    createChoice(
      'What does **♭** do to a note?',
      'Lowers it one fret',
      ['Raises it one fret', 'Lowers it two frets'],
      'Flat is a half step down; sharp is a half step up.',
    ),
  ],
});

import {
  createChoice,
  createFretboard,
  createNoteRow,
  createSounds,
  defineLesson,
} from '../authoring';

export const measuringDistance = defineLesson({
  order: 19,
  title: 'Measuring distance',
  summary: 'Count letters and half steps, and name the seconds.',
  pages: [
    {
      title: 'Tunes are made of distances',
      text: 'You recognise “Happy Birthday” whether a child or a bass sings it. The notes are all different, but the distances between them are the same.\n\nThe distance between two notes is an **interval**. Intervals are the syllables of music: the smallest pieces that mean something.',
      figure: createSounds(
        { label: 'Starting on G', notes: 'G3 G3 A3 G3 C4 B3' },
        { label: 'Starting on C', notes: 'C3 C3 D3 C3 F3 E3' },
      ),
    },
    {
      title: 'First, count the letters',
      text: 'An interval’s number is how many letters it covers, **counting both ends**. C up to D is a **second**. C up to E covers C, D and E, so it is a **third**. Then come the fourth, fifth, sixth and seventh, and the octave.\n\nIgnore sharps and flats for this step. C up to E♭ is still a third.',
      figure: createNoteRow('C3 D3 E3 F3 G3 A3 B3 C4', 'start 2nd 3rd 4th 5th 6th 7th octave'),
    },
    {
      title: 'Then count the half steps',
      text: 'C to D and E to F are both seconds, yet one is two frets and the other is one. A second word gives the exact size.\n\nA **major second** is 2 half steps, your old friend the whole step. A **minor second** is 1. Here major and minor simply mean larger and smaller.',
      figure: createFretboard('5:3=C* 5:5=D 4:2=E* 4:3=F'),
    },
    {
      title: 'Hear the difference',
      text: 'The minor second is tense: it is the shark in “Jaws”. The major second is the easy first step of “Frère Jacques”.\n\nTo name any interval, ask the two questions in order. A up to B♭ is two letters, so a second; it is one half step, so a **minor** second.',
      figure: createSounds(
        { label: 'Minor second', notes: 'E2 F2 E2 F2' },
        { label: 'Major second', notes: 'C3 D3 C3 D3' },
      ),
    },
  ],
  task: 'Find the first six notes of “Happy Birthday” on the G string, starting open. Write down the frets. Now start at fret 2 and add 2 to every number: the same intervals, so the same tune.',
  exercises: [
    { type: 'nameInterval', clue: 'letters' },
    { type: 'nameInterval', clue: 'notes', intervals: ['2m', '2M'] },
    createChoice(
      'How many half steps make a **major second**?',
      'Two',
      ['One', 'Three', 'Four'],
      'It is another name for the whole step.',
    ),
    createChoice(
      'Which pair is a **minor second**?',
      'B up to C',
      ['C up to D', 'F up to G', 'A up to B'],
      'B and C are one fret apart. The other pairs are two.',
    ),
    createChoice(
      'D up to F is a third. What is D up to **F♯**?',
      'Also a third',
      ['A fourth', 'A second'],
      'The letters are still D, E, F. The sharp changes the size, but not the number.',
    ),
    createChoice(
      'You sing a tune again, starting higher. What stays the same?',
      'The intervals',
      ['The note names', 'The pitch'],
      'Every note moves, but the distances between them do not.',
    ),
  ],
});

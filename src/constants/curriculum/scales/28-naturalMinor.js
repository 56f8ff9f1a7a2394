import {
  createChoice,
  createFretboard,
  createNoteRow,
  createSounds,
  defineLesson,
} from '../authoring';

export const naturalMinor = defineLesson({
  order: 28,
  title: 'Natural minor',
  summary: 'Lower the third, sixth and seventh.',
  pages: [
    {
      title: 'Three notes dim the lights',
      text: 'Take a major scale and lower degrees **3, 6 and 7** by a half step. The result is the **natural minor** scale.\n\nListen for the third note. That minor third tells you which scale it is long before the end.',
      figure: createSounds(
        { label: 'C major', notes: 'C3 D3 E3 F3 G3 A3 B3 C4' },
        { label: 'C natural minor', notes: 'C3 D3 Eb3 F3 G3 Ab3 Bb3 C4' },
      ),
    },
    {
      title: 'Writing it in numbers',
      text: 'Musicians describe every scale by comparing it with the major. Natural minor is **1 2 ♭3 4 5 ♭6 ♭7**.\n\nThe letters never change when you lower them. In C, the E becomes E♭ and never D♯.',
      figure: createNoteRow('C3 D3 Eb3 F3 G3 Ab3 Bb3', '1 2 ♭3 4 5 ♭6 ♭7'),
    },
    {
      title: 'A flat degree may not be a flat note',
      text: '♭3 means “a half step below the major scale’s 3”. If that note was a sharp, lowering it gives a natural.\n\nA major has C♯, F♯ and G♯ as its 3, 6 and 7. Lower them and **A natural minor** has no sharps or flats at all.',
      figure: createNoteRow('A2 B2 C3 D3 E3 F3 G3', '1 2 ♭3 4 5 ♭6 ♭7'),
    },
    {
      title: 'The minor pattern',
      text: 'This one starts under your **index finger**. It is movable too, and with its root at fret 5 it is A natural minor.\n\nThe low E and A strings have the same fingering: index, ring, little.',
      figure: createFretboard('6:5=1* 6:7=2 6:8=♭3 5:5=4 5:7=5 5:8=♭6 4:5=♭7 4:7=1*'),
    },
  ],
  task: 'From fret 5 of the low E string, play A major and then A natural minor. Then strum Em and wander along the high E string on open and frets 2, 3, 5, 7, 8, 10 and 12. That is E natural minor.',
  exercises: [
    { type: 'buildScale', scales: ['minor'], roots: ['A', 'E', 'D', 'B', 'G', 'C'] },
    {
      type: 'identifyAudio',
      clue: 'scale',
      scales: ['major', 'minor'],
      roots: ['A', 'C', 'D', 'E', 'G'],
    },
    createChoice(
      'Which degrees do you lower to turn major into natural minor?',
      '3, 6 and 7',
      ['2, 3 and 6', '3, 5 and 7', '4, 6 and 7'],
      'Degrees 1, 2, 4 and 5 are the same in both scales.',
    ),
    createChoice(
      'Degree 3 of D major is F♯. What is the **♭3** of D natural minor?',
      'F',
      ['F♯', 'E♭', 'G'],
      'Lowering a sharp by a half step leaves the natural note.',
    ),
    createChoice(
      'Which natural minor scale has no sharps or flats?',
      'A minor',
      ['C minor', 'E minor', 'D minor'],
      'It runs A B C D E F G.',
    ),
    createChoice(
      'Going up from the root, which note is the first to tell you a scale is minor?',
      'The third',
      ['The second', 'The fifth', 'The seventh'],
      'The first two notes are the same as in major.',
    ),
  ],
});

import { createChoice, createFretboard, createNoteRow, defineLesson } from '../authoring';

export const fiveNoteScales = defineLesson({
  order: 29,
  title: 'Five-note scales',
  summary: 'Derive the major and minor pentatonics.',
  pages: [
    {
      title: 'Take out the half steps',
      text: 'Degrees 4 and 7 of the major scale each sit a half step from a neighbour, and they are the likeliest to clash with a chord. Leave them out and five easy-going notes remain: **1 2 3 5 6**.\n\nThis is the **major pentatonic**. “Amazing Grace” and “Auld Lang Syne” use nothing else.',
      figure: createNoteRow('C3 D3 E3 G3 A3', '1 2 3 5 6'),
    },
    {
      title: 'The minor version',
      text: 'In natural minor the troublemakers are 2 and ♭6. Without them you have **1 ♭3 4 5 ♭7**, the **minor pentatonic**.\n\nIt is the sound of most rock and blues solos.',
      figure: createNoteRow('A2 C3 D3 E3 G3', '1 ♭3 4 5 ♭7'),
    },
    {
      title: 'The box',
      text: 'Across all six strings, A minor pentatonic makes a neat box with **two notes on each string**. Your index finger looks after fret 5 throughout.\n\nTap the notes in any order. It is hard to make them sound bad.',
      figure: createFretboard(
        '6:5=A* 6:8=C 5:5=D 5:7=E 4:5=G 4:7=A* 3:5=C 3:7=D 2:5=E 2:8=G 1:5=A* 1:8=C',
      ),
    },
    {
      title: 'One box, two scales',
      text: 'You may have noticed that both examples had the same five notes. **C major pentatonic and A minor pentatonic** differ only in which note is home.\n\nThis always works: the major root is three frets above the minor root. Treat the C at fret 8 of the low E string as home, and the same box turns sunny.',
      figure: createFretboard(
        '6:5=A 6:8=C* 5:5=D 5:7=E 4:5=G 4:7=A 3:5=C* 3:7=D 2:5=E 2:8=G 1:5=A 1:8=C*',
      ),
    },
  ],
  task: 'Let the open A string ring and make up short phrases from the box, ending each on an A. Then strum a C chord and play from the same box, ending each phrase on a C. You are improvising.',
  exercises: [
    { type: 'buildScale', scales: ['majorPentatonic'], roots: ['C', 'G', 'D', 'A', 'F'] },
    { type: 'buildScale', scales: ['minorPentatonic'], roots: ['A', 'E', 'D', 'G', 'B'] },
    createChoice(
      'Which degrees of the major scale does the major pentatonic leave out?',
      '4 and 7',
      ['2 and 6', '3 and 7', '5 and 6'],
      'Without them there are no half steps left.',
    ),
    createChoice(
      'What are the degrees of the **minor pentatonic**?',
      '1 ♭3 4 5 ♭7',
      ['1 2 3 5 6', '1 2 ♭3 5 ♭6', '1 3 4 5 7'],
      'It is natural minor without 2 and ♭6.',
    ),
    createChoice(
      '**E minor pentatonic** has the same notes as which major pentatonic?',
      'G',
      ['E', 'C', 'A'],
      'The major root is three half steps above the minor root.',
    ),
    createChoice(
      'At which fret of the low E string does the box for **G minor pentatonic** start?',
      'Fret 3',
      ['Fret 5', 'Fret 7', 'Fret 1'],
      'Your index finger goes on the root, and G is at fret 3.',
    ),
    createChoice(
      'What is the smallest step in the major and minor pentatonic scales?',
      'A whole step',
      ['A half step', 'A minor third'],
      'The notes that made half steps have been taken out.',
    ),
  ],
});

import {
  createChoice,
  createNoteRow,
  createOrdering,
  createSounds,
  defineLesson,
} from '../authoring';

export const sevenLetters = defineLesson({
  order: 2,
  title: 'Seven letters',
  summary: 'Move through A to G in both directions.',
  pages: [
    {
      title: 'A very short alphabet',
      text: 'Music uses just seven letters: **A B C D E F G**. Each one sounds a little higher than the one before, so moving forwards through the letters is called going **up**.\n\nTap them in order and listen to the climb.',
      figure: createNoteRow('A2 B2 C3 D3 E3 F3 G3'),
    },
    {
      title: 'After G comes A',
      text: 'The letters go round like the days of the week. After G you reach a new A, higher than the first but so alike that it takes the same name.\n\nThe distance from one note to the next with the same name is an **octave**. Counting both ends, it covers eight letters.',
      figure: createSounds(
        { label: 'From A up to the next A', notes: 'A2 B2 C3 D3 E3 F3 G3 A3' },
        { label: 'Just the two As: an octave', notes: 'A2 A3 A2+A3' },
      ),
    },
    {
      title: 'Going down',
      text: 'Tunes fall as often as they rise, so you need the alphabet backwards too: **G F E D C B A**, and then G again.\n\nNobody finds this natural at first. Learn it in two pieces, “G F E D” and “C B A”, and remember the join: one letter **down** from A is G.',
      figure: createNoteRow('A3 G3 F3 E3 D3 C3 B2 A2'),
    },
    {
      title: 'Start anywhere',
      text: 'No letter is the real beginning. Start on C and you get C D E F G A B C, which you may know as do, re, mi.\n\nTo go up two letters, take two moves: from F, one move reaches G and the second reaches **A**.',
      figure: createNoteRow('C3 D3 E3 F3 G3 A3 B3 C4'),
    },
  ],
  task: 'Pluck any open string and say the alphabet upwards from its letter until you come round to it again. Pluck it once more and say the letters downwards. Do this for all six strings.',
  exercises: [
    createOrdering(
      'Start on **C** and go up',
      'C, D, E, F, G, A, B',
      'After G the letters begin again at A.',
    ),
    createOrdering('Start on **E** and go up', 'E, F, G, A, B', 'G is followed by A.'),
    createOrdering(
      'Start on **G** and go up',
      'G, A, B, C, D',
      'G is the last letter, so A comes straight after it.',
    ),
    createOrdering(
      'Start on **F** and go up',
      'F, G, A, B, C, D',
      'The letters go round from G to A.',
    ),
    createOrdering(
      'Start on **G** and go down',
      'G, F, E, D, C',
      'Going down is the alphabet backwards.',
    ),
    createOrdering('Start on **C** and go down', 'C, B, A, G, F', 'Below A you come round to G.'),
    createOrdering('Start on **A** and go down', 'A, G, F, E', 'One letter down from A is G.'),
    createOrdering(
      'Start on **E** and go down',
      'E, D, C, B, A, G',
      'Run backwards to A, then round to G.',
    ),
    createChoice(
      'Which letter comes next above **G**?',
      'A',
      ['H', 'F', 'C'],
      'There are only seven letters, so they start again after G.',
    ),
    createChoice(
      'Which letter comes just below **A**?',
      'G',
      ['B', 'E', 'F'],
      'Going down from A brings you round to the end of the alphabet.',
    ),
    createChoice(
      'Go up two letters from **F**. Where are you?',
      'A',
      ['G', 'D', 'B'],
      'One move reaches G and the second reaches A.',
    ),
    createChoice(
      'Go down two letters from **B**. Where are you?',
      'G',
      ['A', 'D', 'F'],
      'One move reaches A and the second comes round to G.',
    ),
    createChoice(
      'Which letter lies between **C** and **E**?',
      'D',
      ['B', 'F', 'G'],
      'Going up, the letters run C, D, E.',
    ),
    createChoice(
      'Which note is an **octave** above D?',
      'The next D',
      ['The next E', 'The next A', 'The next C'],
      'An octave takes you right round the letters to the same name.',
    ),
    createChoice(
      'How many different letters does music use?',
      'Seven',
      ['Six', 'Eight', 'Twelve'],
      'They are A to G, and then they begin again.',
    ),
  ],
});

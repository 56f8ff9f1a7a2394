import { createChoice, createNoteRow, createOrdering, defineLesson } from '../authoring';

export const keysAndTheCircle = defineLesson({
  order: 37,
  title: 'Keys and the circle',
  summary: 'Find the sharps or flats of a key.',
  pages: [
    {
      title: 'Every key has a signature',
      text: 'A song in G major uses F♯ from start to finish. The sharps or flats that a key always uses are its **key signature**.\n\nYou could rebuild each scale from the recipe, but there is a pattern that saves the trouble.',
    },
    {
      title: 'Up a fifth, add a sharp',
      text: 'C has none. Go up a fifth to G and there is one. Go up another fifth to D and there are two.\n\nEach key keeps the old sharps and adds one, a half step below its own root. They arrive in the order **F♯ C♯ G♯ D♯ A♯**.',
      figure: createNoteRow('C3 G3 D3 A3 E3 B3', 'none 1♯ 2♯ 3♯ 4♯ 5♯'),
    },
    {
      title: 'Down a fifth, add a flat',
      text: 'Go the other way from C and you collect flats. F has one, B♭ has two and E♭ has three.\n\nThe new flat is always degree 4 of the new key. They arrive in the order **B♭ E♭ A♭ D♭**, which spells “bead”.',
      figure: createNoteRow('C4 F3 Bb3 Eb3 Ab3', 'none 1♭ 2♭ 3♭ 4♭'),
    },
    {
      title: 'The ends meet',
      text: 'Six fifths up from C is F♯, and six fifths down is G♭: the same note. The line closes into the **circle of fifths**.\n\nNeighbours on the circle share six of their seven notes, so they sound at ease together. Guitarists live on the sharp side, in C, G, D, A and E, where the open strings fit.',
      figure: createNoteRow('C3 G3 D3 A3 E3 B3 F#3 Db3 Ab3 Eb3 Bb3 F3'),
    },
  ],
  task: 'Strum C, G, D, A and E, a bar each, calling out the number of sharps in that key. Then go back the other way, and hear how each chord seems to fall into the next.',
  exercises: [
    createOrdering(
      'Order these major keys from fewest sharps to most',
      'C, G, D, A, E',
      'Each is a fifth above the last and has one more sharp.',
    ),
    createOrdering(
      'Order these major keys from fewest flats to most',
      'C, F, B♭, E♭, A♭',
      'Each is a fifth below the last and has one more flat.',
    ),
    createOrdering(
      'Put the sharps in the order they arrive',
      'F♯, C♯, G♯, D♯, A♯',
      'The sharps rise in fifths, just as the keys do.',
    ),
    createOrdering(
      'Put the flats in the order they arrive',
      'B♭, E♭, A♭, D♭',
      'The first four spell “bead”.',
    ),
    createOrdering(
      'Start on **B♭** and go up in fifths',
      'B♭, F, C, G, D',
      'Count five letters each time, including both ends.',
    ),
    createChoice(
      'How many sharps does **D major** have?',
      '2',
      ['1', '3', '4'],
      'D is two fifths above C. Its sharps are F♯ and C♯.',
    ),
    createChoice(
      'How many sharps does **E major** have?',
      '4',
      ['2', '3', '5'],
      'Count G, D, A, E. Its sharps are F♯, C♯, G♯ and D♯.',
    ),
    createChoice(
      'Which major key has **three sharps**?',
      'A',
      ['D', 'E', 'G'],
      'Three fifths up from C are G, D and A.',
    ),
    createChoice(
      'Which major key has **one flat**?',
      'F',
      ['B♭', 'G', 'E♭'],
      'F is a fifth below C, and its flat is B♭.',
    ),
    createChoice(
      'Which are the flats of **E♭ major**?',
      'B♭, E♭ and A♭',
      ['B♭ and E♭', 'E♭, A♭ and D♭', 'E♭, G♭ and B♭'],
      'E♭ is three fifths below C, so it takes the first three flats.',
    ),
    createChoice(
      'Which sharp does **A major** have that D major does not?',
      'G♯',
      ['C♯', 'D♯', 'A♯'],
      'The new sharp is a half step below the new root.',
    ),
    createChoice(
      'Which keys are next to **G** on the circle of fifths?',
      'C and D',
      ['F and A', 'D and A', 'B and E'],
      'C is a fifth below G, and D is a fifth above.',
    ),
    createChoice(
      'How many notes do neighbouring keys on the circle share?',
      'Six',
      ['Three', 'Five', 'Seven'],
      'They differ by just one sharp or flat.',
    ),
  ],
});

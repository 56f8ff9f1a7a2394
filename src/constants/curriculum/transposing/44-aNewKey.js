import { createChart, createChoice, createSounds, defineLesson } from '../authoring';

export const aNewKey = defineLesson({
  order: 44,
  title: 'A new key',
  summary: 'Move every root and bass note.',
  pages: [
    {
      title: 'The same sentence, higher or lower',
      text: 'To **transpose** a song is to move all of it by the same interval. The tune and the feeling survive, and only the height changes.\n\nYou might do it to suit a voice, or to escape a chord you cannot play yet.',
      figure: createSounds(
        { label: 'In G: G, Em, C, D', chords: 'G Em C D' },
        { label: 'In C: C, Am, F, G', chords: 'C Am F G' },
      ),
    },
    {
      title: 'Go through the numbers',
      text: 'Numbers are the language in the middle. Translate the old key into numbers, then the numbers into the new key.\n\nThis way is best for big moves, and the new scale spells every chord for you. In F, chord 4 comes out as B♭, never A♯.',
      figure: createChart(
        { label: 'From C', bars: 'C | Am | F | G' },
        { label: 'Through numbers', bars: '1 | 6m | 4 | 5' },
        { label: 'To F', bars: 'F | Dm | B♭ | C' },
      ),
    },
    {
      title: 'Or move each root',
      text: 'For a small move, count half steps. G up to A is two, so every root rises by two: C becomes D, and Em becomes F♯m. Take care around B–C and E–F.\n\n**Only the note names move.** Minor stays minor, a seventh stays a seventh, and sus stays sus.',
      figure: createChart(
        { label: 'In G', bars: 'G | Em | Csus2 | D7' },
        { label: 'Up a whole step, in A', bars: 'A | F♯m | Dsus2 | E7' },
      ),
    },
    {
      title: 'Both sides of the slash',
      text: 'A slash chord has two note names, and **both move**. Take G/B from C up to D, and it becomes A/C♯. Leave the B behind and the bass line falls apart.\n\nTo check any transposition, number the result. It must match the numbers you began with.',
      figure: createChart(
        { label: 'In C', bars: 'C | G/B | Am | F' },
        { label: 'In D', bars: 'D | A/C♯ | Bm | G' },
      ),
    },
  ],
  task: 'Play C, G/B, Am, F. Transpose it to G on paper and play that. You should have swapped the F for a C, and the bass should still walk down by step.',
  exercises: [
    {
      type: 'transposeChords',
      clue: 'key',
      keys: ['C', 'G', 'D', 'A'],
      progressions: ['1 4 5', '1 6 4 5', '2 5 1'],
    },
    {
      type: 'transposeChords',
      clue: 'key',
      keys: ['C', 'G', 'D', 'F'],
      progressions: ['1 5/7 6', '1 1/3 4 5'],
    },
    {
      type: 'transposeChords',
      clue: 'key',
      keys: ['G', 'E', 'F', 'Bb'],
      progressions: ['1 5 6 4', '1 2 4'],
    },
    createChoice(
      'Move **Am7** up a whole step. What is it now?',
      'Bm7',
      ['B7', 'B♭m7', 'Bm'],
      'The root rises two half steps, and the m7 stays as it is.',
    ),
    createChoice(
      'Move **Dsus4** down a whole step. What is it now?',
      'Csus4',
      ['Dsus2', 'Csus2', 'Esus4'],
      'Only the root moves. The 4 is part of the chord’s recipe.',
    ),
    createChoice(
      'Move **E7** up a half step. What is it now?',
      'F7',
      ['F♯7', 'E♭7', 'Fmaj7'],
      'E to F is a half step, and the kind of chord does not change.',
    ),
  ],
});

import {
  createChoice,
  createFretboard,
  createNoteRow,
  createOrdering,
  createSounds,
  defineLesson,
} from '../authoring';

export const theMajorRecipe = defineLesson({
  order: 25,
  title: 'The major recipe',
  summary: 'Build the major scale along one string.',
  pages: [
    {
      title: 'A vocabulary of seven',
      text: 'A tune rarely uses all twelve notes. It draws on a smaller set, and that set, laid out in order, is a **scale**. Like a chord, a scale is named after its **root**, the note it starts from.\n\nThe natural notes from C to C make the **C major scale**, the familiar do, re, mi.',
      figure: createNoteRow('C3 D3 E3 F3 G3 A3 B3 C4', 'do re mi fa so la ti do'),
    },
    {
      title: 'The sound is in the steps',
      text: 'What makes it major is the order of the gaps: **whole, whole, half, whole, whole, whole, half**. In frets that is 2, 2, 1, 2, 2, 2, 1.\n\nFollow that recipe from any note and you get a major scale. Here it is from the open G string.',
      figure: createFretboard('3:0=G* 3:2=A 3:4=B 3:5=C 3:7=D 3:9=E 3:11=F♯ 3:12=G*'),
    },
    {
      title: 'Where sharps come from',
      text: 'G major needed an **F♯**. The recipe asks for a whole step after E, and plain F is only a half step away.\n\nStart on D and the same thing happens twice, giving F♯ and C♯. Hear how wrong the scale sounds without them.',
      figure: createSounds(
        { label: 'D major, with F♯ and C♯', notes: 'D3 E3 F#3 G3 A3 B3 C#4 D4' },
        { label: 'D to D on natural notes', notes: 'D3 E3 F3 G3 A3 B3 C4 D4' },
      ),
    },
    {
      title: 'Every letter once',
      text: 'A major scale uses **each letter exactly once**, and that settles whether a note is called sharp or flat.\n\nIn F major the fourth note is a half step above A. Calling it A♯ would give two As and no B, so it is **B♭**. Write out the seven letters first, then adjust them to fit the steps.',
      figure: createNoteRow('F2 G2 A2 Bb2 C3 D3 E3 F3'),
    },
  ],
  task: 'Play the recipe up the open A string: open, then frets 2, 4, 5, 7, 9, 11 and 12. Name each note, using every letter once. You should find three sharps.',
  exercises: [
    { type: 'buildScale', scales: ['major'], roots: ['C', 'G', 'D', 'A', 'E', 'F', 'Bb'] },
    createOrdering(
      'Put the notes of **D major** in order, going up from the root',
      'D, E, F♯, G, A, B, C♯',
      'The letters run in order from D, whatever their sharps.',
    ),
    createOrdering(
      'Order the frets of a major scale that starts on an open string',
      'Open, Fret 2, Fret 4, Fret 5, Fret 7, Fret 9, Fret 11, Fret 12',
      'The gaps are 2, 2, 1, 2, 2, 2, 1.',
    ),
    createChoice(
      'In frets, what are the steps of a major scale?',
      '2 2 1 2 2 2 1',
      ['2 1 2 2 1 2 2', '2 2 2 1 2 2 1', '1 2 2 1 2 2 2'],
      'Two whole steps and a half, then three whole steps and a half.',
    ),
    createChoice(
      'Why does F major have **B♭** rather than A♯?',
      'Each letter is used once',
      ['B♭ is lower than A♯', 'Major scales never have sharps'],
      'The two sound the same, but the scale already has an A and needs a B.',
    ),
    createChoice(
      'Which note of **G major** is sharp?',
      'F♯',
      ['C♯', 'G♯', 'D♯'],
      'The last step, up to G, must be a half step.',
    ),
    createChoice(
      'Which major scale has only natural notes?',
      'C major',
      ['A major', 'G major', 'F major'],
      'From C, the half steps E–F and B–C fall just where the recipe needs them.',
    ),
  ],
});

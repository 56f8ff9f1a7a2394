import { createChart, createNoteRow, defineLesson } from '../authoring';

export const sameSoundEasierShapes = defineLesson({
  order: 46,
  title: 'Same sound, easier shapes',
  summary: 'Choose a capo for an awkward key.',
  pages: [
    {
      title: 'The chart from the pianist',
      text: 'You are handed a song in **B♭**: B♭, F, Gm, E♭. It is only 1 5 6m 4, but none of those chords has an easy open shape.\n\nThe guitar has five friendly major keys: **C, A, G, E and D**. A capo lets you play in one of them while everybody hears B♭.',
      figure: createChart({ label: 'As written', bars: 'B♭ | F | Gm | E♭' }),
    },
    {
      title: 'Count down to a friendly key',
      text: 'Go **down** from the real key, a half step at a time, until you reach a friendly one. The number of half steps is the capo fret.\n\nFrom B♭, one step down is A and three is G. So you can use A shapes at fret 1, or **G shapes at fret 3**.',
      figure: createNoteRow('Bb3 A3 Ab3 G3', 'start 1 2 3'),
    },
    {
      title: 'Lower the chords to match',
      text: 'The capo goes up, so the shapes go **down** by the same amount, and the two cancel out. Move every chord down three half steps, or simply play the numbers in G.\n\nCheck one chord by adding the capo back: G plus three half steps is B♭.',
      figure: createChart(
        { label: 'Listeners hear', bars: 'B♭ | F | Gm | E♭' },
        { label: 'You play, with capo 3', bars: 'G | D | Em | C' },
      ),
    },
    {
      title: 'Which choice is best?',
      text: 'Try the whole song in each. A shapes would have left you with F♯m, a barre chord, while G shapes leave none.\n\nOther things being equal, choose the lower fret. Above fret 7 or so, the guitar sounds small and the frets get cramped. For E♭, try D shapes at fret 1 or C shapes at fret 3. For F, try D shapes at fret 3 or C shapes at fret 5.',
    },
  ],
  task: 'Work out a capo fret and shapes that give the chords A♭, D♭ and E♭ without a barre. Play your answer, then check its first chord against A♭ at fret 4 of the low E string. If you have no capo, write the answer down and check it by counting.',
  exercises: [
    {
      type: 'chooseCapo',
      clue: 'fret',
      keys: ['F', 'Bb', 'Eb', 'Ab', 'B', 'F#', 'Db'],
      shapeKeys: ['C', 'A', 'G', 'E', 'D'],
    },
    {
      type: 'transposeChords',
      clue: 'capo',
      keys: ['F', 'Bb', 'Eb', 'Ab', 'B'],
      shapeKeys: ['C', 'G', 'D'],
      progressions: ['1 4 5', '1 5 6 4', '2 5 1'],
    },
    {
      type: 'chooseCapo',
      clue: 'shapes',
      keys: ['F', 'Bb', 'Eb', 'Ab', 'B'],
      shapeKeys: ['C', 'A', 'G', 'D'],
    },
  ],
});

import {
  createChart,
  createChoice,
  createChordRow,
  createFretboard,
  defineLesson,
} from '../authoring';

export const sameShapesHigherSound = defineLesson({
  order: 45,
  title: 'Same shapes, higher sound',
  summary: 'Name what a shape sounds like with a capo.',
  pages: [
    {
      title: 'A barre that never tires',
      text: 'A **capo** clamps all six strings at one fret, so that fret becomes the new “open”. Each fret raises the whole guitar by a half step.\n\nWith the capo at fret 2, these are your open strings. Fit it just behind the fret, no tighter than it needs, and check your tuning.',
      figure: createFretboard('6:2=F♯ 5:2=B 4:2=E 3:2=A 2:2=C♯ 1:2=F♯'),
    },
    {
      title: 'Shape and sound',
      text: 'Now make a G shape, counting frets from the capo. Your hand thinks it is playing G, but every note is two half steps higher, and the room hears **A**.\n\nSo a chord now has two names: its **shape** and its **sound**.',
      figure: createFretboard('6:5=A* 5:4=C♯ 4:2=E 3:2=A* 2:2=C♯ 1:5=A*'),
    },
    {
      title: 'Count up from the shape',
      text: '**Shape plus capo gives the sound.** Go up one half step for each fret. Here is what a C shape sounds at each of the first five. D♭ and C♯ are the same sound, so you may meet either name.\n\nThe kind of chord never changes. At fret 3, an Am shape sounds Cm and a D7 shape sounds F7.',
      figure: createChordRow('C Db D Eb E F', 'none 1 2 3 4 5'),
    },
    {
      title: 'When a chart says “Capo 2”',
      text: 'The chords on such a chart are nearly always **shapes**. Put the capo on, play what is written, and you will match the recording.\n\nThis line is written in G, and it sounds in A.',
      figure: createChart(
        { label: 'You play, with capo 2', bars: 'G | D | Em | C' },
        { label: 'Listeners hear', bars: 'A | E | F♯m | D' },
      ),
    },
  ],
  task: 'Strum an ordinary A chord and hum its root. Put a capo at fret 2, play a G shape and hum again: the same note. Without a capo, compare open A with an E-shape barre at fret 5, where your finger does the capo’s job.',
  exercises: [
    { type: 'nameChord', clue: 'capo', chords: 'G C D A E' },
    { type: 'nameChord', clue: 'capo', chords: 'Am Em Dm D7' },
    createChoice(
      'How much does a capo at **fret 4** raise the guitar?',
      '4 half steps',
      ['4 whole steps', '2 half steps', 'A perfect fourth'],
      'Each fret is one half step. A perfect fourth would be fret 5.',
    ),
    createChoice(
      'A chart says “Capo 3” and shows a **G**. What do you normally play?',
      'A G shape above the capo',
      ['A B♭ shape above the capo', 'An E shape above the capo'],
      'The chart shows shapes. The capo turns that G into a B♭ for you.',
    ),
    createChoice(
      'With the capo at **fret 2**, what does the open A string sound?',
      'B',
      ['A', 'G', 'B♭'],
      'It is two half steps above A.',
    ),
    createChoice(
      'What does a capo change about a minor shape?',
      'Its pitch',
      ['It becomes major', 'Its fingering'],
      'All the notes rise together, so the intervals and the fingering stay the same.',
    ),
  ],
});

import { createFretboard, defineLesson } from '../authoring';

export const octaveShortcuts = defineLesson({
  order: 16,
  title: 'Octave shortcuts',
  summary: 'Reach notes on the D and G strings from ones you know.',
  pages: [
    {
      title: 'Skip a string, go up two',
      text: 'Take any note on the low E string. Skip the A string, land on the D string and go **up two frets**. You have the same letter, an octave higher.\n\nG at fret 3 gives G at fret 5. The shape works at every fret.',
      figure: createFretboard('6:3=G* 4:5=G 6:5=A* 4:7=A'),
    },
    {
      title: 'The same from the A string',
      text: 'Move the whole shape across by one string and it joins the A string to the **G string**.\n\nC at fret 3 finds C at fret 5. An open string counts as fret 0, so open A finds the A at fret 2.',
      figure: createFretboard('5:0=A* 3:2=A 5:3=C* 3:5=C'),
    },
    {
      title: 'Run it backwards',
      text: 'To name a strange note on the D or G string, follow the shape home: **two strings thicker, two frets back**.\n\nWhat is fret 9 on the D string? It leads to fret 7 on the low E, which you know is B. Fret 9 on the G string leads to fret 7 on the A string, so it is E.',
      figure: createFretboard('4:9=B* 6:7=B 3:9=E* 5:7=E'),
    },
  ],
  task: 'Put your index finger on G, fret 3 of the low E string, and your ring or little finger on its octave. Pluck each in turn, then slide the shape to A, B and C, naming the notes. Repeat from C on the A string.',
  exercises: [
    { type: 'tapInterval', clue: 'interval', intervals: ['8P'], strings: [6, 5], maxFret: 12 },
    { type: 'nameNote', noteSet: 'naturals', strings: [4, 3], maxFret: 12 },
  ],
});

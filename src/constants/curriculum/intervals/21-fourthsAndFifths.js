import { createChords, createFretboard, defineLesson } from '../authoring';

export const fourthsAndFifths = defineLesson({
  order: 21,
  title: 'Fourths and fifths',
  summary: 'Find both, and make a power chord.',
  pages: [
    {
      title: 'Straight across',
      text: 'A **perfect fourth** is 5 half steps, so it lies on the next thinner string at the **same fret**. Only G to B needs the usual extra fret. It is the opening of “Here Comes the Bride”.\n\nFourths and fifths do not come in major and minor. They blend so smoothly that they are called **perfect**.',
      figure: createFretboard('6:3=G* 5:3=C 5:5=D* 4:5=G'),
    },
    {
      title: 'Across and up two',
      text: 'A **perfect fifth** is 7 half steps: the next string, **up two frets**. It is the leap between the two “twinkles” in “Twinkle, Twinkle, Little Star”.\n\nIt sounds open and hollow, neither bright nor sad.',
      figure: createFretboard('6:3=G* 5:5=D 5:3=C* 4:5=G'),
    },
    {
      title: 'Spelling a fifth',
      text: 'Count five letters. Above any natural note, that gives a perfect fifth with no sharp or flat needed, with one exception: above **B** you need **F♯**.\n\nTap each pair to hear it.',
      figure: {
        kind: 'row',
        items: [
          { label: 'C–G', notes: 'C3+G3' },
          { label: 'D–A', notes: 'D3+A3' },
          { label: 'E–B', notes: 'E2+B2' },
          { label: 'F–C', notes: 'F2+C3' },
          { label: 'G–D', notes: 'G2+D3' },
          { label: 'A–E', notes: 'A2+E3' },
          { label: 'B–F♯', notes: 'B2+F#3' },
        ],
      },
    },
    {
      title: 'The power chord',
      text: 'The note that a chord is built on, and named after, is its **root**. Play a root with its fifth and you have a **power chord**, written with a 5. So **A5** is A and E.\n\nGuitarists often add the root’s octave on top, as here. That is three strings, but still only two different notes.',
      figure: createChords('E5 A5 G5'),
    },
  ],
  task: 'Play G5 with your index finger at fret 3 of the low E string and your ring finger at fret 5 of the A string. Keep the shape and slide it to fret 5, then fret 8. Name the root and the fifth at each stop.',
  exercises: [
    {
      type: 'tapInterval',
      clue: 'interval',
      intervals: ['4P', '5P'],
      strings: [6, 5, 4],
      maxFret: 9,
    },
    { type: 'buildChord', clue: 'symbol', chords: 'C5 D5 E5 F5 G5 A5 B5' },
    { type: 'nameInterval', clue: 'shape', intervals: ['3m', '3M', '4P', '5P'], strings: [6, 5] },
  ],
});

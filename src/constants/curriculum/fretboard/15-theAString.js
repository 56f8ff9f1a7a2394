import { createFretboard, defineLesson, NATURAL_NOTES } from '../authoring';

export const theAString = defineLesson({
  order: 15,
  title: 'The A string',
  summary: 'Name its notes using the fret markers.',
  pages: [
    {
      title: 'C, D and E on the dots',
      text: 'After the low E, this is the most useful string to know, because so many chords take their lowest note from it.\n\nIts markers at frets 3, 5 and 7 are **C, D and E**. You have met two already: C starts your C chord, and D is the note you tune from.',
      figure: createFretboard('5:3=C 5:5=D 5:7=E'),
    },
    {
      title: 'Fill in the neighbours',
      text: 'The two half-step pairs sit at either end of those dots. **B** is just behind C, at fret 2, and **F** is just past E, at fret 8.\n\nThat leaves **G** at fret 10, a whole step below the A at fret 12. The dot at fret 9 is F♯ or G♭.',
      figure: createFretboard('5:0=A* 5:2=B 5:3=C 5:5=D 5:7=E 5:8=F 5:10=G 5:12=A*'),
    },
    {
      title: 'Check it against the E string',
      text: 'Any note on the low E string from fret 5 upwards is also on the A string, **five frets further back**. It is the tuning trick again.\n\nC is at fret 8 on one and fret 3 on the other. Tap each pair: the pitch is identical.',
      figure: createFretboard('6:7=B 5:2=B 6:8=C* 5:3=C* 6:10=D 5:5=D'),
    },
  ],
  task: 'Choose a letter at random. Play it on the low E string, then on the A string, taking no more than a breath between them. Carry on until you have done all seven, then add B♭, E♭ and F♯.',
  exercises: [
    { type: 'tapNote', clue: 'name', notes: NATURAL_NOTES, strings: [5], maxFret: 12 },
    { type: 'nameNote', noteSet: 'all', strings: [5], maxFret: 12 },
    {
      type: 'tapNote',
      clue: 'name',
      notes: ['Bb', 'C#', 'Db', 'Eb', 'F#', 'Ab'],
      strings: [5],
      maxFret: 12,
    },
  ],
});

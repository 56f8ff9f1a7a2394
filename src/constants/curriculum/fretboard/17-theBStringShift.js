import { createFretboard, defineLesson, NATURAL_NOTES } from '../authoring';

export const theBStringShift = defineLesson({
  order: 17,
  title: 'The B-string shift',
  summary: 'Adjust patterns that cross from G to B.',
  pages: [
    {
      title: 'The odd gap',
      text: 'Remember the tuning frets: 5, 5, 5, **4**, 5. Neighbouring strings are five half steps apart, except for G and B, which are only four.\n\nThat small irregularity makes chords easier to finger. The price is one rule: whenever a shape crosses from the G string to the B string, its upper note moves **one extra fret up**.',
      figure: createFretboard('4:5=G 3:0=G 3:4=B* 2:0=B*'),
    },
    {
      title: 'Octaves stretch by one',
      text: 'An octave from the D string lands on the B string, so it crosses the gap. Skip a string and go up **three** frets.\n\nF at fret 3 of the D string finds its octave at fret 6. Tap the note at fret 5 to hear what the old shape would give you.',
      figure: createFretboard('4:3=F* 2:6=F 2:5=E'),
    },
    {
      title: 'Jumping over the gap',
      text: 'From the G string to the high E you pass over the same gap, so this octave is also **three** frets up.\n\nThe four octave shapes, from the thickest starting string, are therefore up 2, up 2, up 3 and up 3.',
      figure: createFretboard('3:2=A* 1:5=A 3:5=C* 1:8=C'),
    },
    {
      title: 'The B string itself',
      text: 'The last string to learn has **C** at fret 1, **D** and **E** on the first two dots, **F** at 6, **G** at 8 and **A** at 10.\n\nIf you forget one, go back three frets on the D string and name that note instead.',
      figure: createFretboard('2:0=B* 2:1=C 2:3=D 2:5=E 2:6=F 2:8=G 2:10=A 2:12=B*'),
    },
  ],
  task: 'Play an octave from fret 5 of each of the four thickest strings: A, D, G and C. Feel your hand open by one fret for the last two. Your ear will tell you at once if you forget.',
  exercises: [
    { type: 'tapInterval', clue: 'interval', intervals: ['8P'], strings: [4, 3], maxFret: 12 },
    { type: 'tapNote', clue: 'name', notes: NATURAL_NOTES, strings: [2], maxFret: 12 },
    { type: 'nameNote', noteSet: 'naturals', strings: [2], maxFret: 12 },
  ],
});

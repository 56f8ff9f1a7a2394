import { createFretboard, defineLesson, NATURAL_NOTES } from '../authoring';

export const theEStrings = defineLesson({
  order: 14,
  title: 'The E strings',
  summary: 'Name the notes up to fret 12 on both.',
  pages: [
    {
      title: 'Use the dots',
      text: 'Most guitars have markers at frets 3, 5, 7 and 9, and a double one at 12. They are there so that you never have to count from the end.\n\nOn the low E string the first three are **G, A and B**. They spell “gab”.',
      figure: createFretboard('6:3=G 6:5=A 6:7=B'),
    },
    {
      title: 'Fret 12 starts again',
      text: 'Twelve half steps make an octave, so fret 12 is **E** once more. For the high frets, count back from there: **D** is a whole step below, at fret 10, and **C** another whole step below, at fret 8.\n\nThe marker at fret 9 falls between them, on C♯ or D♭.',
      figure: createFretboard('6:0=E* 6:1=F 6:3=G 6:5=A 6:7=B 6:8=C 6:10=D 6:12=E*'),
    },
    {
      title: 'Two for the price of one',
      text: 'The high E string has **the same names at the same frets**, two octaves higher. You have just learnt a third of the neck.\n\nTap a note on one string, then its twin on the other.',
      figure: createFretboard(
        '6:1=F 1:1=F 6:3=G 1:3=G 6:5=A 1:5=A 6:7=B 1:7=B 6:8=C 1:8=C 6:10=D 1:10=D',
      ),
    },
    {
      title: 'Sharps and flats come free',
      text: 'There is no need to memorise the in-between notes. Find the letter, then move one fret.\n\nFor **B♭**, go to B at fret 7 and step back to 6. For **G♯**, go to G at fret 3 and step up to 4.',
      figure: createFretboard('6:3=G 6:4=G♯* 6:6=B♭* 6:7=B'),
    },
  ],
  task: 'Spell words on the low E string, jumping straight to each note: BAG, FACE, CAGE, BADGE. Then spell them on the high E string.',
  exercises: [
    { type: 'tapNote', clue: 'name', notes: NATURAL_NOTES, strings: [6, 1], maxFret: 12 },
    { type: 'nameNote', noteSet: 'naturals', strings: [6, 1], maxFret: 12 },
    {
      type: 'tapNote',
      clue: 'name',
      notes: ['F#', 'G#', 'Ab', 'Bb', 'C#', 'Eb'],
      strings: [6, 1],
      maxFret: 12,
    },
  ],
});

import { createNoteRow, createSounds, defineLesson } from '../authoring';

export const notesAsNumbers = defineLesson({
  order: 26,
  title: 'Notes as numbers',
  summary: 'Name the degrees and hear the home note.',
  pages: [
    {
      title: 'Number the scale',
      text: 'Count the notes of a scale from its root and each gets a number, its **degree**. In C major, C is 1, E is 3 and G is 5. The octave is 1 again.\n\nThe numbers match the intervals you know: degree 3 is a major third above the root, and degree 5 a perfect fifth.',
      figure: createNoteRow('C3 D3 E3 F3 G3 A3 B3 C4', '1 2 3 4 5 6 7 1'),
    },
    {
      title: 'Same job, different note',
      text: 'In G major, G is 1, B is 3 and D is 5. So G, which was 5 a moment ago, has a new job.\n\nThat is why numbers are so useful. “Twinkle, Twinkle” is **1 1 5 5 6 6 5** in every major scale there is.',
      figure: createNoteRow('G3 A3 B3 C4 D4 E4 F#4 G4', '1 2 3 4 5 6 7 1'),
    },
    {
      title: 'Degree 1 is home',
      text: 'A tune that uses the G major scale and comes to rest on G is **in the key of G major**. That home note is also called the **tonic**.\n\nEnding on it sounds like a full stop. Ending elsewhere sounds like a comma.',
      figure: createSounds(
        { label: 'Ending at home, on 1', notes: 'G3 A3 B3 C4 D4 B3 A3 G3' },
        { label: 'Ending away, on 2', notes: 'G3 A3 B3 G3 D4 C4 B3 A3' },
      ),
    },
    {
      title: 'Notes that lean',
      text: 'Degrees 1, 3 and 5 feel steady. The others lean towards them: 2 down to 1, 4 down to 3, 6 down to 5.\n\nDegree 7 leans hardest, being a half step below home. It is called the **leading note**. Play this and try not to sing the last note yourself.',
      figure: createSounds(
        { label: 'Stopping on 7', notes: 'C3 D3 E3 F3 G3 A3 B3' },
        { label: '7, then home', notes: 'B3 C4' },
      ),
    },
  ],
  task: 'On the G string, degrees 1 to 6 are open and frets 2, 4, 5, 7 and 9. Play 1 1 5 5 6 6 5, then 4 4 3 3 2 2 1, singing the numbers. Use the same frets on the D string and you are in D major.',
  exercises: [
    { type: 'nameDegree', clue: 'note', keys: ['C', 'G'], degrees: [1, 2, 3, 4, 5, 6, 7] },
    { type: 'nameDegree', clue: 'note', keys: ['D', 'A', 'F'], degrees: [2, 3, 4, 5, 6, 7] },
    { type: 'identifyAudio', clue: 'home', keys: ['C', 'G', 'D'] },
  ],
});

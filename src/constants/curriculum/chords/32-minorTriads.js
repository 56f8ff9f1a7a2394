import { createChords, createSounds, defineLesson } from '../authoring';

export const minorTriads = defineLesson({
  order: 32,
  title: 'Minor triads',
  summary: 'Change one note and hear the result.',
  pages: [
    {
      title: 'Lift one finger',
      text: 'Play E, then lift your index finger. G♯ drops to G, and you are playing **Em**.\n\nThat is all a **minor triad** is: a major triad with its third lowered by a half step, **1 ♭3 5**. The root and the fifth stay where they are. A small **m** marks it on a chart.',
      figure: createChords('E Em'),
    },
    {
      title: 'Two more for free',
      text: 'In A, the third is C♯ on the B string. Lower it to C and you have **Am**: A, C, E.\n\nIn D, the third is F♯ on the high E string. Lower it to F for **Dm**: D, F, A.',
      figure: createChords('A Am D Dm'),
    },
    {
      title: 'Keep the letter',
      text: 'If the major chord’s third is a natural note, lowering it makes a flat. C is C, E, G, so **Cm** is C, **E♭**, G.\n\nIt is never D♯, though that is the same fret. A triad skips letters, so the third of any C chord is some kind of E.',
      figure: {
        kind: 'row',
        items: [
          { label: 'Cm', caption: 'C·E♭·G', notes: 'C3+Eb3+G3' },
          { label: 'Fm', caption: 'F·A♭·C', notes: 'F3+Ab3+C4' },
          { label: 'Gm', caption: 'G·B♭·D', notes: 'G3+Bb3+D4' },
          { label: 'Bm', caption: 'B·D·F♯', notes: 'B2+D3+F#3' },
        ],
      },
    },
    {
      title: 'Hearing which is which',
      text: 'People say major is happy and minor is sad. Open and shaded may be nearer the mark, since plenty of dance music is minor.\n\nIf you are unsure, sing the chord upwards. A major chord starts like “When the Saints”, and a minor chord like “Greensleeves”.',
      figure: createSounds(
        { label: 'A major', notes: 'A2 C#3 E3 A2+C#3+E3' },
        { label: 'A minor', notes: 'A2 C3 E3 A2+C3+E3' },
      ),
    },
  ],
  task: 'Change between E and Em, A and Am, then D and Dm, a bar on each. After every strum, pluck the one string that changed and name its note.',
  exercises: [
    { type: 'buildChord', clue: 'symbol', chords: 'Am Bm Cm Dm Em Fm Gm F#m' },
    {
      type: 'identifyAudio',
      clue: 'chord',
      chordTypes: ['major', 'minor'],
      roots: ['A', 'C', 'D', 'E', 'G'],
    },
    { type: 'nameChord', clue: 'notes', chords: 'A Am D Dm E Em C Cm G Gm' },
  ],
});

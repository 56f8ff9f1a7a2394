import { createChords, createFretboard, defineLesson } from '../authoring';

export const movableShapes = defineLesson({
  order: 36,
  title: 'Movable shapes',
  summary: 'Place the E and A shapes by their root.',
  pages: [
    {
      title: 'Take the open strings with you',
      text: 'Slide an E chord up a fret and it turns sour, because the open strings stayed behind. Lay your index finger flat across all six to bring them along. That is a **barre**.\n\nEvery note has now risen by a half step, so E has become **F**.',
      figure: createChords('E F'),
    },
    {
      title: 'The E shape',
      text: 'Its root is on the **low E string**, under the barre. Find that note and you have found the chord: fret 3 is G, fret 5 is A, fret 6 is B♭.\n\nThe third is on the G string, one fret above the barre. Lift that finger for the **Em shape**, and A becomes Am.',
      figure: createFretboard('6:5=1* 5:7=5 4:7=1 3:6=3 2:5=5 1:5=1'),
    },
    {
      title: 'The A shape',
      text: 'Do the same with an A chord and the root is on the **A string**. Leave out the low E. Fret 2 is B, fret 3 is C and fret 5 is D.\n\nThis time the third is on the B string. Lower it one fret for the **Am shape**, which at fret 2 gives the Bm that so many songs need.',
      figure: createFretboard('5:3=1* 4:5=5 3:5=1 2:5=3 1:3=5'),
    },
    {
      title: 'Every major and minor chord',
      text: 'Two shapes, each major or minor, give you all 24 chords in two places. Choose whichever is nearer: C♯m is at fret 9 with the Em shape, or fret 4 with the Am shape.\n\nBarres take weeks to ring clearly. Keep the finger close to the fret, roll it slightly onto its side, and rest as soon as your hand aches.',
    },
  ],
  task: 'Start at fret 5, where the strings press down more easily. Play A and Am with the E shapes, then D and Dm with the A shapes. Move everything up two frets and name the four new chords before you play them.',
  exercises: [
    {
      type: 'tapNote',
      clue: 'root',
      chords: 'F F#m Gm Ab Bb Bm Cm C#m Eb',
      strings: [6, 5],
      maxFret: 12,
    },
    { type: 'nameChord', clue: 'barre', chords: 'F F#m G Gm A Am Bb B Bm C Cm C#m D Dm Eb' },
  ],
});

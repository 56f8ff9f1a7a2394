import { ALL_STRINGS, createFretboard, defineLesson, NATURAL_NOTES } from '../authoring';

export const homePosition = defineLesson({
  order: 13,
  title: 'Home position',
  summary: 'Find the natural notes in frets 0 to 3.',
  pages: [
    {
      title: 'One finger for each fret',
      text: 'The first three frets, with the open strings, hold more than two octaves of natural notes. Give fret 1 to your index finger, fret 2 to your middle finger and fret 3 to your ring finger, and your hand never has to move.\n\nBegin with the bass: **E F G** on string 6 and **A B C** on string 5.',
      figure: createFretboard('6:0=E 6:1=F 6:3=G 5:0=A 5:2=B 5:3=C'),
    },
    {
      title: 'The middle pair',
      text: 'The alphabet carries straight on across the strings. The D string has **D E F**, in the same pattern as the A string: open, 2, 3.\n\nThe G string has only **G and A**, because the next note, B, has an open string of its own.',
      figure: createFretboard('4:0=D 4:2=E 4:3=F 3:0=G 3:2=A'),
    },
    {
      title: 'The top pair',
      text: 'Both thin strings go open, 1, 3, because each starts with one of the half-step pairs. The B string gives **B C D**, and the high E gives **E F G**, just like the low E.',
      figure: createFretboard('2:0=B 2:1=C 2:3=D 1:0=E 1:1=F 1:3=G'),
    },
    {
      title: 'Seventeen notes, one alphabet',
      text: 'Here they all are. Tap from the lowest to the highest and you will hear one unbroken climb.\n\nYour chords have been using them all along. The three fingers of the C shape sit on **C, E and C**.',
      figure: createFretboard(
        '6:0=E 6:1=F 6:3=G 5:0=A 5:2=B 5:3=C* 4:0=D 4:2=E* 4:3=F 3:0=G 3:2=A 2:0=B 2:1=C* 2:3=D 1:0=E 1:1=F 1:3=G',
      ),
    },
  ],
  task: 'Play all seventeen notes from low E to high G and back, one finger for each fret, saying every name. Then find all three Gs without counting up to them.',
  exercises: [
    { type: 'tapNote', clue: 'name', notes: NATURAL_NOTES, strings: ALL_STRINGS, maxFret: 3 },
    { type: 'nameNote', noteSet: 'naturals', strings: ALL_STRINGS, maxFret: 3 },
  ],
});

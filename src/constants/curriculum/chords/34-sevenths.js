import { createChoice, createChords, createSounds, defineLesson } from '../authoring';

export const sevenths = defineLesson({
  order: 34,
  title: 'Sevenths',
  summary: 'Tell 7, maj7 and m7 apart.',
  pages: [
    {
      title: 'Skip one more letter',
      text: 'Carry on past 1, 3 and 5 and you reach the seventh. Add the major scale’s own 7, a half step below the octave, and you have a **major seventh** chord: **1 3 5 7**.\n\n**Amaj7** is A, C♯, E, G♯. It is soft and a little wistful.',
      figure: createChords('A Amaj7'),
    },
    {
      title: 'The plain 7',
      text: 'Lower that note again, to a whole step below the octave, for **1 3 5 ♭7**. This is the **dominant seventh**, so common that it is written with just a 7.\n\n**A7** is A, C♯, E, G. Its third and seventh are a tritone apart, which is why it sounds eager to move on.',
      figure: createChords('A7 E7 D7 G7'),
    },
    {
      title: 'The minor seventh',
      text: 'Add the same ♭7 to a minor triad and you have a **minor seventh** chord: **1 ♭3 5 ♭7**.\n\n**Am7** is A, C, E, G. It is mellower than Am, and it can nearly always stand in for it.',
      figure: createChords('Am Am7 Dm7'),
    },
    {
      title: 'Reading the names',
      text: 'Two rules sort out all three. An **m** describes the third. A **maj** describes the seventh. With no maj, the seventh is the flat one.\n\nSo C7 has B♭, while Cmaj7 has B. If a seventh chord is too hard to reach in time, play the triad underneath: it will still fit.',
      figure: createSounds(
        { label: 'Cmaj7: C, E, G, B', notes: 'C3 E3 G3 B3 C3+E3+G3+B3' },
        { label: 'C7: C, E, G, B♭', notes: 'C3 E3 G3 Bb3 C3+E3+G3+Bb3' },
        { label: 'Cm7: C, E♭, G, B♭', notes: 'C3 Eb3 G3 Bb3 C3+Eb3+G3+Bb3' },
      ),
    },
  ],
  task: 'Play A, Amaj7, A7 and then D, a bar each. Follow the G string as it falls from fret 2 to fret 1 to open: octave, major seventh, minor seventh. Notice how badly A7 wants that D.',
  exercises: [
    {
      type: 'buildChord',
      clue: 'symbol',
      chords: 'C7 G7 D7 A7 E7 Cmaj7 Fmaj7 Gmaj7 Amaj7 Am7 Dm7 Em7',
    },
    { type: 'nameChord', clue: 'notes', chords: 'C7 G7 D7 A7 Cmaj7 Fmaj7 Dmaj7 Am7 Dm7 Em7' },
    createChoice(
      'Which note is different between **G7** and **Gmaj7**?',
      'The seventh',
      ['The third', 'The fifth', 'The root'],
      'G7 has F and Gmaj7 has F♯. Both are built on a G major triad.',
    ),
    createChoice(
      'Which note is different between **A7** and **Am7**?',
      'The third',
      ['The seventh', 'The fifth', 'The root'],
      'A7 has C♯ and Am7 has C. Both have G as the seventh.',
    ),
    createChoice(
      'You do not know a shape for **Bm7**. What can you play instead?',
      'Bm',
      ['B', 'B7', 'Bmaj7'],
      'Drop the seventh and keep the triad. The others have a major third, which would clash.',
    ),
  ],
});

import {
  createChordRow,
  createChords,
  createFretboard,
  createSounds,
  defineLesson,
} from '../authoring';

export const majorTriads = defineLesson({
  order: 31,
  title: 'Major triads',
  summary: 'Spell the root, third and fifth.',
  pages: [
    {
      title: 'Play one, skip one',
      text: 'Take degrees **1, 3 and 5** of a major scale and sound them together. That three-note chord is a **major triad**, and its notes are called the **root**, the **third** and the **fifth**.\n\nFrom C major you get C, E and G. On a chart, a letter on its own always means the major chord.',
      figure: createSounds(
        { label: 'One at a time', notes: 'C3 E3 G3' },
        { label: 'Together', notes: 'C3+E3+G3' },
        { label: 'As a strummed C chord', chords: 'C' },
      ),
    },
    {
      title: 'Letters first, then frets',
      text: 'To spell one without writing out a scale, take every other letter. For D, that is D, F, A. Then check the sizes: the third must be **4 half steps** above the root and the fifth **7**.\n\nD to F is only 3, so raise it. D major is **D, F♯, A**.',
      figure: createFretboard('4:0=D* 4:4=F♯ 4:7=A'),
    },
    {
      title: 'Three families',
      text: '**C, F and G** use only natural notes. **D, E and A** each have a sharp in the middle: F♯, G♯ and C♯.\n\nThe two kinds of B are the odd ones. **B** is B, D♯, F♯, and **B♭** is B♭, D, F.',
      figure: createChordRow(
        'C F G D E A B Bb',
        'C·E·G F·A·C G·B·D D·F♯·A E·G♯·B A·C♯·E B·D♯·F♯ B♭·D·F',
      ),
    },
    {
      title: 'Order does not matter',
      text: 'Guitar shapes repeat and shuffle the three notes to suit the hand. This **E** reads E B E G♯ B E, and this **A** reads A E A C♯ E.\n\nTo name a jumble of notes, rearrange them until they skip letters. E, G, C becomes C, E, G, and the first one is the root.',
      figure: createChords('E A'),
    },
  ],
  task: 'Learn the E and A shapes. Pluck each string in turn and say whether it is the root, the third or the fifth. In each shape, the third appears only once. Which finger is holding it?',
  exercises: [
    { type: 'buildChord', clue: 'symbol', chords: 'C D E F G A B Bb' },
    { type: 'nameChord', clue: 'notes', chords: 'C D E F G A B Bb' },
    { type: 'nameChord', clue: 'diagram', chords: 'E A C G D' },
  ],
});

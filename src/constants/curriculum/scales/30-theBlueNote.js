import {
  createChoice,
  createFretboard,
  createNoteRow,
  createSounds,
  defineLesson,
} from '../authoring';

export const theBlueNote = defineLesson({
  order: 30,
  title: 'The blue note',
  summary: 'Add the flat fifth to the minor pentatonic.',
  pages: [
    {
      title: 'One drop of trouble',
      text: 'The minor pentatonic is safe. To give it some grit, fill the gap between 4 and 5 with the **♭5**, known as the **blue note**.\n\nThe six notes make the **blues scale**: 1 ♭3 4 ♭5 5 ♭7. One letter now has to appear twice, so in A we write E♭ and then E.',
      figure: createNoteRow('A2 C3 D3 Eb3 E3 G3', '1 ♭3 4 ♭5 5 ♭7'),
    },
    {
      title: 'An old acquaintance',
      text: 'The blue note is six half steps above the root. It is the **tritone**, and you find it the same way: next string, up one fret.\n\nOr find the fifth and step back a fret. In the box for A it appears twice.',
      figure: createFretboard(
        '6:5=1* 6:8=♭3 5:5=4 5:6=♭5 5:7=5 4:5=♭7 4:7=1* 3:5=♭3 3:7=4 3:8=♭5 2:5=5 2:8=♭7 1:5=1*',
      ),
    },
    {
      title: 'Pass through it',
      text: 'Stop on the blue note and it sounds like a mistake. Slide through it on the way to 4 or 5 and it sounds like the blues.\n\nA note used in that way is a **passing note**. Compare these.',
      figure: createSounds(
        { label: 'Passing down to home', notes: 'E3 Eb3 D3 C3 A2' },
        { label: 'Passing up to the fifth', notes: 'A2 C3 D3 Eb3 E3' },
        { label: 'Stuck on the blue note', notes: 'A2 C3 Eb3 A2+Eb3' },
      ),
    },
    {
      title: 'In E, with open strings',
      text: 'Slide the box down until your index finger falls off the end, and the open strings do its work. This is **E blues**, a favourite with guitarists for a century.\n\nThe fifth is B, so the blue note is **B♭**.',
      figure: createFretboard('6:0=E* 6:3=G 5:0=A 5:1=B♭ 5:2=B 4:0=D 4:2=E*'),
    },
  ],
  task: 'On the A string play fret 2, fret 1 and open, then fret 3 of the low E string and the open low E. That is 5, ♭5, 4, ♭3, 1. Repeat it with a steady foot, and change the rhythm until it sounds like yours.',
  exercises: [
    {
      type: 'tapNote',
      clue: 'blueNote',
      roots: ['E', 'G', 'A', 'B', 'C', 'D'],
      strings: [5, 3],
      maxFret: 12,
    },
    { type: 'buildScale', scales: ['blues'], roots: ['A', 'E', 'D', 'G', 'B', 'C'] },
    createChoice(
      'Which degree turns the minor pentatonic into the blues scale?',
      '♭5',
      ['♭6', '2', '7'],
      'It fills the gap between 4 and 5.',
    ),
    createChoice(
      'What is the interval from the root up to the blue note?',
      'A tritone',
      ['A perfect fifth', 'A perfect fourth', 'A minor third'],
      'It is six half steps, one less than the perfect fifth.',
    ),
    createChoice(
      'How is the blue note usually played?',
      'In passing, on the way to 4 or 5',
      ['As the last note of a song', 'In place of the root'],
      'It is tense, so it sounds best when it moves on.',
    ),
  ],
});

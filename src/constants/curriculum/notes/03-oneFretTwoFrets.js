import {
  ALL_STRINGS,
  createChoice,
  createFretboard,
  createSounds,
  defineLesson,
} from '../authoring';

export const oneFretTwoFrets = defineLesson({
  order: 3,
  title: 'One fret, two frets',
  summary: 'Tell half steps from whole steps, and find B–C and E–F.',
  pages: [
    {
      title: 'The smallest move',
      text: 'The metal strips across the neck are **frets**, numbered from the tuning end. To play fret 1, press just behind the first strip. Each fret towards the body raises the note by a **half step**, also called a semitone.\n\nOpen to fret 1 is a half step too. Try these.',
      figure: createFretboard('5:0=0 5:1=1 5:2=2 5:3=3'),
    },
    {
      title: 'Two halves make a whole',
      text: 'Move two frets and you have gone a **whole step**, also called a tone. The open A string to fret 2 is a whole step, and it takes you to the next letter, B.\n\nA half step creeps. A whole step walks.',
      figure: createSounds(
        { label: 'A half step', notes: 'A2 Bb2' },
        { label: 'A whole step', notes: 'A2 B2' },
      ),
    },
    {
      title: 'The letters are unevenly spaced',
      text: 'Most neighbouring letters are a whole step apart, with a spare fret between them. Two pairs are not: **B to C** and **E to F** are only a half step.\n\nLook for the two places where the dots touch.',
      figure: createFretboard('5:0=A 5:2=B 5:3=C 5:5=D 5:7=E 5:8=F 5:10=G 5:12=A'),
    },
    {
      title: 'Now you can work notes out',
      text: 'That one fact unlocks every string. Start from the open note and move two frets for each letter, but only one after B or E.\n\nOn the low E string, F is right next door at fret 1. G is a whole step on, at fret 3, and A is at fret 5.',
      figure: createFretboard('6:0=E 6:1=F 6:3=G 6:5=A'),
    },
  ],
  task: 'On the A string, play open, then frets 2, 3, 5, 7, 8, 10 and 12, naming each note. Say “half” whenever you move only one fret. If a note buzzes, slide your fingertip closer to the fret.',
  exercises: [
    { type: 'tapInterval', clue: 'steps', strings: ALL_STRINGS, maxFret: 5 },
    createChoice(
      'How far is it from **B** up to **C**?',
      'A half step',
      ['A whole step', 'An octave'],
      'B and C are one of the two pairs with no fret between them.',
    ),
    createChoice(
      'How far is it from **F** up to **G**?',
      'A whole step',
      ['A half step', 'An octave'],
      'Only B–C and E–F are half steps.',
    ),
    createChoice(
      'Which pair is only one fret apart?',
      'E and F',
      ['A and B', 'C and D', 'G and A'],
      'The close pairs are B–C and E–F. All the others are two frets apart.',
    ),
    createChoice(
      'How many frets make a **whole step**?',
      'Two',
      ['One', 'Three', 'Four'],
      'Each fret is a half step, and two halves make a whole.',
    ),
    createChoice(
      'C is at fret 3 of the A string. Where is **D**?',
      'Fret 5',
      ['Fret 4', 'Fret 2', 'Fret 6'],
      'C to D is a whole step, so go up two frets.',
    ),
    createChoice(
      'Which note is at fret 1 of the **B string**?',
      'C',
      ['A', 'D', 'F'],
      'B to C is a half step, which is one fret.',
    ),
    createChoice(
      'You go up a whole step from fret 3. Where are you?',
      'Fret 5',
      ['Fret 4', 'Fret 1', 'Fret 6'],
      'Up means towards the body, and a whole step is two frets.',
    ),
  ],
});

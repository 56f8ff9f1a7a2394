import { createChoice, createFretboard, createSounds, defineLesson } from '../authoring';

export const upsideDown = defineLesson({
  order: 24,
  title: 'Upside down',
  summary: 'Invert an interval.',
  pages: [
    {
      title: 'Swap the notes over',
      text: 'C up to G is a fifth. Lift the C by an octave, so that G is underneath, and you have G up to C: a fourth. Turning an interval over like this is **inverting** it.\n\nThe two pieces always make one octave, so their half steps **add up to 12**. Here, 7 and 5.',
      figure: createFretboard('5:3=C* 4:5=G 3:5=C*'),
    },
    {
      title: 'The rule of nine',
      text: 'The interval numbers **add up to 9**, because the middle note is counted twice.\n\nSeconds become sevenths, thirds become sixths and fourths become fifths, and the other way round.',
      figure: createSounds(
        { label: 'A second, then a seventh', notes: 'C3+D3 D3+C4' },
        { label: 'A third, then a sixth', notes: 'C3+E3 E3+C4' },
        { label: 'A fourth, then a fifth', notes: 'C3+F3 F3+C4' },
      ),
    },
    {
      title: 'Major turns to minor',
      text: 'A bigger slice of the octave leaves a smaller remainder, so **major becomes minor** and minor becomes major. C up to E is a major third; E up to C is a minor sixth.\n\n**Perfect stays perfect**. The tritone is exactly half an octave, so it turns into another tritone.',
      figure: createFretboard('5:3=C* 4:2=E 3:5=C*'),
    },
    {
      title: 'Why guitarists care',
      text: 'Going up by an interval reaches the same note name as going **down** by its inversion. So you can always take the shorter road.\n\nNeed the note a fifth above D? Go down a fourth instead: the next thicker string, same fret. Both are A. Bass players live on this move.',
      figure: createFretboard('5:5=D* 4:7=A 6:5=A'),
    },
  ],
  task: 'Play C at fret 3 of the A string, then the G above it at fret 5 of the D string. Now play C and the G below it at fret 3 of the low E. Alternate C and low G on the beat, and you have a country bass line.',
  exercises: [
    { type: 'nameInterval', clue: 'inversion', intervals: ['2m', '2M', '3m', '3M', '4P'] },
    { type: 'nameInterval', clue: 'inversion', intervals: ['4A', '5P', '6m', '6M', '7m'] },
    createChoice(
      'An interval and its inversion add up to how many half steps?',
      '12',
      ['7', '8', '9'],
      'Together they fill one octave. It is the interval numbers that add up to 9.',
    ),
    createChoice(
      'Which interval stays the same size when you invert it?',
      'The tritone',
      ['The perfect fifth', 'The major third', 'The perfect fourth'],
      'Six half steps is exactly half an octave.',
    ),
    createChoice(
      'Going up a **perfect fifth** reaches the same note name as going down by what?',
      'A perfect fourth',
      ['A perfect fifth', 'A major third', 'A tritone'],
      'Seven half steps up and five down land an octave apart.',
    ),
    createChoice(
      'What does a **minor** interval become when it is inverted?',
      'Major',
      ['Minor', 'Perfect'],
      'A smaller slice of the octave leaves a larger one.',
    ),
    createChoice(
      'What is the quickest way to name the note a **minor seventh** above G?',
      'Go down a whole step',
      ['Go down a half step', 'Go up a whole step'],
      'A minor seventh inverts to a major second, and a whole step below G is F.',
    ),
  ],
});

import { createFretboard, createSounds, defineLesson } from '../authoring';

export const twoKindsOfThird = defineLesson({
  order: 20,
  title: 'Two kinds of third',
  summary: 'Find and hear major and minor thirds.',
  pages: [
    {
      title: 'One fret changes the mood',
      text: 'A **major third** is 4 half steps, such as C up to E. A **minor third** is 3, such as C up to E♭. It is spelt E♭ because a third must cover three letters: C, D, E.\n\nMost people hear the major as bright and the minor as shaded.',
      figure: createSounds(
        { label: 'Major third: C and E', notes: 'C3 E3 C3+E3' },
        { label: 'Minor third: C and E♭', notes: 'C3 Eb3 C3+Eb3' },
      ),
    },
    {
      title: 'The major third under your fingers',
      text: 'Crossing to the next thinner string at the same fret adds five half steps. You want four, so go **back one fret**.\n\nYou already play this shape. It is the lowest two notes of both your G chord and your C chord.',
      figure: createFretboard('6:3=G* 5:2=B 5:7=E* 4:6=G♯'),
    },
    {
      title: 'The minor third',
      text: 'For three half steps, cross to the next string and go **back two frets**. Or stay on your string and go up three; the note is the same.\n\nFrom the G string to the B string, remember the shift. There the major third is at the same fret, and the minor third is one back.',
      figure: createFretboard('6:5=A* 5:3=C 6:8=C'),
    },
    {
      title: 'Give each one a tune',
      text: 'The quickest way to recognise an interval is to know a song that starts with it.\n\n“When the Saints Go Marching In” opens with a **major** third. “Greensleeves” opens with a **minor** third. When you hear two notes, try carrying on with each tune and see which fits.',
      figure: createSounds(
        { label: 'When the Saints', notes: 'C3 E3 F3 G3' },
        { label: 'Greensleeves', notes: 'A2 C3 D3 E3' },
      ),
    },
  ],
  task: 'Play A at fret 5 of the low E string. Sing “Oh when” from “When the Saints”, then play the major third to check your second note. Lower it by a fret and sing that. Try it from three other notes.',
  exercises: [
    {
      type: 'tapInterval',
      clue: 'interval',
      intervals: ['3m', '3M'],
      strings: [6, 5, 4],
      maxFret: 8,
    },
    { type: 'identifyAudio', clue: 'interval', intervals: ['3m', '3M'] },
    { type: 'nameInterval', clue: 'notes', intervals: ['2M', '3m', '3M'] },
  ],
});

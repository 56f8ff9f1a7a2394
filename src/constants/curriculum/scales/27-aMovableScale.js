import { createFretboard, defineLesson } from '../authoring';

export const aMovableScale = defineLesson({
  order: 27,
  title: 'A movable scale',
  summary: 'Play one pattern from any root.',
  pages: [
    {
      title: 'Fold it across the strings',
      text: 'A scale along one string shows the steps, but it is a long walk. Folded across three strings, it fits inside four frets.\n\nThis is G major, marked in degrees. Start with your **middle finger** on the root and give each finger its own fret.',
      figure: createFretboard('6:3=1* 6:5=2 5:2=3 5:3=4 5:5=5 4:2=6 4:4=7 4:5=1*'),
    },
    {
      title: 'You know its landmarks',
      text: 'The pattern is your interval shapes, all at once. On the string next to the root, **3** is one fret back, **4** is straight across and **5** is two frets up. The octave is where it always is.\n\nLearn where these sit, and you can go to a degree without running up the scale.',
      figure: createFretboard('6:3=1* 5:2=3 5:3=4 5:5=5 4:5=1*'),
    },
    {
      title: 'Slide it',
      text: 'There are no open strings in it, so the pattern is **movable**. Put the root on A, at fret 5, and you have A major.\n\nYour fingers do nothing new, yet all three sharps turn up in the right places.',
      figure: createFretboard('6:5=A* 6:7=B 5:4=C♯ 5:5=D 5:7=E 4:4=F♯ 4:6=G♯ 4:7=A*'),
    },
    {
      title: 'Or move it over a string',
      text: 'The pattern is the same with its root on the A string, because it still stops short of the B string.\n\nThis is D major. When you cannot remember which notes a scale has, picture the pattern and read them off.',
      figure: createFretboard('5:5=D* 5:7=E 4:4=F♯ 4:5=G 4:7=A 3:4=B 3:6=C♯ 3:7=D*'),
    },
  ],
  task: 'Play the pattern up and down from G and from A on the low E string, then from C and from D on the A string. Finish with B♭, at fret 6 of the low E, and name its notes as you go. It has two flats.',
  exercises: [
    { type: 'buildScale', scales: ['major'], roots: ['G', 'A', 'Bb', 'C', 'D', 'E'] },
    {
      type: 'tapNote',
      clue: 'degree',
      keys: ['G', 'A', 'Bb'],
      degrees: [3, 4, 5],
      strings: [5],
      maxFret: 9,
    },
    {
      type: 'tapNote',
      clue: 'degree',
      keys: ['C', 'D', 'E'],
      degrees: [3, 4, 5],
      strings: [4],
      maxFret: 9,
    },
    {
      type: 'tapNote',
      clue: 'degree',
      keys: ['G', 'A', 'Bb'],
      degrees: [6, 7],
      strings: [4],
      maxFret: 9,
    },
  ],
});

import { createChart, createChordRow, defineLesson } from '../authoring';

export const chartsInNumbers = defineLesson({
  order: 43,
  title: 'Charts in numbers',
  summary: 'Convert chords to numbers and back.',
  pages: [
    {
      title: 'One chart for every key',
      text: 'Studio players in Nashville grew tired of rewriting charts for each singer, so they wrote the numbers down instead. The **Nashville number system** is what you already know, in ordinary figures.\n\nA number alone is a major chord, and **m** makes it minor. I – V – vi – IV becomes **1 5 6m 4**.',
      figure: createChart(
        { label: 'In G', bars: 'G | D | Em | C' },
        { label: 'In numbers', bars: '1 | 5 | 6m | 4' },
      ),
    },
    {
      title: 'Into numbers',
      text: 'Find the key, write out its scale, and replace each root with its degree. Whatever followed the letter follows the number, so in D, Em becomes 2m and Asus4 becomes 5sus4.\n\nA seventh is written small and high, as in 5⁷, so that nobody reads it as fifty-seven.',
      figure: createChordRow('D Em F#m G A Bm', '1 2m 3m 4 5 6m'),
    },
    {
      title: 'And back out',
      text: 'Someone calls “one, six minor, two minor, five, in A”. Count along A major: 1 is A, 6 is F♯, 2 is B and 5 is E.\n\nThe usual slip is forgetting the key signature. In A, 6m is **F♯m**, never Fm.',
      figure: createChordRow('A F#m Bm E', '1 6m 2m 5'),
    },
    {
      title: 'Bass notes and guests',
      text: 'A bass note takes a number too. In G, D/F♯ is **5/7**: the 5 chord over degree 7. In C, C/E is **1/3**.\n\nA root from outside the scale takes a flat or a sharp. In G, an F chord is **♭7**.',
      figure: createChart(
        { label: 'In G', bars: 'G | D/F♯ | F | C' },
        { label: 'In numbers', bars: '1 | 5/7 | ♭7 | 4' },
      ),
    },
  ],
  task: 'Write the verse of a song you know in numbers. Put the original away and play it from the numbers, first in its own key and then in another that has chords you like.',
  exercises: [
    {
      type: 'nameDegree',
      clue: 'progression',
      keys: ['C', 'G', 'D', 'A', 'E'],
      progressions: ['1 5 6 4', '1 6 2 5', '1 3 4 5', '1 4 6 5', '1 2 4 5'],
      numbering: 'nashville',
    },
    {
      type: 'transposeChords',
      clue: 'numbers',
      keys: ['C', 'G', 'D', 'A', 'F'],
      progressions: ['1 4 5', '1 6 2 5', '6 4 1 5', '1 3 4 5', '1 5/7 6'],
    },
    {
      type: 'nameDegree',
      clue: 'chord',
      keys: ['D', 'A', 'E', 'F'],
      degrees: [2, 3, 4, 5, 6],
      numbering: 'nashville',
    },
  ],
});

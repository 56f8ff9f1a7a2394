import {
  createChart,
  createChoice,
  createChordRow,
  createFretboard,
  createOrdering,
  createSounds,
  defineLesson,
} from '../authoring';

export const awayAndHome = defineLesson({
  order: 39,
  title: 'Away and home',
  summary: 'Use I, IV and V, including the twelve-bar blues.',
  pages: [
    {
      title: 'Three chords, three jobs',
      text: 'A series of chords is a **progression**, and it works like a sentence. **I**, the tonic, is home. **IV**, the subdominant, is a step outside. **V**, the dominant, is the moment you turn back.\n\nBetween them they hold all seven notes of the scale, so three chords can accompany a great many tunes.',
      figure: createChordRow('G C D', 'I IV V'),
    },
    {
      title: 'Full stops and commas',
      text: 'V contains the leading note, so it pulls towards I. Make it a dominant seventh, **V7**, and it pulls harder. That is where the chord got its name.\n\nThe way a phrase ends is its **cadence**. V to I is a full stop. IV to I is a gentle “amen”. Stopping on V is a comma.',
      figure: createSounds(
        { label: 'Full stop: I, IV, V7, I', chords: 'G C D7 G' },
        { label: 'Amen: I, IV, I', chords: 'G C G' },
        { label: 'Comma: I, IV, V', chords: 'G C D' },
      ),
    },
    {
      title: 'Find them on the neck',
      text: 'Put the root of I on the low E string. The root of **IV** is straight across on the A string, and the root of **V** is two frets above that.\n\nIn A that gives A, D and E. Slide the same L shape anywhere for another key.',
      figure: createFretboard('6:5=A* 5:5=D 5:7=E'),
    },
    {
      title: 'The twelve-bar blues',
      text: 'The most famous three-chord sentence has three lines of four bars. It stays on I, goes to **IV in bar 5** and comes back, then reaches **V in bar 9** and walks home through IV.\n\nHere it is in A. The V in the last bar is the **turnaround**, which sends you back to the top. Blues players often make all three chords sevenths.',
      figure: createChart(
        { label: 'I, I, I, I', bars: 'A | % | % | %' },
        { label: 'IV, IV, I, I', bars: 'D | % | A | %' },
        { label: 'V, IV, I, V', bars: 'E | D | A | E' },
      ),
    },
  ],
  task: 'Play the twelve-bar blues in A with A7, D7 and E7, four strums to the bar. Go round twice, and finish on A7. Then work out I, IV and V in G and play it there without writing anything down.',
  exercises: [
    {
      type: 'nameDegree',
      clue: 'chord',
      keys: ['C', 'G', 'D', 'A', 'E', 'F'],
      degrees: [4, 5],
      numbering: 'roman',
    },
    {
      type: 'nameDegree',
      clue: 'progression',
      keys: ['C', 'G', 'D', 'A', 'E'],
      progressions: ['1 4 5', '1 5 4', '5 4 1', '4 5 1'],
      numbering: 'roman',
    },
    createOrdering(
      'Put the three lines of a twelve-bar blues in order',
      'I – I – I – I, IV – IV – I – I, V – IV – I – V',
      'IV arrives in bar 5 and V in bar 9.',
    ),
    createOrdering(
      'In **E major**, put these in the order I, IV, V',
      'E, A, B',
      'A is a fourth above E, and B is a fifth above.',
    ),
    createOrdering(
      'Order bars 9, 10 and 11 of a twelve-bar blues in **G**',
      'D, C, G',
      'The last line walks home: V, IV, I.',
    ),
    createChoice(
      'Which change sounds most like a full stop?',
      'V to I',
      ['I to V', 'I to IV', 'IV to V'],
      'The leading note in V rises to the home note.',
    ),
    createChoice(
      'In a twelve-bar blues in **E**, which chord starts bar 5?',
      'A',
      ['E', 'B', 'D'],
      'Bar 5 goes to IV, which in E is A.',
    ),
  ],
});

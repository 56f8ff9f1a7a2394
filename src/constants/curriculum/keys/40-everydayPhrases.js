import { createChart, createSounds, defineLesson } from '../authoring';

export const everydayPhrases = defineLesson({
  order: 40,
  title: 'Everyday phrases',
  summary: 'Recognise I–V–vi–IV and ii–V–I.',
  pages: [
    {
      title: 'The four chords',
      text: 'Every language has stock phrases, and pop’s favourite is **I – V – vi – IV**. It opens “Let It Be” and carries “With or Without You”.\n\nIn C it is C, G, Am, F. The minor chord comes third, like a cloud crossing the sun.',
      figure: createSounds(
        { label: 'In C: C, G, Am, F', chords: 'C G Am F' },
        { label: 'In G: G, D, Em, C', chords: 'G D Em C' },
      ),
    },
    {
      title: 'Same words, new order',
      text: 'Put the minor chord second and you have **I – vi – IV – V**, the 1950s sound of “Stand by Me”.\n\nPut it first, **vi – IV – I – V**, and the same four chords turn brooding. So when you listen, ask one question: **where does the minor chord fall?**',
      figure: createSounds(
        { label: 'Minor second in line: I, vi, IV, V', chords: 'G Em C D' },
        { label: 'Minor first: vi, IV, I, V', chords: 'Em C G D' },
      ),
    },
    {
      title: 'Two, five, one',
      text: '**ii – V – I** is how jazz and old standards come home. Each root falls by a fifth to the next, which is the strongest move there is, twice running.\n\nIt starts on a minor chord and ends at rest. Sevenths make it smoother without changing the numbers.',
      figure: createSounds(
        { label: 'Plain: Am, D, G', chords: 'Am D G' },
        { label: 'With sevenths: Am7, D7, G', chords: 'Am7 D7 G' },
      ),
    },
    {
      title: 'Read phrases, not letters',
      text: 'A fluent reader takes in whole phrases. These two lines look unrelated until you number them, and then they are both I – V – vi – IV.\n\nLearn a song as “the four chords, in D” and there is one thing to remember.',
      figure: createChart(
        { label: 'In D', bars: 'D | A | Bm | G' },
        { label: 'In A', bars: 'A | E | F♯m | D' },
      ),
    },
  ],
  task: 'Loop G, D, Em, C with your favourite strum, and hum until a song you know turns up. Reorder it as G, Em, C, D and find another. End your performance with Am, D, G.',
  exercises: [
    {
      type: 'nameDegree',
      clue: 'progression',
      keys: ['C', 'G', 'D', 'A'],
      progressions: ['1 5 6 4', '1 6 4 5', '6 4 1 5', '1 6 2 5'],
      numbering: 'roman',
    },
    {
      type: 'identifyAudio',
      clue: 'progression',
      keys: ['C', 'G', 'D'],
      progressions: ['1 5 6 4', '1 6 4 5', '6 4 1 5', '2 5 1'],
    },
    {
      type: 'nameDegree',
      clue: 'chord',
      keys: ['C', 'G', 'D', 'A', 'F'],
      degrees: [2, 5, 6],
      numbering: 'roman',
    },
  ],
});

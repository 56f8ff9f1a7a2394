import { createChart, createChoice, createSounds, defineLesson } from '../authoring';

export const readingAChart = defineLesson({
  order: 11,
  title: 'Reading a chart',
  summary: 'Find where each chord starts and ends.',
  pages: [
    {
      title: 'A map of the chords',
      text: 'A **chart** tells you which chord to play and when. It leaves the tune to your memory and the strumming to your taste.\n\nRead it left to right. A chord alone in a bar starts on beat 1 and lasts the whole bar, so in 4/4 each of these gets four beats.',
      figure: createChart({ bars: 'G | Em | C | D' }),
    },
    {
      title: 'When nothing changes',
      text: 'A chord lasts until the next one replaces it. The sign **%** means “the same as the bar before”.\n\nHere G lasts two bars, which is eight beats in 4/4 or six in 3/4. If you ever meet **N.C.**, it means no chord: stop playing, but keep counting.',
      figure: createChart({ bars: 'G | % | C | D' }),
    },
    {
      title: 'Two chords in a bar',
      text: 'Unless the chart says otherwise, two chords in a bar of 4/4 **share it equally**. The first takes beats 1 and 2, and the second arrives on beat 3.\n\nSo this line is four beats of G, two of Em, two of C and eight of D.',
      figure: createChart({ bars: 'G | Em C | D | %' }),
    },
    {
      title: 'Hear the difference',
      text: 'Here are two ways to fit G, C and D into two bars of 4/4, with one strum on each beat. Count along, and notice which beat each change lands on.\n\nThe chords and their order are the same. Only the bar lines tell you which one the song wants.',
      figure: createSounds(
        { label: 'G for a bar, then C and D share one', chords: 'G G G G C C D D' },
        { label: 'G and C share a bar, then D has one', chords: 'G G C C D D D D' },
      ),
    },
    {
      title: 'Chords over words',
      text: 'Many charts put the chords above the lyrics. You change on the **syllable under the chord**, which may be in the middle of a line or even a word.\n\nThe space on the page says nothing about time. A bar with five words lasts exactly as long as a bar with one.',
      figure: createChart({
        bars: 'G | Em | C | D',
        lyrics: 'Leave a little light on, | love, | I am nearly | home',
      }),
    },
  ],
  task: 'Play the line G, Em and C sharing a bar, then two bars of D, with one downstroke on each beat. Count aloud. If a change is not ready in time, strum anyway: arriving on the beat matters more than arriving clean.',
  exercises: [
    { type: 'countBars', clue: 'chordLength', timeSignatures: ['4/4'] },
    { type: 'countBars', clue: 'chordLength', timeSignatures: ['3/4'] },
    createChoice(
      'What does **%** mean in a bar?',
      'Play the previous bar again',
      ['Stop playing', 'Play at half speed'],
      'It saves writing the same chord twice.',
    ),
    createChoice(
      'C and D share a bar of 4/4. On which beat does **D** start?',
      'Beat 3',
      ['Beat 1', 'Beat 2', 'Beat 4'],
      'C takes beats 1 and 2, and D takes 3 and 4.',
    ),
    createChoice(
      'What does **N.C.** ask you to do?',
      'Play nothing and keep counting',
      ['Keep the same chord', 'Play a C chord'],
      'It stands for “no chord”.',
    ),
    createChoice(
      'A chord is printed above the middle of a word. When do you change?',
      'On that syllable',
      ['At the start of the line', 'After the word ends'],
      'The chord sits over the syllable where it begins.',
    ),
    createChoice(
      'One bar has six words and the next has one. Which lasts longer?',
      'They are the same length',
      ['The one with six words', 'The one with one word'],
      'Beats decide the length of a bar, however many words it holds.',
    ),
  ],
});

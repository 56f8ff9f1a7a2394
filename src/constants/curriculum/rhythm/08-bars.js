import { createChart, createChoice, createRhythm, createSounds, defineLesson } from '../authoring';

export const bars = defineLesson({
  order: 8,
  title: 'Bars',
  summary: 'Group beats in fours and threes.',
  pages: [
    {
      title: 'Some beats lean harder',
      text: 'Speech has stressed syllables, and music has stressed beats. The stress comes round regularly: **ONE** two three four, **ONE** two three four.\n\nEach group is a **bar**, and its first beat is the strongest. The higher click marks it here.',
      figure: createRhythm('4/4', 90, 'x-x-x-x- x-x-x-x-'),
    },
    {
      title: 'Counting in three',
      text: 'A waltz goes **ONE** two three, **ONE** two three. So do “Happy Birthday” and “Amazing Grace”.\n\nThe beats are as even as before. There is no pause after three; the next bar simply arrives sooner.',
      figure: createRhythm('3/4', 100, 'x-x-x- x-x-x-'),
    },
    {
      title: 'The two numbers',
      text: 'A **time signature** tells you the grouping. In **4/4**, said “four four”, each bar has four beats. In **3/4** it has three. The lower 4 names the kind of note that gets a beat, which is the next lesson.\n\nOn paper, upright **bar lines** divide the bars. These four bars hold 16 beats in 4/4, or 12 in 3/4.',
      figure: createChart({ bars: 'G | Em | C | D' }),
    },
    {
      title: 'Finding beat one',
      text: 'Listen for the bass. Guitarists often pluck the lowest note of the chord on beat 1 and strum the other beats.\n\nCall the bass note “one” and keep counting until it returns. The last number you said is the number of beats in the bar.',
      figure: createSounds(
        {
          label: 'In three: bass, strum, strum',
          notes: 'G2 G3+B3+G4 G3+B3+G4 G2 G3+B3+G4 G3+B3+G4',
        },
        {
          label: 'In four: bass, strum, strum, strum',
          notes: 'G2 G3+B3+G4 G3+B3+G4 G3+B3+G4 G2 G3+B3+G4 G3+B3+G4 G3+B3+G4',
        },
      ),
    },
  ],
  task: 'Hold G. Pluck the low E string on beat 1 and strum beats 2, 3 and 4, for four bars. Then drop one strum to make it a waltz. Afterwards, put on a favourite song and find out which way it counts.',
  exercises: [
    { type: 'countBars', clue: 'beats', timeSignatures: ['3/4', '4/4'] },
    { type: 'identifyAudio', clue: 'meter', timeSignatures: ['3/4', '4/4'] },
    createChoice(
      'Which beat of a bar is usually the strongest?',
      'The first',
      ['The second', 'The last'],
      'The stress on beat 1 is what makes the beats fall into bars.',
    ),
    createChoice(
      'What does the **3** in 3/4 tell you?',
      'Three beats in each bar',
      ['Three bars in each line', 'Three chords in the song'],
      'The upper number gives the grouping.',
    ),
    createChoice(
      'Which time signature is a waltz in?',
      '3/4',
      ['4/4', 'Either 3/4 or 4/4'],
      'A waltz counts ONE two three.',
    ),
    createChoice(
      'In 3/4, what comes straight after beat 3?',
      'Beat 1 of the next bar',
      ['A silent beat 4', 'A short pause'],
      'The pulse never stops at a bar line.',
    ),
  ],
});

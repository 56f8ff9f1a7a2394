import { createChoice, createRhythm, createSounds, defineLesson } from '../authoring';

export const thePulse = defineLesson({
  order: 7,
  title: 'The pulse',
  summary: 'Keep a beat and understand BPM.',
  pages: [
    {
      title: 'The thing your foot taps',
      text: 'Under almost every song runs a steady pulse, the **beat**. The singer’s words hurry and linger above it, but the beat just keeps walking.\n\nPlay this and tap your foot. Each dot is one strum, and the numbers count the beats in fours. The “&” is just the gap halfway between two beats.',
      figure: createRhythm('4/4', 70, 'x-x-x-x- x-x-x-x-'),
    },
    {
      title: 'How fast is it?',
      text: 'The speed of the beat is the **tempo**, measured in beats per minute, or **BPM**. At 60 BPM there is one beat a second, like a clock. At 120 BPM there are two.\n\nSlow songs sit around 60 to 80, and a lot of dance music is near 120.',
      figure: createSounds(
        { label: '60 BPM', rhythm: { timeSignature: '4/4', bpm: 60, pattern: 'x-x-x-x-' } },
        {
          label: '90 BPM',
          rhythm: { timeSignature: '4/4', bpm: 90, pattern: 'x-x-x-x- x-x-x-x-' },
        },
        {
          label: '120 BPM',
          rhythm: { timeSignature: '4/4', bpm: 120, pattern: 'x-x-x-x- x-x-x-x-' },
        },
      ),
    },
    {
      title: 'The beat goes on without you',
      text: 'You need not strum on every beat. Here the strums fall on **1 and 3**, and the chord rings through 2 and 4.\n\nKeep counting all four. Most people rush the gaps, and counting aloud is the cure.',
      figure: createRhythm('4/4', 70, 'x---x--- x---x---'),
    },
    {
      title: 'Playing with a click',
      text: 'A **metronome** clicks the beat for you. Before you start, let one group of four go by. That is the **count-in**, and it is what a drummer’s “one, two, three, four” is for.\n\nIn the questions, listen to the count-in, then tap on each dot. Aim to land with the click; if you wait to hear it, you will be late.',
    },
  ],
  task: 'Lay your fretting hand lightly across the strings so that they only thud. Strum once a second by a clock, counting 1, 2, 3, 4, for a whole minute. Then do it again holding Em.',
  exercises: [
    {
      type: 'tapRhythm',
      timeSignature: '4/4',
      patterns: ['x-x-x-x- x-x-x-x-', 'x---x--- x---x---', 'x-x-x-x- x---x---'],
      tempos: [60, 70, 80, 90],
    },
    createChoice(
      'What does **BPM** count?',
      'Beats in a minute',
      ['Strums in a song', 'Chords in a minute', 'Beats in a second'],
      'BPM stands for beats per minute.',
    ),
    createChoice(
      'At **60 BPM**, how long is one beat?',
      'One second',
      ['Half a second', 'Two seconds', 'One minute'],
      'Sixty beats fill sixty seconds.',
    ),
    createChoice(
      'At **120 BPM**, how many beats pass in one second?',
      'Two',
      ['One', 'Four', 'Twelve'],
      '120 beats in 60 seconds is two a second.',
    ),
    createChoice(
      'Which tempo is the slowest?',
      '66 BPM',
      ['84 BPM', '100 BPM', '132 BPM'],
      'Fewer beats in a minute means a slower pulse.',
    ),
    createChoice(
      'You let a chord ring without strumming. What does the beat do?',
      'It carries on',
      ['It waits for you', 'It slows down'],
      'The pulse keeps going whether or not you play on it.',
    ),
    createChoice(
      'What is a **count-in** for?',
      'Giving the tempo before you start',
      ['Checking the tuning', 'Counting the chords'],
      'You hear the beat first, so you can join it at the right speed.',
    ),
  ],
});

import { createChoice, createRhythm, defineLesson } from '../authoring';

export const longShortSilent = defineLesson({
  order: 9,
  title: 'Long, short, silent',
  summary: 'Count note lengths and rests.',
  pages: [
    {
      title: 'Notes have lengths',
      text: 'A note that fills a whole bar of 4/4 is a **whole note**, or semibreve: four beats. Cut it in two and you have **half notes**, or minims, of two beats each.\n\nHere is one whole note, then two half notes. You strike once and let it ring while you count.',
      figure: createRhythm('4/4', 80, 'x------- x---x---'),
    },
    {
      title: 'One to a beat',
      text: 'Halve them again for **quarter notes**, or crotchets. Each lasts one beat, and that is what the lower 4 in 4/4 means: the beat is a quarter note.\n\nLengths can be mixed in any way that adds up to the bar. This is quarter, quarter, half, then half, quarter, quarter.',
      figure: createRhythm('4/4', 80, 'x-x-x--- x---x-x-'),
    },
    {
      title: 'Between the beats',
      text: 'Two **eighth notes**, or quavers, share one beat. Count the second one as “and”, written **&**: 1 & 2 & 3 & 4 &.\n\nYour foot already knows where it is. It hits the floor on the number and reaches the top on the “and”.',
      figure: createRhythm('4/4', 70, 'x-x-x-x- xxxxx-x-'),
    },
    {
      title: 'Silence is counted too',
      text: 'A **rest** is a measured silence. Stop the strings with the side of your strumming hand, and keep counting.\n\nListen to beat 2 in each bar. In the first, the chord rings through it, shown by dashes. In the second it is a rest, shown by empty boxes. In the questions, you leave both untapped.',
      figure: createRhythm('4/4', 70, 'x---x-x- x-..x-x-'),
    },
  ],
  task: 'On Em, play one bar of each: a whole note, two half notes, four quarter notes, eight eighth notes. Keep your foot at the same speed throughout. Then strum beats 1 and 3 only, and silence the strings on 2 and 4.',
  exercises: [
    {
      type: 'tapRhythm',
      timeSignature: '4/4',
      patterns: [
        'x-x-x--- x-------',
        'x---x-x- x---x---',
        'x-..x-x- x-..x---',
        'x-x-xxx-',
        'xxx-x---',
        'x-xxx-..',
        'x-x-..x- x-------',
      ],
      tempos: [60, 70],
    },
    createChoice(
      'In 4/4, how long is a **half note**?',
      'Two beats',
      ['Half a beat', 'One beat', 'Four beats'],
      'It is half of a four-beat whole note.',
    ),
    createChoice(
      'How many **eighth notes** fit in one beat of 4/4?',
      'Two',
      ['One', 'Four', 'Eight'],
      'One falls on the number and one on the “and”.',
    ),
    createChoice(
      'A bar of 4/4 has a half note and a quarter note. What completes it?',
      'A quarter note',
      ['A half note', 'An eighth note', 'A whole note'],
      'Two beats and one beat make three, so one beat is left.',
    ),
    createChoice(
      'What do you do during a **rest**?',
      'Keep silent and keep counting',
      ['Let the chord ring on', 'Stop counting'],
      'A rest is silence with an exact length.',
    ),
    createChoice(
      'In 4/4, which note lasts exactly one beat?',
      'A quarter note',
      ['A whole note', 'A half note', 'An eighth note'],
      'Four of them fill the bar.',
    ),
    createChoice(
      'How many eighth notes fill a bar of **3/4**?',
      'Six',
      ['Three', 'Four', 'Eight'],
      'There are three beats, with two eighth notes in each.',
    ),
  ],
});

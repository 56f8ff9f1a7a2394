import { createChoice, createRhythm, defineLesson } from '../authoring';

export const downAndUp = defineLesson({
  order: 10,
  title: 'Down and up',
  summary: 'Read eighth-note strums and feel 6/8.',
  pages: [
    {
      title: 'Your arm is the metronome',
      text: 'Strum **down** on each number and **up** on each “and”. Your hand has to come back up anyway, so the eighth notes cost nothing extra.\n\nKeep the upstrokes light. They need only catch the three or four thinnest strings.',
      figure: createRhythm('4/4', 70, 'DUDUDUDU'),
    },
    {
      title: 'A pattern is made by missing',
      text: 'To make a strumming pattern, keep your arm swinging and **miss the strings** on some of the swings.\n\nThis one misses the upstrokes after 1 and 3. Say it first: “1, 2 and, 3, 4 and”.',
      figure: createRhythm('4/4', 70, 'D-DUD-DU'),
    },
    {
      title: 'The one everybody plays',
      text: 'Now miss the downstroke on beat 3 as well: **down, down-up, up, down-up**. The two ups in a row give it its lilt.\n\nWe write the count as 1 2 & (3) & 4 &. The brackets mark a beat that you feel, and swing through, but do not strike.',
      figure: createRhythm('4/4', 70, 'D-DU-UDU'),
    },
    {
      title: 'The sway of 6/8',
      text: 'A bar of **6/8** holds six eighth notes in **two groups of three**: ONE two three FOUR five six. You feel two slow beats, like a rocking boat. “The House of the Rising Sun” moves this way.\n\nA bar of 3/4 also holds six eighth notes, but as three pairs. The grouping is the whole difference.',
      figure: createRhythm('6/8', 50, 'DDDDDD D--D--'),
    },
  ],
  task: 'Mute the strings and swing your arm down and up without a break. Bring in “down, down-up, up, down-up” until you can talk over it. Then play it on G for two bars and Em for two.',
  exercises: [
    {
      type: 'tapRhythm',
      timeSignature: '4/4',
      patterns: ['D-DUD-DU', 'D-DU-UDU', 'D-D-DUDU', 'D-D-D-DU', 'D-DU-UD-'],
      tempos: [60, 70],
    },
    {
      type: 'tapRhythm',
      timeSignature: '6/8',
      patterns: ['D--D-- DDDD--', 'DDDDDD D--D--', 'D--DDD D--D--'],
      tempos: [50],
    },
    {
      type: 'identifyAudio',
      clue: 'rhythm',
      timeSignature: '4/4',
      patterns: ['D-D-D-D-', 'D-DUD-DU', 'D-DU-UDU', 'D-D-DUDU', 'DUDUD-D-'],
    },
    createChoice(
      'In an eighth-note strum in 4/4, which way does your hand move on an **&**?',
      'Up',
      ['Down', 'It stays still'],
      'It goes down on the numbers and up in between.',
    ),
    createChoice(
      'How are the eighth notes of **6/8** grouped?',
      'Two groups of three',
      ['Three groups of two', 'A four and a two'],
      'The stresses fall on 1 and 4. Three pairs would be 3/4.',
    ),
    createChoice(
      'A pattern leaves out the strum on beat 3. What does your arm do there?',
      'Swings down and misses the strings',
      ['Stops until beat 4', 'Swings up early'],
      'An arm that never stops is what keeps you in time.',
    ),
  ],
});

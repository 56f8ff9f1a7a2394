import { createChoice, createChordRow, createSounds, defineLesson } from '../authoring';

export const minorKeys = defineLesson({
  order: 41,
  title: 'Minor keys',
  summary: 'Find the relative minor and its major V.',
  pages: [
    {
      title: 'Same family, different home',
      text: 'C major and A natural minor have the same seven notes, so they have the same chords. If a song keeps coming to rest on Am, it is in the **key of A minor**.\n\nThe two keys are **relatives**. The relative minor starts on degree 6 of the major, three half steps below its root: C and Am, G and Em, D and Bm, F and Dm.',
      figure: createSounds(
        { label: 'Home is C', chords: 'C F G C' },
        { label: 'Home is Am', chords: 'Am F G Am' },
      ),
    },
    {
      title: 'Count from the new home',
      text: 'In a minor key, the minor home chord is number one. The family becomes **i, ii°, III, iv, v, VI, VII**.\n\nNow it is 1, 4 and 5 that are minor, while 3, 6 and 7 are major.',
      figure: createChordRow('Am Bdim C Dm Em F G', 'i ii° III iv v VI VII'),
    },
    {
      title: 'Borrowing a leading note',
      text: 'Natural minor has no note a half step below home, so its v chord pulls only weakly. Songwriters often raise that chord’s third to make it a **major V**.\n\nIn A minor, Em becomes **E** or E7. Its G♯ is the missing leading note.',
      figure: createSounds(
        { label: 'With minor v: Am, Dm, Em, Am', chords: 'Am Dm Em Am' },
        { label: 'With major V: Am, Dm, E, Am', chords: 'Am Dm E Am' },
      ),
    },
    {
      title: 'A clue worth knowing',
      text: 'That major V is not in the relative major’s family, so it gives the key away. E among the chords of C points to A minor. B7 among the chords of G points to E minor.\n\nThis falling line, i – VII – VI – V, is the sound of flamenco and of “Hit the Road Jack”.',
      figure: createChordRow('Am G F E', 'i VII VI V'),
    },
  ],
  task: 'Play Am, Dm, Em, Am, then the same with E in place of Em. Move it to E minor: Em, Am, B7, Em. In B7, find the string that plays D♯, the leading note.',
  exercises: [
    { type: 'buildChord', clue: 'degree', keys: ['Am', 'Em', 'Dm'], degrees: [1, 3, 4, 6, 7] },
    {
      type: 'nameDegree',
      clue: 'chord',
      keys: ['Am', 'Em', 'Dm'],
      degrees: [3, 4, 6, 7],
      numbering: 'roman',
    },
    createChoice(
      'What is the relative minor of **G major**?',
      'E minor',
      ['G minor', 'B minor', 'A minor'],
      'E is degree 6 of G major, three half steps below G.',
    ),
    createChoice(
      'What is the relative minor of **F major**?',
      'D minor',
      ['F minor', 'A minor', 'G minor'],
      'D is three half steps below F, and both keys have one flat.',
    ),
    createChoice(
      'What is the relative major of **B minor**?',
      'D major',
      ['B major', 'G major', 'A major'],
      'Go up three half steps from B.',
    ),
    createChoice(
      'Which chord is the **major V** of A minor?',
      'E',
      ['Em', 'D', 'G'],
      'Degree 5 is E, and raising G to G♯ makes its chord major.',
    ),
    createChoice(
      'Which chord is the **major V** of D minor?',
      'A',
      ['Am', 'G', 'C'],
      'Degree 5 is A, and its third is raised from C to C♯.',
    ),
    createChoice(
      'In E minor, which note turns Bm into the major V?',
      'D♯',
      ['F♯', 'G♯', 'A♯'],
      'It is the chord’s raised third, a half step below E.',
    ),
    createChoice(
      'What do relative keys have in common?',
      'Their key signature',
      ['Their home note', 'Their V chord'],
      'They use the same notes and rest on different ones.',
    ),
  ],
});

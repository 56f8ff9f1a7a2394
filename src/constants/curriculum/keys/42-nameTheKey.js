import {
  createChart,
  createChoice,
  createChordRow,
  createSounds,
  defineLesson,
} from '../authoring';

export const nameTheKey = defineLesson({
  order: 42,
  title: 'Name the key',
  summary: 'Infer the key from the chords, and spot an outsider.',
  pages: [
    {
      title: 'Look for the neighbours',
      text: 'A major key has just one pair of **major chords a whole step apart**: IV and V. Find that pair and count down five letters from the upper one, including both ends, to reach I.\n\nHere the pair is C and D. If D is V, the key is **G**, and Em fits as vi.',
      figure: createChart({ bars: 'Em | C | G | D' }),
    },
    {
      title: 'Other fingerprints',
      text: 'Two **minor** chords a whole step apart are ii and iii, so home is a whole step below the lower one. Em and F♯m point to D.\n\nA **dominant seventh** is usually V. Outside the blues, an A7 suggests D or D minor.',
      figure: createChordRow('D Em F#m A7', 'I ii iii V7'),
    },
    {
      title: 'Then ask your ear',
      text: 'The chords give you a family, but a family has two homes: the major and its relative minor. Play through and notice **where it sounds finished**.\n\nThe last chord is a good witness. The first is less reliable, since plenty of songs start away from home.',
      figure: createSounds(
        { label: 'In G major', chords: 'C D Em C D G' },
        { label: 'In E minor', chords: 'G D C Am B7 Em' },
      ),
    },
    {
      title: 'Outsiders',
      text: 'One chord that does not fit is a guest, and it does not change the key. Go with the majority.\n\nThe usual guests are a minor chord of the family turned major, such as E in the key of C, and the major chord a whole step below home, such as F in the key of G. In this line in C, the outsider is **E**: its G♯ is not in the scale.',
      figure: createChordRow('C E F G', 'I guest IV V'),
    },
  ],
  task: 'Open a song in your library and list its chords, without looking at its key. Find the family, then play the song and decide where home is. Check your answer, and see whether any chord is an outsider.',
  exercises: [
    {
      type: 'nameDegree',
      clue: 'progression',
      keys: ['G', 'D', 'A', 'E', 'F'],
      progressions: ['4 5 1', '2 3 4 5', '6 4 5 1', '4 1 5 6', '2 4 5 1'],
      numbering: 'roman',
    },
    createChoice(
      'Which major key has the chords **G, A, D and Bm**?',
      'D major',
      ['G major', 'A major', 'E major'],
      'G and A are IV and V. The key of G would have Am, and A would have no G chord.',
    ),
    createChoice(
      'Which major key has the chords **Am, F, G and C**?',
      'C major',
      ['F major', 'G major', 'A major'],
      'F and G are the major chords a whole step apart, so G is V.',
    ),
    createChoice(
      'Which major key has the chords **D, E, F♯m and A**?',
      'A major',
      ['D major', 'E major', 'B major'],
      'D and E are IV and V, and F♯m is vi.',
    ),
    createChoice(
      'Which major key has the chords **B♭, C, Dm and F**?',
      'F major',
      ['B♭ major', 'C major', 'D major'],
      'B♭ and C are IV and V.',
    ),
    createChoice(
      'Which major key has both **Am and Bm**?',
      'G major',
      ['C major', 'D major', 'A major'],
      'Minor chords a whole step apart are ii and iii.',
    ),
    createChoice(
      'A song uses **Am, Dm and E7**, and ends on Am. What is its key?',
      'A minor',
      ['C major', 'D minor', 'E major'],
      'They are i, iv and the major V, and it comes to rest on Am.',
    ),
    createChoice(
      'A song uses **Em, C, D and B7**, and ends on Em. What is its key?',
      'E minor',
      ['G major', 'C major', 'B minor'],
      'C and D give the family of G. B7 and the ending point to its relative minor.',
    ),
    createChoice(
      'Which chord is the outsider in **G major**?',
      'F',
      ['C', 'Em', 'Am'],
      'G major has F♯, so a chord built on F is a guest.',
    ),
    createChoice(
      'Which chord is the outsider in **C major**?',
      'D',
      ['F', 'Am', 'Em'],
      'The family has Dm. D major needs an F♯.',
    ),
    createChoice(
      'Which chord is the outsider in **D major**?',
      'Gm',
      ['A', 'Bm', 'F♯m'],
      'Chord IV of D is G major. Gm needs a B♭.',
    ),
    createChoice(
      'A folk song in a major key has just one dominant seventh chord, **D7**. What is the likeliest key?',
      'G major',
      ['D major', 'A major', 'C major'],
      'A dominant seventh is usually V, and D is degree 5 of G.',
    ),
  ],
});

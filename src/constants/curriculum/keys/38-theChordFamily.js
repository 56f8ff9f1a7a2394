import { createChordRow, defineLesson } from '../authoring';

export const theChordFamily = defineLesson({
  order: 38,
  title: 'The chord family',
  summary: 'Build the seven triads of a major key.',
  pages: [
    {
      title: 'A chord on every note',
      text: 'Start on any note of C major and take every other note, **using only that scale**. From C you get C, E, G. From D you get D, F, A, which happens to be minor. From E you get E, G, B, minor again.\n\nSeven notes give seven chords. They are the key’s **family**, and most songs hardly leave it.',
      figure: createChordRow('C Dm Em F G Am Bdim', 'C·E·G D·F·A E·G·B F·A·C G·B·D A·C·E B·D·F'),
    },
    {
      title: 'The pattern never changes',
      text: 'All major scales have the same steps, so all their families have the same pattern. Chords **1, 4 and 5 are major**. Chords **2, 3 and 6 are minor**. Chord **7 is diminished**, and rarely used.\n\nHere is the family of G.',
      figure: createChordRow('G Am Bm C D Em F#dim', 'major minor minor major major minor dim'),
    },
    {
      title: 'Roman numerals',
      text: 'To keep chords apart from single notes, musicians number them with Roman numerals: **capitals for major** and **small letters for minor**, with ° for diminished.\n\nThe family is I, ii, iii, IV, V, vi and vii°. You still say “the four chord” and “the six chord”.',
      figure: createChordRow('D Em F#m G A Bm C#dim', 'I ii iii IV V vi vii°'),
    },
    {
      title: 'Any chord in any key',
      text: 'What is vi in A major? Count up the scale to degree 6, remembering the key’s sharps: A, B, C♯, D, E, **F♯**. Chord 6 is minor, so it is **F♯m**.\n\nOne chord can belong to several families. Em is iii in C, vi in G and ii in D.',
    },
  ],
  task: 'Play up the family of G as far as vi: G, Am, Bm, C, D, Em, saying each numeral. Then begin and end on G, with any three of the others in between. Whichever you choose, it will sound like a song.',
  exercises: [
    { type: 'buildChord', clue: 'degree', keys: ['C', 'G', 'D'], degrees: [1, 2, 3, 4, 5, 6, 7] },
    {
      type: 'nameDegree',
      clue: 'chord',
      keys: ['C', 'G'],
      degrees: [2, 3, 4, 5, 6, 7],
      numbering: 'roman',
    },
    {
      type: 'nameDegree',
      clue: 'chord',
      keys: ['D', 'A', 'F'],
      degrees: [2, 3, 4, 5, 6],
      numbering: 'roman',
    },
  ],
});

import { createChoice, createChords, createSounds, defineLesson } from '../authoring';

export const susAddAndSlash = defineLesson({
  order: 35,
  title: 'Sus, add and slash',
  summary: 'Read replaced, added and bass notes.',
  pages: [
    {
      title: 'Sus replaces the third',
      text: '**Sus** is short for suspended. The third is swapped for a neighbour: degree 4 in a **sus4** chord (1 4 5), or degree 2 in a **sus2** (1 2 5). “Sus” alone means sus4.\n\nWith no third, the chord is neither major nor minor. Around D, only the high E string changes: G, F♯ or E.',
      figure: createChords('Dsus4 D Dsus2'),
    },
    {
      title: 'Add keeps everything',
      text: 'An **add** chord is the whole triad plus one more note. Count on past the octave, 8, and **9** is degree 2 again.\n\nSo **Cadd9** is C, E, G and D. Csus2 has the D too, but it has given up its E to get it.',
      figure: createChords('C Cadd9'),
    },
    {
      title: 'A slash names the bass',
      text: 'The lowest note of a chord, its **bass note**, is normally the root. A slash asks for a different one: **chord first, bass note second**.\n\n**G/B**, said “G over B”, is a G chord with B at the bottom. **D/F♯** is a D chord over F♯. It is one chord, never a choice of two.',
      figure: createChords('G/B D/F#'),
    },
    {
      title: 'Why bother?',
      text: 'Slash chords let the bass walk by step where it would have jumped. Listen to the lowest notes go G, F♯, E.\n\nIf the shape is beyond you, play the chord **before** the slash. In a band, the bass player will take the note after it.',
      figure: createSounds(
        { label: 'G, D, Em', chords: 'G D Em' },
        { label: 'G, D/F♯, Em', chords: 'G D/F# Em' },
      ),
    },
  ],
  task: 'Strum D, Dsus4, D, Dsus2, D, moving only the finger that has to. Then play C, G/B, Am, plucking the A string before each strum to hear the bass walk down: fret 3, fret 2, open.',
  exercises: [
    { type: 'nameChord', clue: 'notes', chords: 'Dsus2 Dsus4 Asus2 Asus4 Esus4 Cadd9 Gadd9 D' },
    {
      type: 'tapNote',
      clue: 'bass',
      chords: 'G/B D/F# C/E C/G Am/G A/C# F/A',
      strings: [6, 5],
      maxFret: 12,
    },
    createChoice(
      'Which note of the triad does a **sus** chord leave out?',
      'The third',
      ['The root', 'The fifth'],
      'Degree 2 or 4 takes its place.',
    ),
    createChoice(
      'What does **C/G** ask for?',
      'A C chord with G in the bass',
      ['A G chord with C in the bass', 'Either C or G', 'C, then G'],
      'The chord comes before the slash and the bass note after it.',
    ),
    createChoice(
      'Which note does **Gadd9** add to a G chord?',
      'A',
      ['F', 'C', 'E'],
      'The 9 is degree 2, an octave up.',
    ),
    createChoice(
      'You cannot reach **D/F♯** in time. What is the best stand-in?',
      'D',
      ['F♯', 'F♯m', 'Dm'],
      'Keep the chord and let the bass note go.',
    ),
  ],
});

import { createFretboard, createSounds, defineLesson } from '../authoring';

export const diminishedAndAugmented = defineLesson({
  order: 33,
  title: 'Diminished and augmented',
  summary: 'Alter the fifth.',
  pages: [
    {
      title: 'Shrink the fifth',
      text: 'Major and minor share a perfect fifth, which is what makes them sound stable. Take a minor triad and lower its fifth as well, and you have a **diminished** triad: **1 ♭3 ♭5**.\n\nBm is B, D, F♯, so **Bdim** is B, D, F. Charts also write it B°. Its outer notes are a tritone apart, and you can hear it.',
      figure: createFretboard('4:9=B* 3:7=D 2:6=F'),
    },
    {
      title: 'Stretch the fifth',
      text: 'Take a major triad and raise its fifth, and you have an **augmented** triad: **1 3 ♯5**. That top note is an augmented fifth, 8 half steps above the root.\n\nC is C, E, G, so **Caug** is C, E, G♯. Charts also write it C+. It floats, like the start of a dream scene.',
      figure: createFretboard('4:10=C* 3:9=E 2:9=G♯'),
    },
    {
      title: 'Four ways to stack two thirds',
      text: 'Every triad is one third on top of another. Major then minor makes a major chord, and minor then major makes a minor chord.\n\nThe new chords are the other two possibilities. Two minor thirds make diminished, and two major thirds make augmented.',
      figure: createSounds(
        { label: 'Cdim: C, E♭, G♭', notes: 'C3 Eb3 Gb3 C3+Eb3+Gb3' },
        { label: 'Cm: C, E♭, G', notes: 'C3 Eb3 G3 C3+Eb3+G3' },
        { label: 'C: C, E, G', notes: 'C3 E3 G3 C3+E3+G3' },
        { label: 'Caug: C, E, G♯', notes: 'C3 E3 G#3 C3+E3+G#3' },
      ),
    },
    {
      title: 'Stepping stones',
      text: 'Songs seldom rest on either chord. They use them to get somewhere, with a note sliding by a half step.\n\nA diminished chord likes to rise to the chord a half step above its root. In an augmented chord, the raised fifth wants to keep climbing.',
      figure: createSounds(
        { label: 'Bdim to C', notes: 'B3+D4+F4 B3+D4+F4 C4+E4+G4' },
        { label: 'C, Caug, F', notes: 'C4+E4+G4 C4+E4+G4 C4+E4+G#4 C4+E4+G#4 C4+F4+A4' },
      ),
    },
  ],
  task: 'Play a D chord on the three thinnest strings only. Its fifth, A, is on the G string: raise it a fret for Daug. Now play Dm and lower that same A by a fret for Ddim. Go round all four, naming the notes.',
  exercises: [
    { type: 'buildChord', clue: 'symbol', chords: 'Bdim Cdim Ddim Edim Adim F#dim' },
    { type: 'buildChord', clue: 'symbol', chords: 'Caug Daug Faug Gaug Bbaug' },
    { type: 'nameChord', clue: 'notes', chords: 'Bdim Ddim Adim Caug Gaug Faug Dm G' },
  ],
});

import { createChart, createChoice, createSounds, defineLesson } from '../authoring';

export const playingWithOthers = defineLesson({
  order: 47,
  title: 'Playing with others',
  summary: 'Suit a singer and tell the band the real key.',
  pages: [
    {
      title: 'The singer chooses the key',
      text: 'A voice has a fixed range, and your guitar does not mind. Try the song’s highest line and its lowest. If the top is a strain, go down a half step or two. If the bottom disappears, go up.\n\nGoing up is easy: keep your shapes and move the capo towards the body.',
    },
    {
      title: 'Going down with no room',
      text: 'A capo can only raise the pitch. If you are playing G shapes without one and the singer needs F, change to lower shapes and capo **up** to the new key.\n\nD shapes at fret 3 give F, and so do C shapes at fret 5. The guitar may sound brighter, but the singer now sings a whole step lower.',
      figure: createChart(
        { label: 'Too high, in G', bars: 'G | C | D | G' },
        { label: 'In F: D shapes, capo 3', bars: 'D | G | A | D' },
      ),
    },
    {
      title: 'Tell them what they hear',
      text: 'The bass player and the pianist have no capo. If you play G shapes at fret 2 and call “G”, the first chord will be a disaster. Give them the **real key**, also called concert pitch: “It’s in A.”\n\nOr call the numbers, which are the same for everybody.',
      figure: createSounds(
        { label: 'You sound A, and the bass plays G', notes: 'G2+A3+C#4+E4' },
        { label: 'You sound A, and the bass plays A', notes: 'A2+A3+C#4+E4' },
      ),
    },
    {
      title: 'Two guitars',
      text: 'Two guitars strumming the same shapes can turn to mud. Let one play open and put the other higher up, in different shapes for the same key.\n\nFor a song in G, the second guitar can play **D shapes at fret 5** or **C shapes at fret 7**.',
      figure: createSounds(
        { label: 'G, open', chords: 'G' },
        { label: 'G, as a D shape at fret 5', notes: 'G3+D4+G4+B4' },
        { label: 'Both guitars', notes: 'G2+B2+D3+G3+B3+D4+G4+B4' },
      ),
    },
  ],
  task: 'Sing a chorus you know with no capo, then at frets 2 and 4, or transpose it if you have no capo. Choose the one where the top note feels easy, and say aloud what you would tell a band.',
  exercises: [
    {
      type: 'chooseCapo',
      clue: 'key',
      keys: ['A', 'Bb', 'B', 'D', 'Eb', 'E', 'F'],
      shapeKeys: ['C', 'G', 'D'],
    },
    {
      type: 'chooseCapo',
      clue: 'fret',
      keys: ['G', 'A', 'D', 'E', 'F'],
      shapeKeys: ['C', 'G', 'D'],
    },
    createChoice(
      'Your capo is at **fret 4** and the singer wants the song a whole step lower. Where does it go?',
      'Fret 2',
      ['Fret 3', 'Fret 6', 'Fret 5'],
      'A whole step is two frets, and lower is towards the tuning pegs.',
    ),
    createChoice(
      'Your capo is at **fret 1** and the low notes are too low for the singer. What do you try?',
      'Move the capo to fret 3',
      ['Take the capo off', 'Play more quietly'],
      'Raising the key lifts the low notes into range.',
    ),
    createChoice(
      'You play G shapes with no capo, and the singer needs **F**. What works?',
      'D shapes, capo 3',
      ['G shapes, capo 2', 'G shapes, capo 1', 'C shapes, capo 3'],
      'A capo only raises, so start from a lower key. D plus three half steps is F.',
    ),
    createChoice(
      'You use a capo and the pianist does not. What can you call out that suits you both?',
      'The chord numbers',
      ['The names of your shapes', 'Your capo fret'],
      'Chord 4 is chord 4, whichever shapes you use.',
    ),
    createChoice(
      'One guitar plays open chords in **D**. What can a second guitar play to match?',
      'C shapes, capo 2',
      ['D shapes, capo 2', 'G shapes, capo 5', 'A shapes, capo 3'],
      'C plus two half steps is D.',
    ),
  ],
});

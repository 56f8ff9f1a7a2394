import { createChoice, createChords, createFretboard, defineLesson } from '../authoring';

export const yourFirstWords = defineLesson({
  order: 6,
  title: 'Your first words',
  summary: 'Read the diagrams for Em, G, C and D.',
  pages: [
    {
      title: 'Letters become words',
      text: 'Several notes played together make a **chord**. A chord diagram shows the neck standing upright: the long lines are strings, the cross lines are frets, and each dot is a fingertip. Fingers are numbered from 1, the index, to 4.\n\nThis is **Em**, said “E minor”. A ring above a string means play it open. Tap it to hear it.',
      figure: createChords('Em'),
    },
    {
      title: 'Six strings, three notes',
      text: 'Work out each string of Em and you find only three names: **E, G and B**. The rest are repeats, higher up, that fill out the sound.\n\nYou can read any chord this way. Start from the open string and count up the frets.',
      figure: createFretboard('6:0=E* 5:2=B 4:2=E* 3:0=G 2:0=B 1:0=E*'),
    },
    {
      title: 'G and C',
      text: '**G** uses all six strings, and its notes are **G, B and D**.\n\n**C** has a cross above the low E string, which means leave that string out. Start your strum on the A string. Its notes are **C, E and G**.',
      figure: createChords('G C'),
    },
    {
      title: 'D, the little triangle',
      text: '**D** uses only the four thinnest strings. Its notes are **D, F♯ and A**; the sharp is at fret 2 of the high E string.\n\nIn all four shapes, the lowest note you strum is the one that gives the chord its name.',
      figure: createChords('D'),
    },
  ],
  task: 'Make each shape and pluck its strings one at a time. If one is muffled, arch the finger next to it. Then strum G, Em, C and D, as slowly as you like. You have just played the chords of a great many songs.',
  exercises: [
    { type: 'nameChord', clue: 'diagram', chords: 'Em G C D' },
    { type: 'buildChord', clue: 'diagram', chords: 'Em G C D' },
    createChoice(
      'What does a **cross** above a string mean in a chord diagram?',
      'Leave it out',
      ['Play it open', 'Press fret 1'],
      'A cross is a string you do not play. A ring is an open string.',
    ),
    createChoice(
      'What does a **ring** above a string mean in a chord diagram?',
      'Play it open',
      ['Leave it out', 'Use your thumb'],
      'The string sounds with no finger on it.',
    ),
    createChoice(
      'On which string do you start strumming a **D** chord?',
      'The D string',
      ['The low E string', 'The A string', 'The B string'],
      'D uses the four thinnest strings, so its lowest note is D.',
    ),
    createChoice(
      'In a chord diagram, which is **finger 1**?',
      'The index finger',
      ['The thumb', 'The little finger'],
      'The fingers run from 1, the index, to 4, the little finger.',
    ),
  ],
});

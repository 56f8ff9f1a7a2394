import { createChoice, createFretboard, createSounds, defineLesson } from '../authoring';

export const inTune = defineLesson({
  order: 5,
  title: 'In tune',
  summary: 'Match the strings, and hear higher from lower.',
  pages: [
    {
      title: 'Higher or lower?',
      text: 'How high or low a note sounds is its **pitch**. Hearing which way the pitch moves is a skill, and it grows quickly.\n\nThe trick is to hum. Copy the first note, then the second, and notice whether your voice had to rise or drop.',
      figure: createSounds(
        { label: 'The second note is higher', notes: 'D3 E3' },
        { label: 'The second note is lower', notes: 'D3 C3' },
        { label: 'A close one: higher', notes: 'D3 Eb3' },
      ),
    },
    {
      title: 'Each string tunes the next',
      text: 'Fret 5 of the low E string is A, exactly the pitch of the open A string. If the two sound different, one is out of tune.\n\nThe same check works from A to D, and from D to G. Tap each pair that shares a letter.',
      figure: createFretboard('6:5=A 5:0=A 5:5=D 4:0=D 4:5=G 3:0=G'),
    },
    {
      title: 'One exception',
      text: 'To match the open B string, press the G string at **fret 4**. Then it is back to fret 5 of the B string to match the high E.\n\nSo, from the thickest string, the tuning frets are **5, 5, 5, 4, 5**.',
      figure: createFretboard('3:4=B* 2:0=B 2:5=E 1:0=E'),
    },
    {
      title: 'Turning the peg',
      text: 'A string that is too low is called **flat**: tighten it. One that is too high is **sharp**: loosen it until it is a little low, then bring it up, because it holds better that way.\n\nTwo notes that nearly match make a slow wobble together. As you get closer the wobble slows, then stops.',
    },
  ],
  task: 'Set your low E with the tuner. Tune the other five strings by ear with frets 5, 5, 5, 4 and 5, turning each peg slowly while the string rings. Then check them with the tuner to see how close you came.',
  exercises: [
    { type: 'identifyAudio', clue: 'pitch' },
    { type: 'tapNote', clue: 'unison', strings: [6, 5, 4, 3, 2] },
    createChoice(
      'A string sounds **flat**. What do you do?',
      'Tighten it',
      ['Loosen it', 'Pluck it harder'],
      'Flat means too low, and tightening raises the pitch.',
    ),
    createChoice(
      'A string sounds **sharp**. What is wrong with it?',
      'It is too high',
      ['It is too low', 'It is too loud'],
      'Sharp means above the right pitch, so the string needs loosening.',
    ),
    createChoice(
      'As you tune two strings together, the wobble slows down. What does that mean?',
      'They are getting closer',
      ['They are drifting apart', 'Both are too high'],
      'The wobble slows as the pitches approach, and stops when they match.',
    ),
    createChoice(
      'Which string do you press at **fret 4** when tuning by ear?',
      'The G string',
      ['The B string', 'The D string', 'The A string'],
      'G up to B is four half steps. The other pairs are five apart.',
    ),
  ],
});

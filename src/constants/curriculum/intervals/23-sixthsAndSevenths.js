import { createFretboard, createNoteRow, createSounds, defineLesson } from '../authoring';

export const sixthsAndSevenths = defineLesson({
  order: 23,
  title: 'Sixths and sevenths',
  summary: 'Find them by stepping back from the octave.',
  pages: [
    {
      title: 'Come at them from above',
      text: 'Nobody wants to count eleven frets. For the wide intervals, jump to the octave and walk back.\n\nOne fret below the octave is the **major seventh**, 11 half steps. Two frets below is the **minor seventh**, 10 half steps, which puts it at the same fret you started from.',
      figure: createFretboard('6:5=A* 4:7=A* 4:6=G♯ 4:5=G'),
    },
    {
      title: 'Keep walking',
      text: 'Three frets below the octave is the **major sixth**, 9 half steps. Four below is the **minor sixth**, 8 half steps. One more would bring you to the fifth.\n\nAs with seconds and thirds, the minor is one half step smaller than the major.',
      figure: createFretboard('6:5=A* 4:7=A* 4:4=F♯ 4:3=F'),
    },
    {
      title: 'Sweet and sour',
      text: 'Sixths are sweet, which is why soul and country guitarists slide them around. “My Bonnie Lies Over the Ocean” opens with a major sixth.\n\nSevenths sound unfinished. The minor seventh is bluesy, and the major seventh strains towards the octave just above it.',
      figure: createSounds(
        { label: 'Minor sixth', notes: 'A2 F3 A2+F3' },
        { label: 'Major sixth', notes: 'A2 F#3 A2+F#3' },
        { label: 'Minor seventh', notes: 'A2 G3 A2+G3' },
        { label: 'Major seventh', notes: 'A2 G#3 A2+G#3' },
      ),
    },
    {
      title: 'The same trick with names',
      text: 'A seventh uses the letter just before your starting note, and a sixth the letter before that.\n\nWhat is D up to C? C is a whole step below the next D, so it is a **minor seventh**. D up to B? B is three half steps below D, so it is a **major sixth**. The numbers here count half steps up from D.',
      figure: createNoteRow('D3 Bb3 B3 C4 C#4 D4', 'start 8 9 10 11 12'),
    },
  ],
  task: 'Let the open A string ring. On the G string, play the octave at fret 2, then fret 1, then open, naming each interval. Carry on down the D string at frets 4 and 3 for the two sixths.',
  exercises: [
    {
      type: 'tapInterval',
      clue: 'interval',
      intervals: ['6m', '6M', '7m', '7M'],
      strings: [6, 5],
      maxFret: 9,
    },
    {
      type: 'nameInterval',
      clue: 'shape',
      intervals: ['6m', '6M', '7m', '7M', '8P'],
      strings: [6, 5],
    },
    { type: 'nameInterval', clue: 'notes', intervals: ['6m', '6M', '7m', '7M'] },
  ],
});

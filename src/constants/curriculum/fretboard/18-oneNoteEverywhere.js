import { ALL_STRINGS, createFretboard, defineLesson, NATURAL_NOTES } from '../authoring';

export const oneNoteEverywhere = defineLesson({
  order: 18,
  title: 'One note everywhere',
  summary: 'Find a note on all six strings.',
  pages: [
    {
      title: 'Once on every string',
      text: 'There are twelve notes, and twelve places on a string before the octave at fret 12. So **every note appears exactly once on every string** from open to fret 11.\n\nHere are the six Cs. Some are the very same pitch, and some are an octave or two apart.',
      figure: createFretboard('6:8=C 5:3=C 4:10=C 3:5=C 2:1=C 1:8=C'),
    },
    {
      title: 'A route that always works',
      text: 'Start on the low E string, and copy that fret to the high E. Take the octave shape to the D string, and again, with the shift, to the B string. Then find the note on the A string and take its octave to the G string.\n\nFor G that gives frets **3, 3, 5, 8**, then **10 and 12**.',
      figure: createFretboard('6:3=G* 1:3=G 4:5=G 2:8=G 5:10=G* 3:12=G'),
    },
    {
      title: 'When you run out of neck',
      text: 'If a shape takes you past fret 12, **subtract 12**. The name is the same, an octave lower.\n\nD is at fret 10 of the low E string and fret 12 of the D string. The next hop would be fret 15 of the B string, so play fret 3.',
      figure: createFretboard('6:10=D* 4:12=D 2:3=D* 1:10=D 5:5=D 3:7=D'),
    },
    {
      title: 'Slide the whole picture',
      text: 'The six places make the same constellation for every note. Move all the Fs up one fret and you have all the F♯s.\n\nOne note a day is plenty. In under a fortnight you will have met the whole neck.',
      figure: createFretboard(
        '6:1=F 6:2=F♯* 5:8=F 5:9=F♯* 4:3=F 4:4=F♯* 3:10=F 3:11=F♯* 2:6=F 2:7=F♯* 1:1=F 1:2=F♯*',
      ),
    },
  ],
  task: 'Make A your note of the day. Play it on each string from the thickest to the thinnest and back, until you can do it with one note on every beat at 60 BPM. Tomorrow, choose another.',
  exercises: [
    { type: 'tapNote', clue: 'name', notes: NATURAL_NOTES, strings: [4, 3, 2], maxFret: 12 },
    { type: 'tapNote', clue: 'name', notes: NATURAL_NOTES, strings: [6, 5, 1], maxFret: 12 },
    {
      type: 'tapNote',
      clue: 'name',
      notes: ['F#', 'Bb', 'C#', 'Eb', 'Ab'],
      strings: ALL_STRINGS,
      maxFret: 12,
    },
    { type: 'tapNote', clue: 'anywhere', notes: ['C', 'F', 'F#', 'Bb', 'Eb', 'G#'], maxFret: 12 },
  ],
});

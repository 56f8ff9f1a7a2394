import { createFretboard, createSounds, defineLesson } from '../authoring';

export const theTritone = defineLesson({
  order: 22,
  title: 'The tritone',
  summary: 'Tell it from a fourth or a fifth.',
  pages: [
    {
      title: 'The one in between',
      text: 'A fourth is 5 half steps and a fifth is 7. The interval of **6** between them is the **tritone**, so called because it spans three whole tones.\n\nOn the neck it is a diagonal: next string, **up one fret**. Tap the C, then each of the other three.',
      figure: createFretboard('5:3=C* 4:3=F 4:4=F♯ 4:5=G'),
    },
    {
      title: 'It will not sit still',
      text: 'Its neighbours are the calmest intervals after the octave. The tritone is the most restless, and it is how “The Simpsons” theme begins.\n\nThat gives you a listening test. If the two notes clash, it is the tritone. If they blend, sing “Here Comes the Bride” and “Twinkle, Twinkle” to tell fourth from fifth.',
      figure: createSounds(
        { label: 'Perfect fourth', notes: 'C3 F3 C3+F3' },
        { label: 'Tritone', notes: 'C3 F#3 C3+F#3' },
        { label: 'Perfect fifth', notes: 'C3 G3 C3+G3' },
      ),
    },
    {
      title: 'Two spellings',
      text: 'C up to F♯ is a fourth stretched by a half step: an **augmented fourth**. C up to G♭ is a fifth shrunk by a half step: a **diminished fifth**. Both are tritones.\n\nAmong the natural notes there is just one such pair, **F and B**. It is the reason B needed F♯ for its perfect fifth.',
    },
    {
      title: 'What tension is for',
      text: 'A tritone makes you want the next sound. Let B rise a half step to C while F falls a half step to E, and the clash melts into a major third.\n\nThat release is called **resolving**. You will meet it again inside the chords that pull a song home.',
      figure: createSounds(
        { label: 'Tension', notes: 'B3+F4' },
        { label: 'Tension, then release', notes: 'B3+F4 B3+F4 C4+E4' },
      ),
    },
  ],
  task: 'Play the open B string together with F at fret 1 of the high E. Now swap: C at fret 1 of the B string with the open high E. Rock between the two and listen to the tension come and go.',
  exercises: [
    { type: 'nameInterval', clue: 'shape', intervals: ['4P', '4A', '5P'], strings: [6, 5, 4] },
    { type: 'identifyAudio', clue: 'interval', intervals: ['4P', '4A', '5P'] },
    { type: 'nameInterval', clue: 'notes', intervals: ['3M', '4P', '4A', '5P'] },
  ],
});

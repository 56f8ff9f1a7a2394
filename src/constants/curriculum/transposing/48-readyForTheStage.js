import { createChart, createChoice, createSounds, defineLesson } from '../authoring';

export const readyForTheStage = defineLesson({
  order: 48,
  title: 'Ready for the stage',
  summary: 'Work out the key, form, bars and capo of a new chart.',
  pages: [
    {
      title: 'Two minutes before you play',
      text: 'Someone hands you this chart, in 4/4 at 84 BPM, and you have never heard the song. You now have everything you need. Ask four questions: **key, form, bars, capo**.\n\nTry the first before you turn the page. What key is it in?',
      figure: createChart(
        { label: 'Intro', bars: 'E♭ | %' },
        { label: 'Verse ×2', bars: 'E♭ | Cm | A♭ | B♭' },
        { label: 'Chorus ×2', bars: 'A♭ | B♭ | Cm A♭ | E♭' },
      ),
    },
    {
      title: 'The key',
      text: 'A♭ and B♭ are major chords a whole step apart, so they are 4 and 5. That makes the key **E♭**, and the last chord agrees.\n\nIn numbers, the verse is an old friend: the 1950s progression.',
      figure: createChart(
        { label: 'Verse ×2', bars: '1 | 6m | 4 | 5' },
        { label: 'Chorus ×2', bars: '4 | 5 | 6m 4 | 1' },
      ),
    },
    {
      title: 'The form and the bars',
      text: 'Two bars of intro, eight of verse and eight of chorus make **18 bars**.\n\nNow look for the trap. Nearly every chart has one, and here it is the third bar of the chorus, where two chords get **two beats each**. That is the only bar you need to practise.',
      figure: createSounds({
        label: 'Bars 3 and 4 of the chorus, one strum a beat',
        chords: 'Cm Cm Ab Ab Eb Eb Eb Eb',
      }),
    },
    {
      title: 'The capo',
      text: 'Count down from E♭. D shapes at fret 1 would need Bm, and C shapes at fret 3 would need F. Choose the one you play better. Here it is in C shapes.\n\nEither way, you tell the band “E flat”.',
      figure: createChart(
        { label: 'Intro, capo 3', bars: 'C | %' },
        { label: 'Verse ×2', bars: 'C | Am | F | G' },
        { label: 'Chorus ×2', bars: 'F | G | Am F | C' },
      ),
    },
    {
      title: 'Then keep going',
      text: 'Tune, count in, and whatever happens, keep your arm moving. If you get lost, mute the strings, keep the beat and rejoin at the next section. Listeners forgive a wrong chord far sooner than a gap.\n\nYou began with six open strings, and you can now read the language. Fluency comes from using it, one song at a time.',
    },
  ],
  task: 'Add a song you have never played to your library. Before touching the guitar, write down its key, its form, any tricky bars and your capo. Then count yourself in and play it to the end without stopping.',
  exercises: [
    { type: 'countBars', clue: 'sections' },
    { type: 'countBars', clue: 'chordLength', timeSignatures: ['3/4', '4/4'] },
    {
      type: 'nameDegree',
      clue: 'progression',
      keys: ['Bb', 'Eb', 'F', 'E', 'A'],
      progressions: ['1 6 4 5', '4 5 6 1', '1 5 6 4', '2 4 5 1'],
      numbering: 'nashville',
    },
    {
      type: 'chooseCapo',
      clue: 'fret',
      keys: ['F', 'Bb', 'Eb', 'Ab', 'B'],
      shapeKeys: ['C', 'G', 'D'],
    },
    {
      type: 'transposeChords',
      clue: 'capo',
      keys: ['Bb', 'Eb', 'Ab', 'A'],
      shapeKeys: ['C', 'G'],
      progressions: ['1 6 4 5', '4 5 6 1'],
    },
    createChoice(
      'Which major key has the chords **Gm, E♭, B♭ and F**?',
      'B♭ major',
      ['E♭ major', 'F major', 'G major'],
      'E♭ and F are the major chords a whole step apart, so F is 5.',
    ),
    createChoice(
      'Which major key has the chords **E, C♯m, A and B**?',
      'E major',
      ['A major', 'B major', 'D major'],
      'A and B are 4 and 5, and C♯m is 6m.',
    ),
    createChoice(
      'Which major key has the chords **D♭, E♭, Fm and A♭**?',
      'A♭ major',
      ['D♭ major', 'E♭ major', 'F major'],
      'D♭ and E♭ are 4 and 5.',
    ),
    createChoice(
      'You lose your place in the middle of a song. What is best?',
      'Keep the beat and rejoin at the next section',
      ['Stop and start the song again', 'Speed up until you find it'],
      'A steady beat hides a missing chord.',
    ),
  ],
});

import {
  createChart,
  createChoice,
  createOrdering,
  createSounds,
  defineLesson,
} from '../authoring';

export const theShapeOfASong = defineLesson({
  order: 12,
  title: 'The shape of a song',
  summary: 'Follow sections, pickups and repeats.',
  pages: [
    {
      title: 'Songs have paragraphs',
      text: 'Bars gather into **sections**, most often 4, 8 or 16 bars long. A **verse** tells the story, with new words to the same music each time. The **chorus** comes back with the same words, and is the part everyone sings.\n\nLearn these two and you know most of the song.',
      figure: createChart(
        { label: 'Verse', bars: 'G | Em | C | D' },
        { label: 'Chorus', bars: 'C | D | G | %' },
      ),
    },
    {
      title: 'The other parts',
      text: 'The **intro** comes before the singing and the **outro** closes the song. A **pre-chorus** is a short ramp from verse to chorus. A **bridge** is new music, usually heard once, that makes the last chorus feel fresh.\n\nThe order of the sections is the song’s **form**. A common one is intro, verse, chorus, verse, chorus, bridge, chorus, outro.',
      figure: createSounds(
        { label: 'A verse: G, Em, C, D', chords: 'G Em C D' },
        { label: 'A chorus: C, D, G, G', chords: 'C D G G' },
        { label: 'A bridge: Em, D, Em, C', chords: 'Em D Em C' },
      ),
    },
    {
      title: 'Repeats',
      text: '**×2** means play it twice in all. Some charts put the bars between the signs **|:** and **:|** instead, which also means twice.\n\nThis intro is 2 bars and the verse is 4 bars played three times, so you play 14 bars.',
      figure: createChart(
        { label: 'Intro', bars: 'G | %' },
        { label: 'Verse ×3', bars: 'G | Em | C | D' },
      ),
    },
    {
      title: 'Starting before the start',
      text: 'Some tunes begin just before beat 1. Those early notes are a **pickup**, and the first chord usually waits for the bar line.\n\nIn “Happy Birthday”, “Happy” is the pickup and you strum on “birth”. The pickup is not counted as a full bar.',
      figure: createChart({ bars: 'N.C. | G | D', lyrics: 'Happy | birthday to | you' }),
    },
  ],
  task: 'Listen to a song you love with a pencil in hand. Write down its sections in order, then listen again and count the bars in each. Finally, play the verse and chorus from the first page, twice each, without stopping in between.',
  exercises: [
    { type: 'countBars', clue: 'sections' },
    createOrdering(
      'Put these sections in the order you would usually first hear them',
      'Intro, Verse, Chorus, Bridge, Outro',
      'The bridge comes late, once the verse and chorus are familiar.',
    ),
    createOrdering(
      'Put the opening of a typical song in order',
      'Intro, Verse, Pre-chorus, Chorus',
      'The pre-chorus is the ramp from the verse to the chorus.',
    ),
    createOrdering(
      'Order these from shortest to longest',
      'Eighth note, Beat, Bar, Section, Song',
      'Each one is built from several of the one before.',
    ),
    createChoice(
      'Which section keeps its music but changes its words each time?',
      'The verse',
      ['The chorus', 'The intro', 'The outro'],
      'Verses move the story on; the chorus repeats its words.',
    ),
    createChoice(
      'What is a **pickup**?',
      'Notes just before the first full bar',
      ['The last bar of a chorus', 'A faster section'],
      'They lead into beat 1, like “Happy” in “Happy Birthday”.',
    ),
    createChoice(
      'A line is marked **×3**. How many times do you play it in all?',
      'Three',
      ['Two', 'Four'],
      'The number includes the first time through.',
    ),
    createChoice(
      'Which section brings new music late in a song, usually just once?',
      'The bridge',
      ['The verse', 'The chorus', 'The intro'],
      'It gives contrast before the last chorus.',
    ),
  ],
});

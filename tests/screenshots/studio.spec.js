import { createBeatSignal, createWav } from '../support/audioFixtures';
import { defineScreenshots } from '../support/defineScreenshots';
import { createSampleSongs, createTestSong } from '../support/songFixtures';

const MIXED_CHART = `Intro:
|: [G] / / / | [D/F#] / / / | [Em7] / [C] / :|
{start_of_tab}
e|-----3-----3-----2-----2-----0-----0-----0-----0-----|
B|---0---0-----0-----3-----3-----0-----0-----1-----1---|
{end_of_tab}

Verse 1:
{comment: Softly, fingerpicked}
[G]Lanterns on the [D/F#]water and the long road home [Em7]tonight, all the way
A[Cmaj7]maz[Bbadd9]ing how the [*N.C.]harbour holds the [G]light x2

Verse 2:
Nobody is counting how the evening slips away
Nobody is leaving`;

defineScreenshots('studio', async ({ app, launch, capture, device }) => {
  const [song] = createSampleSongs();
  const practice = [{ id: song.id, loop: { startBar: 9, endBar: 12 }, speed: 0.8, updatedAt: 1 }];
  await launch({ songs: [{ ...song, capo: 2 }], records: { practice } });
  await app.pressControl(song.title);
  await app.pressControl(/^Bar 11,/);
  await capture('studio');
  await app.pressControl(/^Loop:/);
  await app.fillField('Last bar', '99');
  await app.pressControl('Loop these bars');
  await capture('studio-loop-error');
  await app.pressInSheet('Tap the bars');
  await capture('studio-loop-selection');
  await app.pressControl('Cancel');
  await app.pressControl('Song options');
  await capture('studio-menu');
  await app.pressInSheet('Chords in this song');
  await capture('studio-chords');
  await app.pressControl('Bb fingering');
  await capture('studio-chord');
  await app.pressInSheet('Close');
  if (device === 'tablet') return;
  await app.pressControl('Key G');
  await capture('studio-key');
  await app.pressInSheet('Done');
  await app.pressControl('Speed 80%');
  await capture('studio-speed');
});

defineScreenshots('studio without a tempo', async ({ app, launch, capture }) => {
  await launch({
    songs: [createTestSong({ title: 'Lanterns', chordPro: MIXED_CHART, originalKey: 'G' })],
  });
  await app.pressControl('Lanterns');
  await capture('studio-no-tempo');
  await app.pressControl('Set tempo');
  await capture('studio-tempo');
});

defineScreenshots('studio at the largest text size', async ({ app, launch, capture }) => {
  await launch({ songs: createSampleSongs(), settings: { chartFontSize: 48 } });
  await app.pressControl('Amazing Grace');
  await capture('studio-large-text');
});

defineScreenshots('studio with an empty chart', async ({ app, launch, capture }) => {
  await launch({ songs: [createTestSong({ title: 'New idea', chordPro: '' })] });
  await app.pressControl('New idea');
  await capture('studio-empty');
});

defineScreenshots('studio with a track', async ({ app, launch, capture, device }) => {
  const signal = createBeatSignal({ bpm: 84, beatsPerBar: 3, offsetSeconds: 1.84 });
  await launch({ songs: createSampleSongs(), settings: { studioCountsIn: true } });
  await app.pressControl('Amazing Grace');
  await app.pressControl('Sound');
  await capture('studio-sound-no-track');
  await app.pickFiles('Add a backing track', {
    name: 'amazing-grace.wav',
    content: createWav(142, signal, 11025),
  });
  await app.pressControl(/^Bar 1 starts at/);
  await app.fillField('Milliseconds into the track', '1840');
  await app.pressInSheet('Move bar 1');
  await app.getText('BPM detected').waitFor();
  await capture('alignment');
  await app.pressControl('Save alignment');
  await app.pressControl('Sound');
  await capture('studio-sound');
  await app.pressInSheet('Done');
  if (device !== 'tablet') await app.pressControl('Speed 100%');
  await app.pressControl('Speed trainer', 'switch');
  await capture('studio-trainer');
  if (device !== 'tablet') await app.pressInSheet('Done');
  await app.pressControl('Play');
  await app.getAll('count-in').waitFor();
  await capture('studio-count-in');
});

defineScreenshots('studio with a missing track', async ({ app, launch, capture }) => {
  await launch({ songs: [{ ...createSampleSongs()[0], backingTrackId: 'missing' }] });
  await app.pressControl('Amazing Grace');
  await capture('studio-track-missing');
  await app.pressControl('Sound');
  await capture('studio-sound-missing');
});

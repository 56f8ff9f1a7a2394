import { defineScreenshots } from '../support/defineScreenshots';
import { createGigData, createGigSong, WIDE_CHORDS_CHART } from '../support/gigFixtures';
import { createTestSetlist } from '../support/setlistFixtures';
import { createSampleSongs } from '../support/songFixtures';

const SAMPLES = createSampleSongs();
const SAMPLE_IDS = SAMPLES.map(({ id }) => id);
const LONG_TITLE = 'The Night They Closed the Old Harbour Road for Good';
const BAND_DATA = {
  tier: 'pro',
  songs: [
    ...SAMPLES,
    createGigSong('Lanterns', { bpm: null }),
    createGigSong('Harbour Lights', { bpm: 96, backingTrackId: 'missing' }),
    createGigSong('The Old Opener', { deleted: true, updatedAt: Date.now() }),
  ],
  settings: { lastSetlistId: 'Friday folk night' },
  records: {
    setlists: [
      createTestSetlist({
        name: 'Friday folk night',
        entries: [
          { songId: SAMPLE_IDS[0], notes: 'Start soft' },
          { songId: SAMPLE_IDS[1], capoOverride: 2, keyOverride: 2, notes: 'Sam sings, up 2' },
          ...SAMPLE_IDS.slice(2),
          ...SAMPLE_IDS,
        ],
      }),
      createTestSetlist({
        name: 'Open mic',
        entries: ['Harbour Lights', 'The Old Opener', 'Lanterns', SAMPLE_IDS[0]],
      }),
      createTestSetlist({ name: 'Wedding' }),
    ],
  },
};

defineScreenshots('first setlist', async ({ app, launch, capture }) => {
  await launch({ songs: SAMPLES });
  await app.pressControl('Stage', 'tab');
  await capture('stage-empty');
  await app.pressControl('Create a setlist');
  await app.pressControl('Create');
  await capture('setlist-name');
  await app.fillField('Name', 'Friday');
  await app.pressInSheet('Create');
  await capture('setlist-empty');
  await app.pressControl('Start gig');
  await capture('gig-empty');
  await app.pressControl('Finish');
  await app.pressControl('Choose songs');
  await app.pressControl(SAMPLES[1].title, 'checkbox');
  await app.pressControl(SAMPLES[0].title, 'checkbox');
  await capture('setlist-songs');
});

defineScreenshots('setlists', async ({ app, launch, capture }) => {
  await launch(BAND_DATA);
  await app.pressControl(`Options for ${SAMPLES[0].title}`);
  await app.pressInSheet('Delete');
  await app.getControl('Keep it').waitFor();
  await capture('song-in-setlists');
  await app.pressInSheet('Keep it');
  await app.pressControl('Stage', 'tab');
  await capture('stage');
  await app.pressControl('Edit Friday folk night');
  await capture('setlist');
  await app.pressControl(`2. ${SAMPLES[1].title}`);
  await capture('setlist-entry');
  await app.pressInSheet('Done');
  await app.pressControl('Setlist options');
  await capture('setlist-menu');
  await app.pressInSheet('Close');
  await app.pressControl('Back');
  await app.pressControl('Open mic');
  await capture('setlist-problems');
  await app.pressControl('Set tempo: Lanterns');
  await capture('setlist-tempo');
  await app.pressInSheet('Close');
  await app.pressControl('Start gig');
  await capture('gig-track-missing');
  await app.pressControl('Next song');
  await capture('gig-deleted-song');
});

defineScreenshots('stage settings', async ({ app, launch, capture }) => {
  await launch();
  await app.pressControl('Stage', 'tab');
  await app.pressControl('Stage display');
  await capture('stage-display');
  await app.pressControl('Pedals');
  await app.pressControl('Next song');
  await capture('pedals');
});

defineScreenshots('gig', async ({ app, launch, capture }) => {
  await launch(BAND_DATA);
  await app.pressControl('Stage', 'tab');
  await app.pressControl('Start gig');
  await app.pressControl('Play');
  await capture('gig-count-in');
  await app.pressControl('Next song');
  await app.pressControl('Jump to Verse 2');
  await capture('gig');
  await app.pressControl('Find a song');
  await capture('gig-songs');
  await app.fillField('Search your library', 'lantern');
  await app.pressInSheet('Lanterns');
  await app.pressControl('Play');
  await app.pressControl('Stage display');
  await app.pressControl('Low light', 'radio');
  await capture('gig-settings');
  await app.pressInSheet('Done');
  await capture('gig-request');
  await app.pressControl('Next song');
  await app.pressControl('Stage display');
  await app.pressControl('Daylight', 'radio');
  await app.pressInSheet('Done');
  await app.pressControl('Lock the screen');
  await app.pressControl('Hold to unlock');
  await capture('gig-locked');
  await app.restart();
  await capture('gig-resume');
});

defineScreenshots('end of a gig', async ({ app, launch, capture }) => {
  const songs = [
    createGigSong(LONG_TITLE, { chordPro: WIDE_CHORDS_CHART }),
    createGigSong(`${LONG_TITLE} (reprise)`, { capo: 3 }),
  ];
  await launch(
    createGigData({ songs, settings: { stageFontSize: 64, startsSongsAutomatically: true } }),
  );
  await app.pressControl('Stage', 'tab');
  await app.pressControl('Start gig');
  await capture('gig-largest-text');
  await app.pressControl('Leave gig mode');
  await capture('gig-exit');
  await app.pressInSheet('Keep playing');
  await app.pressControl('Next song');
  await app.pressControl('Next song');
  await capture('gig-summary');
});

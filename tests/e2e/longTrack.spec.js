import { MAX_ANALYZED_TRACK_MINUTES } from '../../src/constants/audio';
import { expect, test } from '../support/AppPage';
import { createWav, getSineSample } from '../support/audioFixtures';
import { isAudible, probeOutput } from '../support/outputProbe';
import { createBarSong, openStudio, pickTrack } from '../support/studioWithTrack';

const TRACK_SECONDS = (MAX_ANALYZED_TRACK_MINUTES + 1) * 60;
const SAMPLE_RATE = 4000;

test('a track too long to analyse is aligned without a waveform and plays', async ({
  app,
  page,
}) => {
  const probe = await probeOutput(page);
  await openStudio(app, createBarSong(16));
  await pickTrack(
    app,
    createWav(TRACK_SECONDS, (seconds) => getSineSample(440, seconds), SAMPLE_RATE),
  );
  await expect(app.getText('No tempo detected')).toBeVisible();
  await app.pressControl('100 ms later');
  await app.pressControl('Save alignment');
  await app.getControl('Position', 'slider').waitFor();
  await app.pressControl('Play');
  await expect.poll(async () => (await probe.readWindows()).some(isAudible)).toBe(true);
  expect(await app.readRecords('songs')).toMatchObject([{ trackOffsetMs: 100 }]);
});

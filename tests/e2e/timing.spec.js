import { expect, test } from '../support/AppPage';
import { createWav, getSineSample } from '../support/audioFixtures';
import { getMedian, isAudible, probeOutput } from '../support/outputProbe';
import { openStudioWithTrack } from '../support/studioWithTrack';
import { createUntimedSong, UNTIMED_CHART } from '../support/timingFixtures';

// One bar of 4/4 lasts 1.5 s, so a tap may be 750 ms late.
const TAPPING_BPM = 160;

async function openTiming(app, song = createUntimedSong(), storedData = {}) {
  await app.launch({ songs: [song], ...storedData });
  await app.pressControl(song.title);
  await app.pressControl('Song options');
  await app.pressInSheet('Timing');
  await app.getControl('Save timing').waitFor();
}

async function saveTiming(app) {
  await app.pressControl('Save timing');
  await app.getControl('Song options').waitFor();
  const [song] = await app.readRecords('songs');
  return song;
}

const expectBarCounts = (app, expectedCounts) =>
  expect(app.getAll('line-bar-count')).toHaveText(expectedCounts.map(String));

// Taps as soon as each line has lasted its bar count. It runs inside the page, so that a slow test
// runner delays no tap.
function tapLines(app, barCounts) {
  return app.page.evaluate(async (counts) => {
    async function waitForBar(barNumber) {
      while (
        document.querySelector('[data-testid="tap-position"]').textContent !== `Bar ${barNumber}`
      )
        await new Promise((resolve) => setTimeout(resolve, 10));
    }
    for (const barCount of counts) {
      await waitForBar(1);
      await waitForBar(barCount + 1);
      document.querySelector('[aria-label="Next line"]').click();
    }
  }, barCounts);
}

test.use({ viewport: { width: 390, height: 1400 } });

test('saves the bars of one line, which the next verse follows', async ({ app }) => {
  await openTiming(app);
  await app.pressControl('Increase bars of Lanterns on the water');
  await expectBarCounts(app, [3, 4, 2, 2, 3, 4]);
  const { chordPro } = await saveTiming(app);
  expect(chordPro).toBe(UNTIMED_CHART.replace('[G]Lanterns', '{x_bars: 3}\n[G]Lanterns'));
});

test('sets the bars of the song, then of a section, and clears them', async ({ app }) => {
  await openTiming(app);
  await app.pressControl('Whole song');
  await app.pressInSheet('8 bars', 'radio');
  await app.pressControl('Set all lines of Chorus');
  await app.pressInSheet('1 bar', 'radio');
  await expectBarCounts(app, [8, 8, 1, 1, 8, 8]);
  await app.pressControl('Whole song');
  await app.pressInSheet('Clear my timing');
  await expectBarCounts(app, [2, 4, 2, 2, 2, 4]);
});

test('saves a tapped tempo and a time signature', async ({ app, page }) => {
  await openTiming(app);
  for (const timeMs of [0, 600, 1200, 1800]) {
    await page.evaluate((nowMs) => (performance.now = () => 1e6 + nowMs), timeMs);
    await app.pressControl(/^Tap tempo/);
  }
  await page.evaluate(() => delete performance.now);
  await expect(app.getText('Steady over your last 4 taps')).toBeVisible();
  await app.pressControl('3/4', 'radio');
  expect(await saveTiming(app)).toMatchObject({ bpm: 100, timeSig: '3/4' });
});

test('times the whole song from one verse and one chorus, with an undo', async ({ app }) => {
  await openTiming(app, createUntimedSong({ bpm: TAPPING_BPM }));
  await app.pressControl('Tap the lines');
  await app.pressControl('Play');
  await tapLines(app, [2]);
  await app.getText('2 bars for “Lanterns on the water”').waitFor();
  await app.pressControl('Undo');
  await tapLines(app, [1, 2, 1, 3]);
  await expect(app.getText(/^The whole song is timed/)).toBeVisible();
  await app.pressControl('Done');
  await expectBarCounts(app, [1, 2, 1, 3, 1, 2]);
  await saveTiming(app);
  await expect(app.getControl('Position', 'slider')).toHaveAttribute('aria-valuetext', /of 14/);
});

test('plays the track while a later section is tapped', async ({ app, page }) => {
  const probe = await probeOutput(page);
  const track = createWav(30, (seconds) => getSineSample(440, seconds));
  await openStudioWithTrack(app, createUntimedSong({ bpm: TAPPING_BPM }), track);
  await app.pressControl('Song options');
  await app.pressInSheet('Timing');
  await app.pressControl('Tap the lines');
  await app.pressControl('Skip to Chorus');
  await probe.clearWindows();
  await app.pressControl('Play');
  await tapLines(app, [1]);
  const frequencies = (await probe.readWindows())
    .filter(isAudible)
    .map(({ frequency }) => frequency);
  expect(getMedian(frequencies)).toBeCloseTo(440, -1);
  await app.pressControl('Done');
  await expectBarCounts(app, [2, 4, 1, 2, 2, 4]);
});

test('clears a loop that no longer fits, with a notice', async ({ app }) => {
  const song = createUntimedSong();
  const practice = [{ id: song.id, loop: { startBar: 15, endBar: 18 }, speed: 1, updatedAt: 1 }];
  await openTiming(app, song, { records: { practice } });
  await app.pressControl('Whole song');
  await app.pressInSheet('1 bar', 'radio');
  await app.pressControl('Save timing');
  await app.getControl('Song options').waitFor();
  await expect(app.getText('The loop no longer fits this song, so it was cleared.')).toBeVisible();
  await expect.poll(() => app.readRecords('practice')).toMatchObject([{ loop: null }]);
});

test('asks before discarding changes', async ({ app }) => {
  await openTiming(app);
  await app.pressControl('Increase tempo');
  await app.pressControl('Back');
  await app.pressInSheet('Discard changes');
  await app.getControl('Song options').waitFor();
  expect(await app.readRecords('songs')).toMatchObject([{ bpm: 120 }]);
});

test('keeps the changes when saving fails', async ({ app }) => {
  await openTiming(app);
  await app.pressControl('Increase tempo');
  await app.setControls({ storage: 'full' });
  await app.pressControl('Save timing');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await app.setControls({ storage: 'working' });
  expect(await saveTiming(app)).toMatchObject({ bpm: 121 });
});

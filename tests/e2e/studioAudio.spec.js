import { expect, test } from '../support/AppPage';
import { createWav, getSineSample } from '../support/audioFixtures';
import { getMedian, isAudible, listSegments, probeOutput } from '../support/outputProbe';
import { createBarSong, openStudio, openStudioWithTrack } from '../support/studioWithTrack';

const TONE = createWav(64, (seconds) => getSineSample(440, seconds));
const TONE_LEVEL = 0.5 / Math.SQRT2;
// Bar n of this track is a tone of 400 + 100n Hz.
const BAR_TONES = createWav(16, (seconds) =>
  getSineSample(500 + 100 * Math.floor(seconds), seconds),
);
const LOOP = { startBar: 9, endBar: 12 };
const MAX_ERROR_CENTS = 15;
const MEASURED_WINDOW_COUNT = 100;
const POLL_OPTIONS = { timeout: 30000 };

const listHeardBars = (windows) =>
  listSegments(windows.filter(isAudible), ({ frequency }) => Math.round((frequency - 400) / 100));
const joinValues = (segments) => segments.map(({ value }) => value).join(' ');
const listIntervals = (segments) =>
  segments.slice(1).map(({ timeMs }, index) => timeMs - segments[index].timeMs);

// Resolves to the median frequency and level of the next second of sound.
async function measureTone(probe) {
  const readAudible = async () => (await probe.readWindows()).filter(isAudible);
  await probe.clearWindows();
  await expect
    .poll(async () => (await readAudible()).length, POLL_OPTIONS)
    .toBeGreaterThan(1.5 * MEASURED_WINDOW_COUNT);
  const windows = (await readAudible()).slice(-MEASURED_WINDOW_COUNT);
  return {
    frequency: getMedian(windows.map(({ frequency }) => frequency)),
    level: getMedian(windows.map(({ level }) => level)),
  };
}

function expectPitch({ frequency }, expectedFrequency) {
  expect(Math.abs(1200 * Math.log2(frequency / expectedFrequency))).toBeLessThan(MAX_ERROR_CENTS);
}

for (const [playerName, loop] of [
  ['streaming', null],
  ['buffered', LOOP],
]) {
  test(`acceptance check 4: the ${playerName} player keeps 440 Hz at 70%`, async ({
    app,
    page,
  }) => {
    const probe = await probeOutput(page);
    await openStudioWithTrack(app, createBarSong(64), TONE, { practice: { loop, speed: 0.75 } });
    await app.pressControl('Speed 75%');
    await app.pressControl('Decrease speed');
    await app.pressInSheet('Done');
    await app.pressControl('Play');
    expectPitch(await measureTone(probe), 440);
  });
}

test('acceptance check 4: at 70% the track is slower and the chart is in step', async ({
  app,
  page,
}) => {
  const probe = await probeOutput(page);
  await openStudioWithTrack(app, createBarSong(16), BAR_TONES, { practice: { speed: 0.7 } });
  const readShownBars = await probe.recordBars(app.getControl('Position', 'slider'));
  await app.pressControl('Play');
  await expect
    .poll(async () => joinValues(listHeardBars(await probe.readWindows())), POLL_OPTIONS)
    .toContain('2 3 4 5 6');
  const heardBars = listHeardBars(await probe.readWindows());
  const errorsMs = (await readShownBars())
    .slice(0, 4)
    .map(({ value, timeMs }) =>
      Math.abs(timeMs - heardBars.find((bar) => bar.value === value).timeMs),
    );
  expect(getMedian(listIntervals(heardBars)) / 1000).toBeCloseTo(1 / 0.7, 1);
  // The benchmark measures the precise error; this bound also holds on a loaded machine.
  expect(getMedian(errorsMs)).toBeLessThan(300);
});

test('acceptance check 5: the track plays bar 9 after bar 12 until the loop is cleared', async ({
  app,
  page,
}) => {
  const probe = await probeOutput(page);
  const readHeardBars = async () => joinValues(listHeardBars(await probe.readWindows()));
  await openStudioWithTrack(app, createBarSong(16), BAR_TONES, { practice: { loop: LOOP } });
  await app.pressControl('Play');
  await expect.poll(readHeardBars, POLL_OPTIONS).toMatch(/^9 10 11 12 9 10/);
  const windows = await probe.readWindows();
  expect(windows.slice(windows.findIndex(isAudible)).every(isAudible)).toBe(true);
  await app.pressControl('Loop: Bars 9–12');
  await app.pressInSheet('Clear loop');
  await expect.poll(readHeardBars, POLL_OPTIONS).toContain('12 13');
});

test('rapid key changes that end at +2 leave one source at 493.9 Hz', async ({ app, page }) => {
  const probe = await probeOutput(page);
  await openStudioWithTrack(app, createBarSong(64), TONE);
  await app.pressControl('Play');
  await app.pressControl('Key G');
  for (const direction of ['Increase', 'Increase', 'Increase', 'Decrease'])
    await app.pressControl(`${direction} key`);
  await expect(app.getText('+2 semitones')).toBeVisible();
  const tone = await measureTone(probe);
  expectPitch(tone, 493.9);
  expect(tone.level).toBeLessThan(1.15 * TONE_LEVEL);
});

test('a capo leaves the pitch of the track unchanged', async ({ app, page }) => {
  const probe = await probeOutput(page);
  await openStudioWithTrack(app, createBarSong(64, { capo: 3 }), TONE);
  await app.pressControl('Play');
  expectPitch(await measureTone(probe), 440);
});

test('the speed trainer shortens each pass until its target', async ({ app, page }) => {
  const probe = await probeOutput(page);
  const practice = { loop: { startBar: 1, endBar: 2 }, speed: 0.8 };
  await openStudioWithTrack(app, createBarSong(16), BAR_TONES, {
    practice,
    settings: { trainerStep: 0.1 },
  });
  await app.pressControl('Speed 80%');
  await app.pressControl('Speed trainer', 'switch');
  await app.pressInSheet('Done');
  await app.pressControl('Play');
  const readPassStarts = async () =>
    listHeardBars(await probe.readWindows()).filter(({ value }) => value === 1);
  await expect.poll(async () => (await readPassStarts()).length, POLL_OPTIONS).toBeGreaterThan(4);
  expect(listIntervals(await readPassStarts())[3] / 1000).toBeCloseTo(2, 1);
  await expect(app.getControl('Speed 100%')).toBeVisible();
});

test('the click accents the first of every four beats', async ({ app, page }) => {
  const probe = await probeOutput(page);
  await openStudio(app, createBarSong(64), { settings: { studioPlaysGuitar: false } });
  await app.pressControl('Sound');
  await app.pressControl('Click', 'switch');
  await app.pressInSheet('Done');
  await app.pressControl('Play');
  async function readClicks() {
    const windows = await probe.readWindows();
    // The second window of a click is the first that it fills.
    return windows
      .filter(
        (_, index) => index > 1 && isAudible(windows[index - 1]) && !isAudible(windows[index - 2]),
      )
      .map(({ frequency }) => (frequency > 1500 ? 'X' : 'x'))
      .join('');
  }
  await expect.poll(readClicks, POLL_OPTIONS).toContain('XxxxXxxxX');
});

test('the guitar plays a song without a track until an interruption', async ({ app, page }) => {
  const probe = await probeOutput(page);
  const isSounding = async () => (await probe.readWindows()).slice(-30).some(isAudible);
  await openStudio(app, createBarSong(64));
  await app.pressControl('Play');
  await expect.poll(isSounding).toBe(true);
  await page.evaluate(() => globalThis.dispatchEvent(new Event('audiointerruption')));
  await expect(app.getControl('Play')).toBeVisible();
  await expect.poll(isSounding).toBe(false);
});

test('one tap mutes the guitar while the chart runs, also after a restart', async ({
  app,
  page,
}) => {
  const probe = await probeOutput(page);
  await openStudio(app, createBarSong(64));
  await app.pressControl('Mute the guitar');
  await app.getControl('Unmute the guitar').waitFor();
  await app.restart();
  await app.pressControl('Drill');
  await app.pressControl('Play');
  await expect(app.getControl('Position', 'slider')).not.toHaveAttribute(
    'aria-valuetext',
    /^Bar 1 of/,
  );
  expect((await probe.readWindows()).filter(isAudible)).toEqual([]);
});

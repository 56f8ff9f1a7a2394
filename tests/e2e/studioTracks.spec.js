import { expect, test } from '../support/AppPage';
import { createBeatSignal, createWav } from '../support/audioFixtures';
import { isAudible, probeOutput } from '../support/outputProbe';
import {
  createBarSong,
  openStudio,
  openStudioWithTrack,
  pickTrack,
} from '../support/studioWithTrack';

const BEATS = createWav(20, createBeatSignal({ bpm: 96, offsetSeconds: 2 }), 11025);

const countStoredFiles = (page) =>
  page.evaluate(async () => (await (await globalThis.caches.open('tracks')).keys()).length);

async function openAlignment(app, songFields) {
  await openStudio(app, createBarSong(16, songFields));
  await pickTrack(app, BEATS);
  await app.getAll('waveform').waitFor();
}

async function replaceTrack(app, file) {
  await app.pressControl('Track options');
  await app.pickFiles('Replace track', file);
}

test('saves bar 1 at the attack nearest to the playhead, with a nudge', async ({ app }) => {
  await openAlignment(app);
  // The window shows -1 s to 7 s, so this is 50 ms after the first beat.
  const { width } = await app.getAll('waveform').boundingBox();
  await app.getAll('waveform').click({ position: { x: (3.05 / 8) * width, y: 80 } });
  await app.pressControl('Bar 1 is here');
  await app.pressControl('100 ms later');
  await app.pressControl('10 ms earlier');
  await app.pressControl('Save alignment');
  await expect.poll(() => app.readRecords('songs')).toMatchObject([{ trackOffsetMs: 2090 }]);
});

test('marks bar 1 while the track plays on', async ({ app, page }) => {
  const probe = await probeOutput(page);
  await openAlignment(app);
  await app.pressControl('Play');
  await expect.poll(async () => (await probe.readWindows()).some(isAudible)).toBe(true);
  await app.pressControl('Bar 1 is here');
  await expect(app.getControl('Pause')).toBeVisible();
  await app.pressControl('Save alignment');
  await expect
    .poll(async () => (await app.readRecords('songs'))[0].trackOffsetMs)
    .toBeGreaterThanOrEqual(2000);
});

test('saves the detected tempo and the key of the recording', async ({ app }) => {
  await openAlignment(app, { bpm: 90 });
  await app.pressControl('Use 96 BPM');
  await app.pressControl('Double the tempo');
  await app.pressControl('Increase the recording’s key');
  await app.pressControl('Save alignment');
  await expect
    .poll(() => app.readRecords('songs'))
    .toMatchObject([{ bpm: 192, trackKeyOffset: 1 }]);
});

test('shows the part of the track at a typed offset', async ({ app }) => {
  await openAlignment(app);
  await app.pressControl(/^Bar 1 starts at/);
  await app.fillField('Milliseconds into the track', '12600');
  await app.pressInSheet('Move bar 1');
  await expect(app.getControl('Track position', 'slider')).toHaveAttribute(
    'aria-valuetext',
    '0:11',
  );
});

test('returns to just before bar 1', async ({ app }) => {
  await openAlignment(app);
  const position = app.getControl('Track position', 'slider');
  await position.click();
  await expect(position).not.toHaveAttribute('aria-valuetext', '0:00');
  await app.pressControl('Back to just before bar 1');
  await expect(position).toHaveAttribute('aria-valuetext', '0:00');
});

test('skips the intro of a track', async ({ app }) => {
  await openStudioWithTrack(app, createBarSong(16, { trackOffsetMs: 18000 }), BEATS);
  await app.pressControl('Play');
  await app.pressControl('Skip to bar 1');
  await expect(app.getText('Track intro')).toBeHidden();
});

test('asks before it discards an alignment', async ({ app }) => {
  await openAlignment(app);
  await app.pressControl('10 ms later');
  await app.pressControl('Back');
  await expect(app.getText('Discard this alignment?')).toBeVisible();
});

test('a file that is not audio, a corrupt file and a full disk each keep the old track', async ({
  app,
  page,
}) => {
  await openAlignment(app);
  for (const [content, storage, expectedMessage] of [
    ['Just some words', 'working', 'not an audio file'],
    [Buffer.concat([BEATS.subarray(0, 12), Buffer.alloc(4000, 7)]), 'working', 'damaged'],
    [BEATS, 'full', 'out of storage space'],
  ]) {
    await app.setControls({ storage });
    await replaceTrack(app, { name: 'new.wav', content });
    await expect(app.getText(expectedMessage)).toBeVisible();
  }
  expect(await app.readRecords('tracks')).toMatchObject([{ fileName: 'track.wav' }]);
  expect(await countStoredFiles(page)).toBe(1);
});

test('removing a track deletes its file', async ({ app, page }) => {
  await openAlignment(app);
  await app.pressControl('Track options');
  await app.pressInSheet('Remove track');
  await app.pressInSheet('Remove');
  await expect(app.getText('No backing track')).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('a missing file shows "Track not found" while the chart runs, and can be picked again', async ({
  app,
  page,
}) => {
  await openStudioWithTrack(app, createBarSong(64), BEATS);
  await page.evaluate(() => globalThis.caches.delete('tracks'));
  await app.restart();
  await app.pressControl('Drill');
  await app.pressControl('Play');
  await expect(app.getControl('Position', 'slider')).not.toHaveAttribute(
    'aria-valuetext',
    /^Bar 1 of/,
  );
  await expect(app.getText('Track not found')).toBeVisible();
  await app.pickFiles('Pick again', { name: 'track.wav', content: BEATS });
  await expect(app.getText('Track not found')).toBeHidden();
});

test('refuses to loop a section of one bar', async ({ app }) => {
  await openStudio(app, createBarSong(0, { chordPro: 'Intro:\n| [G] |\n\nVerse:\n| [D] | [G] |' }));
  await app.pressControl('Repeat Intro');
  await expect(app.getText('This section is too short to loop.')).toBeVisible();
});

test('loops a section with one tap', async ({ app }) => {
  const chordPro = 'Verse:\n| [G] | [C] |\n\nChorus:\n| [D] | [G] | [C] |';
  await openStudio(app, createBarSong(0, { chordPro }));
  await app.pressControl('Repeat Chorus');
  await expect(app.getControl('Loop: Bars 3–5')).toBeVisible();
});

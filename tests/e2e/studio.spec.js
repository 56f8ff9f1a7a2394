import { expect, test } from '../support/AppPage';
import { createSampleSongs, createTestSong } from '../support/songFixtures';

const [AMAZING_GRACE] = createSampleSongs();
// 3/4 at 360 BPM: one bar lasts 500 ms.
const FAST_SONG = { ...AMAZING_GRACE, bpm: 360 };

async function openStudio(app, song = AMAZING_GRACE, storedData = {}) {
  await app.launch({ songs: [song], ...storedData });
  await app.pressControl(song.title);
}

const getPosition = (app) => app.getControl('Position', 'slider');
const expectBar = (app, barNumber) =>
  expect(getPosition(app)).toHaveAttribute('aria-valuetext', new RegExp(`^Bar ${barNumber} of`));

// Records each displayed bar number inside the page, so that a slow test runner misses none.
async function recordBars(app) {
  const barNumbers = await getPosition(app).evaluateHandle((slider) => {
    const readBarNumber = () => Number(slider.getAttribute('aria-valuetext').split(' ')[1]);
    const numbers = [readBarNumber()];
    new MutationObserver(() => numbers.push(readBarNumber())).observe(slider, {
      attributeFilter: ['aria-valuetext'],
    });
    return numbers;
  });
  return () => barNumbers.jsonValue();
}

async function setLoop(app, startBar, endBar) {
  await app.pressControl('Loop');
  await app.fillField('First bar', String(startBar));
  await app.fillField('Last bar', String(endBar));
  await app.pressControl('Loop these bars');
}

test('acceptance check 3: capo 2 in G shows F shapes and sounds in G', async ({ app }) => {
  await openStudio(app);
  await app.pressControl('Capo 0');
  await app.pressControl('Capo on fret 2', 'radio');
  await app.pressInSheet('Done');
  await expect(app.getText('Sounds in G · Capo 2 · F shapes')).toBeVisible();
  await app.expectChartToStartWith(['F', 'F7', 'B♭', 'F']);
});

test('a key shift transposes the chart and survives a restart', async ({ app }) => {
  await openStudio(app);
  await app.pressControl('Key G');
  await app.pressControl('Increase key');
  await app.pressControl('Increase key');
  await expect(app.getText('+2 semitones')).toBeVisible();
  await app.restart();
  await app.pressControl('Amazing Grace');
  await app.expectChartToStartWith(['A', 'A7', 'D', 'A']);
});

test('"Keep my shapes" moves the capo with the key', async ({ app }) => {
  await openStudio(app);
  await app.pressControl('Key G');
  await app.pressControl('Keep my shapes', 'switch');
  await expect(app.getControl('Keep my shapes', 'switch')).toBeChecked();
  await app.pressControl('Increase key');
  await expect(app.getText('Sounds in A♭ · Capo 1 · G shapes')).toBeVisible();
});

test('acceptance check 5: bar 9 follows bar 12 until the loop is cleared', async ({ app }) => {
  await openStudio(app, FAST_SONG);
  await setLoop(app, 9, 12);
  await expectBar(app, 9);
  const readBars = await recordBars(app);
  await app.pressControl('Play');
  await expect
    .poll(async () => (await readBars()).join(' '), { timeout: 30000 })
    .toMatch(/11 12 9 10 11 12 9/);
  expect(new Set(await readBars())).toEqual(new Set([9, 10, 11, 12]));
  await app.pressControl('Loop: Bars 9–12');
  await app.pressInSheet('Clear loop');
  await expect.poll(async () => Math.max(...(await readBars()))).toBeGreaterThan(12);
});

test('a loop chosen by tapping bars survives a restart', async ({ app }) => {
  await openStudio(app);
  await app.pressControl('Loop');
  await app.pressInSheet('Tap the bars');
  await app.pressControl(/^Bar 7,/);
  await app.pressControl(/^Bar 5,/);
  await expect(app.getControl('Loop: Bars 5–7')).toBeVisible();
  await app.restart();
  await app.pressControl('Keep practising Amazing Grace');
  await expect(app.getControl('Loop: Bars 5–7')).toBeVisible();
});

for (const [startBar, endBar, expectedMessage] of [
  [12, 9, 'must come after its first bar'],
  [9, 65, 'Choose bars from 1 to 64'],
]) {
  test(`refuses the loop ${startBar}-${endBar}`, async ({ app }) => {
    await openStudio(app);
    await setLoop(app, startBar, endBar);
    await expect(app.getText(expectedMessage)).toBeVisible();
    expect((await app.readRecords('practice')).filter(({ loop }) => loop)).toEqual([]);
  });
}

test('holds a tapped bar at 30% of the screen height', async ({ app, page }) => {
  await openStudio(app);
  await app.pressControl(/^Bar 18,/);
  await expectBar(app, 18);
  const getTopRatio = async () =>
    (await app.getAll('current-bar').boundingBox()).y / page.viewportSize().height;
  await expect.poll(getTopRatio).toBeCloseTo(0.3, 2);
});

test('scrolls to a distant bar of a 2,000-line chart', async ({ app }) => {
  const chordPro = Array.from({ length: 2000 }, (_, index) => `| [G]Line ${index + 1}`).join('\n');
  await openStudio(app, createTestSong({ chordPro, bpm: 100 }));
  await getPosition(app).click();
  await expect(app.getAll('current-bar')).toContainText(/Line\s(99\d|100\d)$/);
  await expect(app.getAll('current-bar')).toBeInViewport();
});

test('the speed buttons stop at 125%', async ({ app }) => {
  await openStudio(app, AMAZING_GRACE, {
    records: { practice: [{ id: AMAZING_GRACE.id, loop: null, speed: 1.2, updatedAt: 1 }] },
  });
  await app.pressControl('Speed 120%');
  await app.pressControl('Increase speed');
  await expect(app.getText('125% · 105 BPM')).toBeVisible();
  await expect(app.getControl('Increase speed')).toBeDisabled();
});

test('prompts for a missing tempo and saves it', async ({ app }) => {
  await openStudio(app, { ...AMAZING_GRACE, bpm: null });
  await expect(app.getText('90 BPM')).toBeVisible();
  await app.pressControl('Set tempo');
  await app.fillField('Tempo (BPM)', '72');
  await app.pressInSheet('Save tempo');
  await expect(app.getControl('Set tempo')).toBeHidden();
  expect(await app.readRecords('songs')).toMatchObject([{ bpm: 72 }]);
});

for (const chartFontSize of [15, 28, 48]) {
  test(`keeps chords over their syllables and on screen at size ${chartFontSize} on a 320-point phone`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const chordPro =
      '[G]Wide WWW mum[Cmaj7]mery and [D/F#]Жужжание a[Bbm7b5]way, extraordinarily [Em]long';
    await openStudio(app, createTestSong({ chordPro }), { settings: { chartFontSize } });
    await expect(app.getChartChords()).toHaveCount(5);
    const placements = await app.getChartChords().evaluateAll((chords) =>
      chords.map((chord) => ({
        syllable: chord.nextSibling.textContent.slice(0, 3),
        offset: chord.getBoundingClientRect().left - chord.nextSibling.getBoundingClientRect().left,
      })),
    );
    expect(placements).toEqual(
      ['Wid', 'mer', 'Жуж', 'way', 'lon'].map((syllable) => ({ syllable, offset: 0 })),
    );
    const rightEdges = await app
      .getAll('lyric')
      .evaluateAll((lyrics) =>
        lyrics.map((lyric) => lyric.getBoundingClientRect().left + lyric.scrollWidth),
      );
    expect(Math.max(...rightEdges)).toBeLessThanOrEqual(320);
  });
}

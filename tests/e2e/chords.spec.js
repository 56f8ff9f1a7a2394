import { expect, test } from '../support/AppPage';
import { createTestSong } from '../support/songFixtures';

const MODULATING_CHART = '[A]One [E/G#]two [F#m]three [E7]four\n{key: B}\n[B]Five [F#]six';

async function openStudio(app, fields) {
  const song = createTestSong({
    chordPro: MODULATING_CHART,
    originalKey: 'A',
    bpm: 90,
    capo: 2,
    ...fields,
  });
  await app.launch({ songs: [song] });
  await app.pressControl(song.title);
}

async function changeDisplay(app, name, role) {
  await app.pressControl('Song options');
  await app.pressInSheet('Display');
  await app.pressControl(name, role);
  await app.pressInSheet('Done');
}

test('applies the easiest capo position and keeps the sounding key', async ({ app }) => {
  await openStudio(app, {
    chordPro: '[Ab]One [Db]two [Eb]three [Fm]four',
    originalKey: 'Ab',
    capo: 0,
  });
  await app.pressControl('Capo 0');
  await app.page
    .getByRole('radio', { name: /shapes$/ })
    .first()
    .click();
  await app.pressInSheet('Done');
  await app.expectChartToStartWith(['G', 'C', 'D', 'Em']);
  await expect(app.getText('Sounds in A♭ · Capo 1 · G shapes')).toBeVisible();
});

test('shows the notes, bass and sounding name of a tapped chord', async ({ app }) => {
  await openStudio(app);
  await app.pressControl('D/F# fingering');
  await expect(app.getText('Sounds as E/G♯ with capo 2')).toBeVisible();
  await expect(app.getAll('chord-tone')).toHaveText(['DRoot', 'F♯3', 'A5']);
  await expect(
    app.getControl('From the low E string: 2, open, open, 2, 3, 2', 'radio'),
  ).toBeChecked();
});

test('shows concert chords, Nashville numbers across a key change, or none', async ({ app }) => {
  await openStudio(app);
  await app.expectChartToStartWith(['G', 'D/F♯', 'Em', 'D7', 'A', 'E']);
  await changeDisplay(app, 'Concert', 'radio');
  await app.expectChartToStartWith(['A', 'E/G♯', 'F♯m', 'E7', 'B', 'F♯']);
  await changeDisplay(app, 'Numbers', 'radio');
  await app.expectChartToStartWith(['1', '5/7', '6m', '5⁷', '1', '5']);
  await changeDisplay(app, 'Hidden', 'radio');
  await expect(app.getChartChords()).toHaveCount(0);
});

test('mirrors the diagrams for a left-handed player', async ({ app }) => {
  await openStudio(app);
  // Em is fretted on the A and D strings, which are left of the middle for a right-handed player.
  async function isFrettedOnLeft() {
    const diagram = app.getControl('Em fingering').locator('svg');
    const [diagramBox, dotBox] = await Promise.all([
      diagram.boundingBox(),
      diagram.locator('rect').first().boundingBox(),
    ]);
    return dotBox.x < diagramBox.x + diagramBox.width / 2;
  }
  expect(await isFrettedOnLeft()).toBe(true);
  await changeDisplay(app, 'Left-handed', 'switch');
  expect(await isFrettedOnLeft()).toBe(false);
});

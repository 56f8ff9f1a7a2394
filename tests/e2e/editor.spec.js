import { expect, test } from '../support/AppPage';
import { createTestSong } from '../support/songFixtures';

async function openEditor(app, fields) {
  await app.launch({ songs: [createTestSong({ title: 'Gate', ...fields })] });
  await app.pressControl('Options for Gate');
  await app.pressInSheet('Edit');
}

test('writes a new song with the chord toolbar', async ({ app, page }) => {
  await app.launch();
  await app.pressControl('Write your own');
  await app.fillField('Title', 'Gate');
  await app.pressControl('Key of G', 'radio');
  await app.pressControl('Chart', 'radio');
  await app.getControl('Chart text', 'textbox').pressSequentially('Open up');
  await page.keyboard.press('Home');
  await app.pressControl('Insert Em');
  await app.pressControl('Save');
  await expect(app.getText('Sounds in G')).toBeVisible();
  expect(await app.readRecords('songs')).toMatchObject([
    { title: 'Gate', chordPro: '[Em]Open up' },
  ]);
});

test.describe('a new song with chords in E', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.pressControl('Write your own');
    await app.fillField('Title', 'Gate');
    await app.pressControl('Chart', 'radio');
    await app.fillField('Chart text', '[E]Open [A]up [B7]the [E]gate');
  });

  test('takes its key from the chords', async ({ app }) => {
    await app.pressControl('Save');
    await expect(app.getText('Sounds in E')).toBeVisible();
  });

  test('keeps the key of C if the user chose it', async ({ app }) => {
    await app.pressControl('Details', 'radio');
    await app.pressControl('Key of C', 'radio');
    await app.pressControl('Save');
    await expect.poll(() => app.readRecords('songs')).toMatchObject([{ originalKey: 'C' }]);
  });
});

test('previews the text beside the editor on a tablet', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openEditor(app);
  await app.fillField('Chart text', '[Dm]Open [A7]up');
  await app.expectChartToStartWith(['Dm', 'A7']);
});

test('converts chords that were typed above the lyrics', async ({ app }) => {
  await openEditor(app);
  await app.fillField('Chart text', 'G    C\nOpen up');
  await app.pressControl('Convert');
  await app.pressControl('Back');
  await app.pressInSheet('Keep editing');
  await expect(app.getControl('Chart text', 'textbox')).toHaveValue('[G]Open [C]up');
});

test('sets the tempo by tapping', async ({ app, page }) => {
  await page.clock.install();
  await openEditor(app);
  await app.pressControl('Details', 'radio');
  await app.pauseClock();
  for (let tapIndex = 0; tapIndex < 4; tapIndex += 1) {
    await app.pressControl('Tap tempo');
    await page.clock.runFor(500);
  }
  await expect(app.getControl('Tempo (BPM)', 'textbox')).toHaveValue('120');
});

test('shows an error beside an invalid field', async ({ app }) => {
  await openEditor(app);
  await app.pressControl('Details', 'radio');
  await app.fillField('Tempo (BPM)', '900');
  await app.pressControl('Save');
  await expect(app.getText('Enter a tempo from 20 to 400.')).toBeVisible();
});

test('asks before discarding changes', async ({ app }) => {
  await openEditor(app, { chordPro: '[G]Before' });
  await app.fillField('Chart text', '[G]After');
  await app.pressControl('Back');
  await app.pressInSheet('Discard changes');
  await expect(app.getControl('Library', 'heading')).toBeVisible();
  expect(await app.readRecords('songs')).toMatchObject([{ chordPro: '[G]Before' }]);
});

test('keeps the draft when the write fails', async ({ app }) => {
  await openEditor(app, { chordPro: '[G]Before' });
  await app.fillField('Chart text', '[G]After');
  await app.setControls({ storage: 'full' });
  await app.pressControl('Save');
  await expect(app.getText('out of storage space')).toBeVisible();
  await expect(app.getControl('Chart text', 'textbox')).toHaveValue('[G]After');
  expect(await app.readRecords('songs')).toMatchObject([{ chordPro: '[G]Before' }]);
});

import { expect, test } from '../support/AppPage';
import { createNumberedSongs } from '../support/songFixtures';

async function importSixthSong(app, controls) {
  await app.launch({ songs: createNumberedSongs(5), controls });
  await app.pressControl('Import');
  await app.fillField('Chord sheet', '{title: Sixth}\n[G]One too many');
  await app.pressControl('Preview');
  await app.pressControl('Save to library');
}

test('acceptance check 2: a sixth song on Free opens Plans and is not added', async ({ app }) => {
  await importSixthSong(app);
  await expect(app.getControl('Room for more songs', 'heading')).toBeVisible();
  expect(await app.readRecords('songs')).toHaveLength(5);
});

test('the draft survives an upgrade and can then be saved', async ({ app }) => {
  await importSixthSong(app);
  await app.pressControl(/^Get Pro/);
  await app.pressControl('Save to library');
  await expect(app.getControl('Sixth')).toBeVisible();
});

for (const [purchaseOutcome, expectedMessage] of [
  ['cancelled', 'The purchase was cancelled'],
  ['pending', 'waiting for approval'],
  ['failed', 'did not go through'],
]) {
  test(`explains a ${purchaseOutcome} purchase`, async ({ app }) => {
    await importSixthSong(app, { purchaseOutcome });
    await app.pressControl(/^Get Pro/);
    await expect(app.getText(expectedMessage)).toBeVisible();
  });
}

test('acceptance check 10: Community offers Premium to a Pro user', async ({ app }) => {
  await app.launch({ tier: 'pro' });
  await app.pressControl(/^Community/, 'tab');
  await expect(app.getControl('Premium', 'radio')).toBeChecked();
  await expect(app.getControl(/^Get Premium/)).toBeVisible();
});

test('restoring a Premium purchase unlocks Teach', async ({ app }) => {
  await app.launch();
  await app.pressControl(/^Teach/, 'tab');
  await app.getControl(/^Get Premium/).waitFor();
  await app.setControls({ tier: 'premium' });
  await app.pressControl('Restore purchases');
  await app.pressControl('Teach', 'tab');
  await expect(app.getControl('Teach', 'heading')).toBeVisible();
});

test('loads prices again after the store was unavailable', async ({ app }) => {
  await app.launch({ controls: { store: 'unreachable' } });
  await app.pressControl(/^Teach/, 'tab');
  await expect(app.getText('The store is unavailable')).toBeVisible();
  await app.setControls({ store: 'online' });
  await app.pressControl('Try again');
  await expect(app.getControl(/^Get Premium/)).toBeVisible();
});

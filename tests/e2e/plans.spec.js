import { TEST_LOGINS } from '../../dev/backend/testLogins';
import { createStorePurchase } from '../support/accountFixtures';
import { test } from '../support/AccountPage';
import { expect } from '../support/AppPage';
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

test('a new song in a full library is warned before it is written', async ({ app }) => {
  await app.launch({ songs: createNumberedSongs(5) });
  await app.pressControl('New song');
  await expect(app.getText('no room to save this one')).toBeVisible();
});

test('a library over the cap says how many songs to delete', async ({ app }) => {
  await app.launch({ songs: createNumberedSongs(7) });
  await expect(app.getText('To add more, delete 3 or upgrade.')).toBeVisible();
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

test('a purchase that the server cannot confirm is granted by the automatic retry', async ({
  app,
}) => {
  await importSixthSong(app, { purchaseState: 'unavailable' });
  await app.pressControl(/^Get Pro/);
  await expect(app.getText('no need to buy again')).toBeVisible();
  await app.setControls({ purchaseState: 'active' });
  await expect(app.getControl('Keep Pro')).toBeVisible({ timeout: 30000 });
});

test('a pending purchase changes the plan once it is approved', async ({ app }) => {
  await importSixthSong(app, { purchaseOutcome: 'pending' });
  await app.pressControl(/^Get Pro/);
  await app.getText('waiting for approval').waitFor();
  await app.setControls({ purchaseOutcome: 'purchased' });
  await expect(app.getText('Paid until')).toBeVisible();
  await expect(app.getText('waiting for approval')).toBeHidden();
});

test('Restore verifies a purchase that the store account owns', async ({ app }) => {
  await app.launch();
  await app.pressControl(/^Teach/, 'tab');
  await app.getControl(/^Get Premium/).waitFor();
  await app.setControls({ storePurchases: [createStorePurchase('strumcue_lifetime')] });
  await app.pressControl('Restore purchases');
  await expect(app.getText('You are on Lifetime')).toBeVisible();
});

test('Settings restores a purchase', async ({ app }) => {
  await app.launch();
  await app.pressControl('Settings');
  await app.setControls({ storePurchases: [createStorePurchase('strumcue_lifetime')] });
  await app.pressControl('Restore purchases');
  await expect(app.getText('You are on Lifetime')).toBeVisible();
});

test('Settings says that there is no purchase to restore', async ({ app }) => {
  await app.launch();
  await app.pressControl('Settings');
  await app.pressControl('Restore purchases');
  await expect(app.getText('No purchases were found')).toBeVisible();
});

test('a refund ends the plan at the next launch, keeps every song and applies the cap', async ({
  app,
}) => {
  await importSixthSong(app);
  await app.pressControl(/^Get Pro/);
  await app.pressControl('Save to library');
  await app.getControl('Sixth').waitFor();
  await app.setControls({ purchaseState: 'refunded' });
  await app.restart();
  await expect.poll(async () => (await app.readRecords('entitlement'))[0].value.tier).toBe('free');
  await app.pressControl('Options for Sixth');
  await app.pressInSheet('Duplicate');
  await expect(app.getControl('Room for more songs', 'heading')).toBeVisible();
  expect(await app.readRecords('songs')).toHaveLength(6);
});

test('the plan of an account arrives at sign-in and leaves at sign-out', async ({
  app,
  account,
}) => {
  await app.launch();
  await account.signIn(TEST_LOGINS.find(({ email }) => email.startsWith('premium')));
  await expect(app.getControl('Premium plan')).toBeVisible();
  await account.signOut();
  await expect(app.getText('5 songs and 2 setlists')).toBeVisible();
});

import { expect, test } from '../support/AppPage';
import { createNumberedSongs } from '../support/songFixtures';

test.beforeEach(async ({ app }) => {
  await app.launch({ songs: createNumberedSongs(4) });
  await app.pressControl('Options for Song 1');
  await app.pressInSheet('Duplicate');
  await app.getText('Added “Song 1 (copy)”').waitFor();
});

// A retrying assertion would also pass once the toast has timed out.
const countToasts = (app) => app.getText('Added “Song 1 (copy)”').count();

test('opening a song dismisses the "Added" toast', async ({ app }) => {
  await app.pressControl('Song 2');
  await app.getControl('Play').waitFor();
  expect(await countToasts(app)).toBe(0);
});

test('a plan limit dismisses the "Added" toast of the previous song', async ({ app }) => {
  await app.pressControl('Options for Song 1');
  await app.pressInSheet('Duplicate');
  await app.getControl('Room for more songs', 'heading').waitFor();
  expect(await countToasts(app)).toBe(0);
});

test('the "Added" toast does not return after a gig', async ({ app }) => {
  await app.pressControl('Options for Song 2');
  await app.pressInSheet('Open in gig mode');
  await app.pressControl('Leave gig mode');
  await app.pressInSheet('Leave');
  await app.getControl('Library', 'heading').waitFor();
  expect(await countToasts(app)).toBe(0);
});

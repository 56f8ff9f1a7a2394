import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { expect, test } from '../support/AppPage';

test.beforeEach(({ app }) => app.launch({ isFreshInstall: true }));

test('Skip opens the library', async ({ app }) => {
  await app.pressControl('Skip');
  await expect(app.getText('No songs yet')).toBeVisible();
});

test('the welcome screen is not shown after a restart', async ({ app }) => {
  await app.getControl('Skip').waitFor();
  await app.restart();
  await expect(app.getText('No songs yet')).toBeVisible();
});

test('lesson 1 opens over the Learn tab', async ({ app }) => {
  await app.pressControl('Start lesson 1');
  await expect(app.getControl(COURSE_LESSONS[0].pages[0].heading, 'heading')).toBeVisible();
  await app.pressControl('Close');
  await expect(app.getControl('Learn', 'heading')).toBeVisible();
});

test('the first song opens in the studio and stays in the library', async ({ app }) => {
  await app.pressControl('Play a first song');
  await expect(app.getControl('Play')).toBeVisible();
  await app.pressControl('Back');
  await expect(app.getAll('song-title')).toHaveText(['Amazing Grace']);
});

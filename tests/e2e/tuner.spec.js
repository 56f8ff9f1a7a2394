import { test as appTest, expect } from '../support/AppPage';
import { FakeGuitar } from '../support/FakeGuitar';

const test = appTest.extend({
  guitar: async ({ page }, provideFixture) => {
    const guitar = new FakeGuitar(page);
    await guitar.connect();
    await provideFixture(guitar);
  },
});

async function openTuner(app, storedData) {
  await app.launch(storedData);
  await app.pressControl('Settings');
  await app.pressControl('Tuner');
}

test('guides a flat string up and marks it once it is in tune', async ({ app, guitar }) => {
  await openTuner(app);
  await guitar.playNote(44.85);
  await expect(app.getText('Tune up a little')).toBeVisible();
  await expect(app.getAll('tuner-note')).toHaveText('A2');
  await guitar.playNote(45);
  await expect(app.getControl('String 5, A, in tune')).toBeVisible();
});

test('tunes to the chosen tuning and keeps it after a restart', async ({ app, guitar }) => {
  await openTuner(app);
  await guitar.playNote(38);
  await expect(app.getText('Tune up to E')).toBeVisible();
  await app.pressControl('Choose a tuning');
  await app.pressInSheet('Drop D');
  await expect(app.getControl('String 6, D, in tune')).toBeVisible();
  await app.restart();
  await app.pressControl('Settings');
  await expect(app.getText('Drop D tuning')).toBeVisible();
});

test('measures from a chosen string instead of the nearest one', async ({ app, guitar }) => {
  await openTuner(app);
  await guitar.playNote(58);
  await expect(app.getText('Tune up to B')).toBeVisible();
  await app.pressControl('String 3, G');
  await expect(app.getText('Tune down to G')).toBeVisible();
});

test('releases the microphone on leaving', async ({ app, guitar }) => {
  await openTuner(app);
  await expect.poll(() => guitar.isMicrophoneOpen()).toBe(true);
  await app.pressControl('Back');
  await expect.poll(() => guitar.isMicrophoneOpen()).toBe(false);
});

test('explains a refused microphone and listens once it is allowed', async ({ app, guitar }) => {
  await openTuner(app, { controls: { microphone: 'refused' } });
  await expect(app.getText('The microphone is off')).toBeVisible();
  await app.pressControl('Open Settings');
  await app.pressControl('Try again');
  await guitar.playNote(64);
  await expect(app.getAll('tuner-note')).toHaveText('E4');
});

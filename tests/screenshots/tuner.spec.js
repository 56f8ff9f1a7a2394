import { defineScreenshots } from '../support/defineScreenshots';
import { FakeGuitar } from '../support/FakeGuitar';

async function openTuner(app) {
  await app.pressControl('Settings');
  await app.pressControl('Tuner');
}

defineScreenshots('tuner', async ({ app, launch, capture }) => {
  const guitar = new FakeGuitar(app.page);
  await guitar.connect();
  await launch();
  await openTuner(app);
  await capture('tuner-waiting');
  await guitar.playNote(40);
  await app.getControl('String 6, E, in tune').waitFor();
  await capture('tuner-in-tune');
  await guitar.playNote(44.92);
  await app.getText('Tune up a little').waitFor();
  await capture('tuner');
  await app.pressControl('Choose a tuning');
  await capture('tuner-tunings');
});

defineScreenshots('tuner with a refused microphone', async ({ app, launch, capture }) => {
  await launch({ controls: { microphone: 'refused' }, settings: { tuningId: 'halfStepDown' } });
  await openTuner(app);
  await app.pressControl('String 4, D♭');
  await capture('tuner-refused');
});

import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('about', async ({ app, launch, capture }) => {
  await launch();
  await app.pressControl('Settings');
  await app.getControl('Haptics', 'switch').scrollIntoViewIfNeeded();
  await capture('settings-display');
  await app.getControl('Licences').scrollIntoViewIfNeeded();
  await capture('settings-about');
  await app.pressControl('What is stored where');
  await capture('settings-storage');
  await app.pressControl('Back');
  await app.pressControl('Licences');
  await capture('settings-licences');
  await app.pressControl('Inter');
  await capture('settings-licence');
});

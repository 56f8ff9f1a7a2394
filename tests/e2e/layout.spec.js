import { simulateLargeText } from '../support/accessibility/simulateLargeText';
import { expect, test } from '../support/AppPage';

const PLAN_NAMES = ['Free', 'Pro', 'Premium', 'Lifetime'];
const SMALL_VIEWPORTS = {
  'a 320-point phone': { width: 320, height: 568 },
  'a phone in landscape': { width: 844, height: 390 },
};

for (const [deviceName, viewport] of Object.entries(SMALL_VIEWPORTS)) {
  test(`shows every plan without scrolling on ${deviceName}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.launch();
    await app.pressControl('Settings');
    await app.pressControl('See plans');
    await app.getControl(/^Get Pro/).waitFor();
    for (const name of PLAN_NAMES)
      await expect(app.getControl(name, 'radio')).toBeInViewport({ ratio: 0.99 });
  });
}

test('previews an import beside its text while it is edited on a tablet', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.launch();
  await app.pressControl('Import');
  await app.fillField('Chord sheet', 'G\nHello there');
  await app.pressControl('Preview');
  await app.pressControl('Edit the text');
  await app.fillField('Chord sheet', '      Em\nHello there');
  await expect(app.getAll('preview-row')).toContainText(['Hello [Em]there']);
});

test('puts the action of a long notice beneath it with large text', async ({ app, page }) => {
  await simulateLargeText(page);
  await app.launch({ controls: { store: 'unreachable' } });
  await app.pressControl('Settings');
  await app.pressControl('See plans');
  const messageBox = await app.getText('The store is unavailable').boundingBox();
  const actionBox = await app.getControl('Try again').boundingBox();
  expect(actionBox.y).toBeGreaterThan(messageBox.y + messageBox.height / 2);
});

import { durationsMs } from '../../src/constants/tokens';
import { test } from './AppPage';

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, appearance: 'dark' },
  'phone-light': { viewport: { width: 390, height: 844 }, appearance: 'light' },
  'phone-small': { viewport: { width: 320, height: 568 }, appearance: 'dark' },
  'phone-landscape': { viewport: { width: 844, height: 390 }, appearance: 'dark' },
  tablet: { viewport: { width: 1180, height: 820 }, appearance: 'dark' },
  'tablet-portrait': { viewport: { width: 820, height: 1180 }, appearance: 'light' },
};
const HIDE_DEVELOPER_HANDLE = '[data-testid="developer-handle"] { display: none; }';

/**
 * Defines a scenario on every device. `runScenario({ app, launch, capture, device })` calls
 * `capture(name)` for each state, which saves `screenshots/<device>/<name>.png`.
 */
export function defineScreenshots(title, runScenario) {
  for (const [device, { viewport, appearance }] of Object.entries(DEVICES)) {
    test(`${title} @${device}`, async ({ app, page }) => {
      await page.setViewportSize(viewport);
      const launch = (data = {}) =>
        app.launch({ ...data, settings: { appearance, ...data.settings } });
      async function capture(name) {
        await page.waitForTimeout(2 * durationsMs.enter);
        await page.screenshot({
          path: `screenshots/${device}/${name}.png`,
          style: HIDE_DEVELOPER_HANDLE,
        });
      }
      await runScenario({ app, launch, capture, device });
    });
  }
}

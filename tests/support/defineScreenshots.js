import { durationsMs } from '../../src/constants/tokens';
import { saveAuditedRoutes } from './accessibility/auditedRoutes';
import { test } from './accessibility/auditTest';
import { simulateLargeText } from './accessibility/simulateLargeText';
import { takeSnapshots } from './accessibility/takeSnapshots';
import { expect } from './AppPage';

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, appearance: 'dark' },
  'phone-light': { viewport: { width: 390, height: 844 }, appearance: 'light' },
  'phone-small': { viewport: { width: 320, height: 568 }, appearance: 'dark' },
  'phone-large-text': {
    viewport: { width: 375, height: 812 },
    appearance: 'dark',
    hasLargeText: true,
  },
  'phone-landscape': { viewport: { width: 844, height: 390 }, appearance: 'dark' },
  tablet: { viewport: { width: 1180, height: 820 }, appearance: 'dark' },
  'tablet-portrait': { viewport: { width: 820, height: 1180 }, appearance: 'light' },
};
const HIDE_DEVELOPER_HANDLE = '[data-testid="developer-handle"] { display: none; }';
const TRANSITION_TIMEOUT_MS = 2 * durationsMs.enter;

function runOnDevice(runScenario, { app, device, appearance, onCapture }) {
  const launch = (data = {}) => app.launch({ ...data, settings: { ...data.settings, appearance } });
  async function capture(name, options) {
    await app.page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    await onCapture(name, options);
  }
  return runScenario({ app, launch, capture, device });
}

function defineDeviceTest(title, runScenario, device) {
  const { viewport, appearance, hasLargeText } = DEVICES[device];
  test(`${title} @${device}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    if (hasLargeText) await simulateLargeText(page);
    const onCapture = (name) =>
      page.screenshot({ path: `screenshots/${device}/${name}.png`, style: HIDE_DEVELOPER_HANDLE });
    await runOnDevice(runScenario, { app, device, appearance, onCapture });
  });
}

function defineAuditTest(title, runScenario) {
  test(`${title} @audit`, async ({ app, page, auditPage }, testInfo) => {
    const snapshots = [];
    async function onCapture(name, options) {
      for (const snapshot of await takeSnapshots(page, options))
        snapshots.push({ name, ...snapshot });
    }
    await runOnDevice(runScenario, { app, device: 'phone', appearance: 'system', onCapture });
    await page.close();

    const firstStateByDefect = {};
    for (const { name, schemeName, html } of snapshots) {
      for (const defect of await auditPage.findDefects(html))
        firstStateByDefect[defect] ??= `${name}, ${schemeName}`;
    }
    saveAuditedRoutes(
      testInfo,
      snapshots.map(({ routeName }) => routeName),
    );
    expect(firstStateByDefect).toEqual({});
  });
}

/**
 * Defines a scenario. `runScenario({ app, launch, capture, device })` calls `capture(name)` for
 * each state. The "screenshots" project saves `screenshots/<device>/<name>.png` on every device,
 * and the "accessibility" project audits the state on a phone in both colour schemes, or in
 * those of `capture(name, { schemeNames })`.
 */
export function defineScreenshots(title, runScenario) {
  for (const device of Object.keys(DEVICES)) defineDeviceTest(title, runScenario, device);
  defineAuditTest(title, runScenario);
}

import { test as baseTest, expect } from '@playwright/test';
import { createStoredEntries } from './storedEntries';

const CLOCK_PAUSE_DELAY_MS = 5000;
const DEVELOPER_CONTROLS_KEY = 'developer-controls';

/** Drives the browser preview as a user would. Only visible elements are matched. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  /** Starts the app with `storedData` (see createStoredEntries) and developer `controls`. */
  async launch({ controls, ...storedData } = {}) {
    const controlState = { state: { tier: storedData.tier ?? 'free', ...controls }, version: 0 };
    const storedEntries = [
      ...createStoredEntries(storedData),
      [DEVELOPER_CONTROLS_KEY, JSON.stringify(controlState)],
    ];
    await this.page.addInitScript(
      ([markerKey, initialEntries]) => {
        if (localStorage.getItem(markerKey) !== null) return;
        for (const [key, value] of initialEntries) localStorage.setItem(key, value);
      },
      [DEVELOPER_CONTROLS_KEY, storedEntries],
    );
    await this.page.goto('/');
    await this.page.getByRole('heading').first().waitFor();
  }

  async restart() {
    await this.page.reload();
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Changes developer controls (dev/standIns/createDeveloperControls.js) in the running app. */
  setControls(changes) {
    return this.page.evaluate((state) => globalThis.developerControls.setState(state), changes);
  }

  /** Freezes the page's clock, which must have been installed before launch. */
  async pauseClock() {
    await this.page.clock.pauseAt(
      (await this.page.evaluate(() => Date.now())) + CLOCK_PAUSE_DELAY_MS,
    );
  }

  /** Returns the last match, which is the topmost if a sheet is open. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  getAll(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  pressControl(name, role) {
    return this.getControl(name, role).click();
  }

  /** Presses a control that closes the open sheet, and waits until that sheet is gone. */
  async pressInSheet(name, role) {
    const control = await this.getControl(name, role).elementHandle();
    await control.click();
    await control.waitForElementState('hidden');
  }

  fillField(name, text) {
    return this.getControl(name, 'textbox').fill(text);
  }

  /** Presses the control `name` and answers the file picker with `files` of `{ name, content }`. */
  async pickFiles(name, ...files) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressControl(name);
    const chooser = await chooserPromise;
    await chooser.setFiles(
      files.map((file) => ({
        name: file.name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(file.content),
      })),
    );
  }

  /** The chord symbols of the rendered chart lines. */
  getChartChords() {
    return this.getAll('chart-lines').last().getByTestId('chord');
  }

  async expectChartToStartWith(expectedChords) {
    const getFirstChords = async () =>
      (await this.getChartChords().allTextContents()).slice(0, expectedChords.length);
    await expect.poll(getFirstChords).toEqual(expectedChords);
  }

  /** Returns the stored records of a collection. */
  readRecords(collection) {
    return this.page.evaluate(
      (prefix) =>
        Object.keys(localStorage)
          .filter((key) => key.startsWith(prefix))
          .map((key) => JSON.parse(localStorage.getItem(key))),
      `strumcue/${collection}/`,
    );
  }
}

/** Playwright's `test` with an `app` fixture. An uncaught error in the page fails the test. */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provideFixture(new AppPage(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

import { DEBOUNCE_INTERVAL_MS } from '../../src/lib/stage/pedals';
import { expect } from './AppPage';
import { createGigData } from './gigFixtures';

const DRAG_STEP_COUNT = 20;

/** Drives the Stage tab and gig mode through `app`, an AppPage. */
export class GigPage {
  constructor(app) {
    this.app = app;
    this.page = app.page;
    this.title = app.getAll('gig-title');
    // The next song's chart is mounted too, transparent.
    this.chart = app.getAll('current-chart');
    this.currentBar = this.chart.getByTestId('current-bar').first();
  }

  /** `options` are those of createGigData. */
  async openStageTab(options) {
    await this.app.launch(createGigData(options));
    await this.app.pressControl('Stage', 'tab');
  }

  async openEditor(options) {
    await this.openStageTab(options);
    await this.app.pressControl('Edit Friday');
  }

  async startGig(options) {
    await this.openStageTab(options);
    await this.app.pressControl('Start gig');
    await this.title.waitFor();
  }

  async chooseSetlistOption(name) {
    await this.app.pressControl('Setlist options');
    await this.app.pressInSheet(name);
  }

  async pressPedal(key) {
    await this.page.keyboard.press(key);
    await this.page.waitForTimeout(DEBOUNCE_INTERVAL_MS);
  }

  /** Drags the centre of `locator` vertically by `distance`. */
  async dragElement(locator, distance) {
    await locator.hover();
    const box = await locator.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await this.page.mouse.down();
    // A finger rests on a handle before it moves; Pressable reports the press after a delay.
    await this.page.waitForTimeout(300);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      await this.page.mouse.move(x, y + (distance * step) / DRAG_STEP_COUNT);
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await this.page.mouse.up();
  }

  getLine(text) {
    return this.chart.getByTestId('chart-row').filter({ hasText: text });
  }

  expectCurrentBar(text) {
    return expect(this.currentBar).toContainText(text);
  }

  /** Waits until the top of the current bar rests at 30% of the screen height. */
  expectBarAtReadingPosition() {
    const getRatio = async () =>
      (await this.currentBar.boundingBox()).y / this.page.viewportSize().height;
    return expect.poll(getRatio).toBeCloseTo(0.3, 2);
  }
}

import { DRIVES } from '../../../src/constants/drives';
import { expect } from '../AppPage';

/** Drives the sync screens of an AppPage, and the files of its fake drive (dev/drives). */
export class SyncPage {
  constructor(app, provider = 'dropbox') {
    this.app = app;
    this.provider = provider;
    this.driveName = DRIVES[provider].name;
  }

  /** Goes from a tab to the sync screen through the Settings row `rowName`. */
  async openSyncScreen(rowName = this.driveName) {
    await this.app.pressControl('Settings');
    await this.app.pressControl(rowName);
  }

  async returnToLibrary() {
    await this.app.pressControl('Back');
    await expect(this.app.getControl('Settings', 'heading')).toBeVisible();
    await this.app.pressControl('Back');
  }

  /** Connects from a tab, and stays on the sync screen once the first sync has ended. */
  async connectDrive() {
    await this.openSyncScreen('Connect a drive');
    await this.app.pressControl(`Connect ${this.driveName}`);
    await this.expectStatus('Up to date');
  }

  /** Continues in the library of a new installation on the same plan, whose drive holds `files`. */
  async connectNewDevice(files) {
    await this.app.page.evaluate(() => {
      const isAppData = (key) => /^strumcue\/(?!entitlement\/|formatVersion)/.test(key);
      for (const key of Object.keys(localStorage).filter(isAppData)) localStorage.removeItem(key);
    });
    await this.app.restart();
    await this.saveFiles(files);
    await this.connectDrive();
    await this.returnToLibrary();
  }

  expectStatus(expectedTitle) {
    return expect(this.app.getAll('sync-status')).toHaveText(expectedTitle);
  }

  /** Replaces a song's chart in the editor, starting and ending in the library. */
  async editChart(title, chordPro) {
    await this.app.pressControl(`Options for ${title}`);
    await this.app.pressInSheet('Edit');
    await this.app.fillField('Chart text', chordPro);
    await this.app.pressControl('Save');
    await expect(this.app.getControl(`Options for ${title}`)).toBeVisible();
  }

  /** Resolves to the drive's files as `{ id, name, text }`. */
  readFiles() {
    return this.app.page.evaluate(
      (provider) => globalThis.driveDirectories[provider].readFiles(),
      this.provider,
    );
  }

  async readCharts() {
    return (await this.readFiles()).filter(({ name }) => name.endsWith('.cho'));
  }

  /** Writes `files` of `{ name, text }` as another client of the drive would. */
  saveFiles(files) {
    return this.app.page.evaluate(
      ([provider, newFiles]) => {
        for (const { name, text } of newFiles)
          globalThis.driveDirectories[provider].saveFile(name, text);
      },
      [this.provider, files],
    );
  }

  /** Applies `editText` to the `.cho` file of the song `title`, as a text editor on a computer would. */
  async editOnComputer(title, editText) {
    const chart = (await this.readCharts()).find(({ name }) => name.startsWith(title));
    await this.saveFiles([{ name: chart.name, text: editText(chart.text) }]);
  }
}

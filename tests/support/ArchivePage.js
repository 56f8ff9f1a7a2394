import { readFile } from 'node:fs/promises';
import { createAudioBytes, TRACK } from './archiveFixtures';

export const TRACK_BYTES = createAudioBytes(300000);

/** Drives export and restore in the browser preview through `app`, an AppPage. */
export class ArchivePage {
  constructor(app) {
    this.app = app;
    this.page = app.page;
  }

  /** Stores TRACK_BYTES, `repeatCount` times over, as the file of TRACK in the browser's mediaStore. */
  storeTrackFile(repeatCount = 1) {
    return this.page.evaluate(
      async ([id, base64, length]) => {
        const chunk = new Blob([
          Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
        ]);
        const response = new Response(new Blob(Array(length).fill(chunk)), {
          headers: { 'x-extension': 'mp3' },
        });
        await (await caches.open('tracks')).put(`/${id}`, response);
      },
      [TRACK.id, Buffer.from(TRACK_BYTES).toString('base64'), repeatCount],
    );
  }

  /** Suspends every read of a stored file, and resolves to a function that resumes them. */
  async suspendFileReads() {
    await this.page.evaluate(() => {
      const { arrayBuffer } = Blob.prototype;
      const resumed = new Promise((resolve) => (globalThis.resumeFileReads = resolve));
      Blob.prototype.arrayBuffer = function readAfterResume() {
        return resumed.then(() => arrayBuffer.call(this));
      };
    });
    return () => this.page.evaluate(() => globalThis.resumeFileReads());
  }

  /** Presses the control `name`, and resolves to the `{ name, content }` of the shared file. */
  async receiveSharedFile(name) {
    const downloadPromise = this.page.waitForEvent('download');
    await this.app.pressControl(name);
    const download = await downloadPromise;
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
  }

  async openSettingsRow(name) {
    await this.app.pressControl('Settings');
    await this.app.pressControl(name);
  }

  async openSongShare(title) {
    await this.app.pressControl(`Options for ${title}`);
    await this.app.pressInSheet('Share or print');
  }

  async openSetlistShare(name) {
    await this.app.pressControl('Stage', 'tab');
    await this.app.pressControl(`Edit ${name}`);
    await this.app.pressControl('Setlist options');
    await this.app.pressInSheet('Share with a bandmate');
  }

  async exportAll() {
    await this.openSettingsRow('Export all');
    return this.receiveSharedFile('Export zip');
  }

  async openRestore(file) {
    await this.app.pressControl('Settings');
    await this.app.pickFiles('Restore from an export', file);
  }

  /** Removes the app's records and audio, as a reinstall does, and stays past the welcome screen with its settings. */
  async eraseData() {
    await this.page.evaluate(async () => {
      const keys = Object.keys(localStorage).filter((key) =>
        /^strumcue\/(?!settings\/|formatVersion)/.test(key),
      );
      for (const key of keys) localStorage.removeItem(key);
      await caches.delete('tracks');
    });
    await this.app.restart();
  }
}

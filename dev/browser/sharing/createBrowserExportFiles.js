// Extending a Blob for each small chunk takes quadratic time.
const FLUSH_BYTE_COUNT = 64 * 1024;

/** The exportFiles service on Blobs. Sharing downloads the file; the `storage` control fills the disk. */
export function createBrowserExportFiles(controls) {
  return {
    getAvailableBytes: async () => (controls.getState().storage === 'full' ? 0 : Infinity),

    async createFile(name) {
      let blob = new Blob();
      let chunks = [];
      let byteCount = 0;
      let uri = null;
      return {
        async appendBytes(bytes) {
          if (controls.getState().storage === 'full')
            throw new Error('ENOSPC: no space left on device');
          chunks.push(bytes.slice());
          byteCount += bytes.length;
          if (byteCount - blob.size < FLUSH_BYTE_COUNT) return;
          blob = new Blob([blob, ...chunks]);
          chunks = [];
          // Unlike a native write, this one never waits, so the page could not render progress.
          await blob.slice(0, 1).arrayBuffer();
        },
        async closeFile() {
          blob = new Blob([blob, ...chunks]);
          uri = URL.createObjectURL(blob);
          return { name, uri, size: blob.size };
        },
        deleteFile: async () => URL.revokeObjectURL(uri),
      };
    },

    async shareFile({ name, uri }) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    },

    // Object URLs do not outlive the page, and this runs only at launch.
    deleteAllFiles: () => Promise.resolve(),
  };
}

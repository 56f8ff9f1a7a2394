import { createMemoryFile } from '../createMemoryFile';

/**
 * The exportFiles service in memory. `chunksByUri` holds the files that exist. Writes fail once
 * `writableBytes` is used up, which `getAvailableBytes` does not predict.
 */
function createMemoryExportFiles() {
  let fileCount = 0;
  const exportFiles = {
    chunksByUri: new Map(),
    writableBytes: Infinity,
    getAvailableBytes: jest.fn(async () => Infinity),
    shareFile: jest.fn(),
    deleteAllFiles: async () => exportFiles.chunksByUri.clear(),
    async createFile(name) {
      const uri = `memory:///exports/${(fileCount += 1)}/${name}`;
      const chunks = [];
      exportFiles.chunksByUri.set(uri, chunks);
      return {
        async appendBytes(bytes) {
          if (bytes.length > exportFiles.writableBytes)
            throw new Error('ENOSPC: no space left on device');
          exportFiles.writableBytes -= bytes.length;
          chunks.push(bytes.slice());
        },
        closeFile: async () => createMemoryFile(name, new Uint8Array(Buffer.concat(chunks)), uri),
        deleteFile: async () => exportFiles.chunksByUri.delete(uri),
      };
    },
  };
  return exportFiles;
}

export function createTestSharingServices() {
  return {
    exportFiles: createMemoryExportFiles(),
    printer: { printHtml: jest.fn(), sharePdf: jest.fn() },
  };
}

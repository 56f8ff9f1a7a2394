import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getRootDirectory = () => new Directory(Paths.cache, 'exports');

/** Returns a file named `name` in a directory of its own, since the recipient sees the name. */
export function reserveExportFile(name) {
  const directory = new Directory(getRootDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, name);
}

/** Temporary files in the cache directory, for the share sheet. */
export const exportFiles = {
  getAvailableBytes: async () => Paths.availableDiskSpace,

  /**
   * Resolves to `{ appendBytes, closeFile, deleteFile }` for a new empty file. `closeFile` resolves
   * to `{ name, uri, size }`. `deleteFile` works before and after it.
   */
  async createFile(name) {
    const file = reserveExportFile(name);
    const directory = file.parentDirectory;
    file.create();
    let handle = file.open(FileMode.WriteOnly);
    function closeHandle() {
      handle?.close();
      handle = null;
    }
    return {
      appendBytes: async (bytes) => handle.writeBytes(bytes),
      async closeFile() {
        closeHandle();
        return { name, uri: file.uri, size: file.size };
      },
      async deleteFile() {
        closeHandle();
        if (directory.exists) directory.delete();
      },
    };
  },

  /** Opens the share sheet. On Android the recipient may still read `file` after this resolves. */
  shareFile: (file, mimeType) => shareAsync(file.uri, { mimeType, dialogTitle: file.name }),

  async deleteAllFiles() {
    const directory = getRootDirectory();
    if (directory.exists) directory.delete();
  },
};

import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { createTrackWriteError } from '../../lib/audio/audioFile';
import { trackIdSchema } from '../../lib/audio/trackSchema';
import { UserFacingError } from '../../lib/errors';
import { createPickedFile } from '../importing/createPickedFile';

const ROOT_NAME = 'tracks';
const PARTIAL_FILE_NAME = 'partial';

const getTrackDirectory = (id) => new Directory(Paths.document, ROOT_NAME, trackIdSchema.parse(id));
const listEntries = (directory) => (directory.exists ? directory.list() : []);
const findAudioFile = (id) =>
  listEntries(getTrackDirectory(id)).find(({ name }) => name !== PARTIAL_FILE_NAME);

// The file gets its final name last, so `get` never returns one that is incomplete.
async function storeFile({ id, extension }, writeContent) {
  if (!/^[a-z0-9]{1,5}$/.test(extension))
    throw new RangeError(`extension (${extension}) must be 1 to 5 lowercase letters or digits`);
  const directory = getTrackDirectory(id);
  const partialFile = new File(directory, PARTIAL_FILE_NAME);
  const fileName = `audio.${extension}`;
  try {
    directory.create({ intermediates: true, idempotent: true });
    if (partialFile.exists) partialFile.delete();
    await writeContent(partialFile);
    findAudioFile(id)?.delete();
    partialFile.rename(fileName);
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error instanceof UserFacingError ? error : createTrackWriteError(error);
  }
  return `${ROOT_NAME}/${id}/${fileName}`;
}

/**
 * Keeps audio files at `tracks/<id>/audio.<extension>` in the document directory, and never reads
 * one whole. `target` is `{ id, extension }`. Both writes resolve to that relative path.
 */
export const mediaStore = {
  /** Copies a picked `file`. */
  put: (file, target) => storeFile(target, (partialFile) => new File(file.uri).copy(partialFile)),

  /** Stores the bytes that `produceChunks(writeChunk)` passes, in order, to `await writeChunk(bytes)`. */
  putChunks: (target, produceChunks) =>
    storeFile(target, async (partialFile) => {
      partialFile.create();
      const handle = partialFile.open(FileMode.WriteOnly);
      try {
        await produceChunks(async (bytes) => handle.writeBytes(bytes));
      } finally {
        handle.close();
      }
    }),

  /** Resolves to the stored file, with the interface of a picked file, or null if it is missing. */
  async get(id) {
    const file = trackIdSchema.safeParse(id).success && findAudioFile(id);
    return file ? createPickedFile({ name: file.name, uri: file.uri }) : null;
  },

  async delete(id) {
    const directory = getTrackDirectory(id);
    if (directory.exists) directory.delete();
  },

  /** Resolves to every id that has a directory, including those of interrupted writes. */
  listIds: async () =>
    listEntries(new Directory(Paths.document, ROOT_NAME))
      .map(({ name }) => name)
      .filter((id) => trackIdSchema.safeParse(id).success),
};

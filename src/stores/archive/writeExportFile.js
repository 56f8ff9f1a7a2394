import { createFileWriteError } from '../../lib/archive/archiveErrors';

async function runWrite(write) {
  try {
    return await write();
  } catch (cause) {
    throw createFileWriteError(cause);
  }
}

/**
 * Creates a temporary file named `name` and awaits `writeContent(appendBytes)`. Resolves to
 * `{ file, deleteFile }`. If anything fails, the partial file is deleted.
 */
export async function writeExportFile(exportFiles, name, writeContent) {
  const { appendBytes, closeFile, deleteFile } = await runWrite(() => exportFiles.createFile(name));
  try {
    await writeContent((bytes) => runWrite(() => appendBytes(bytes)));
    return { file: await runWrite(closeFile), deleteFile };
  } catch (error) {
    await deleteFile();
    throw error;
  }
}

import JSZip from 'jszip';

/** Resolves to the bytes of a zip. `options` are those of JSZip's generateAsync. */
export function createZipBytes(contentsByPath, options) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath))
    zip.file(path, content, { createFolders: false });
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', ...options });
}

/** Resolves to the entries of a zip as bytes by path, read by JSZip with its CRC check. */
export async function readZipContents(bytes) {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const files = Object.values(zip.files);
  return Object.fromEntries(
    await Promise.all(
      files.map(async (file) => [file.unsafeOriginalName, await file.async('uint8array')]),
    ),
  );
}

/** Resolves to a copy of a zip in which `changeContents(bytesByPath)` has replaced the entries. */
export const rewriteZip = async (bytes, changeContents) =>
  createZipBytes(changeContents(await readZipContents(bytes)));

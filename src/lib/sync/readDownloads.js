import { parseChartFile } from './chartFile';
import { getFingerprint } from './parts';
import { parseSidecar } from './sidecar';

export const getFingerprints = (parts) =>
  Object.fromEntries(Object.entries(parts).map(([name, part]) => [name, getFingerprint(part)]));

/**
 * Parses `downloads`, which are `{ file, text }` of `document`. Returns the `document` with its
 * identity, the valid `versions` (`{ parts, createdAt }`) and the index records of the `files`.
 */
export function readDownloads(document, downloads) {
  let { kind, recordId } = document;
  const versions = [];
  const files = [];
  // Sidecars are read first, because they identify a `.cho` whose stamp was removed.
  for (const role of ['sidecar', 'chart']) {
    for (const { file, text } of downloads.filter((download) => download.file.role === role)) {
      const result =
        role === 'sidecar' ? parseSidecar(text, file) : parseChartFile(text, file, recordId);
      if (result.problem) {
        files.push({ ...file, fingerprints: {}, problem: result.problem });
        continue;
      }
      ({ kind, recordId } = result);
      versions.push(result);
      // An edited file matches no version, so it is written again with a new stamp.
      files.push({
        ...file,
        fingerprints: result.isEdited ? {} : getFingerprints(result.parts),
        problem: null,
      });
    }
  }
  return { document: { ...document, kind, recordId }, versions, files };
}

import { isConflictCopyId } from './conflicts';
import { findRecord, listDocuments } from './documents';
import { selectPrimaryFile } from './fileIndex';
import { NULL_HASH } from './hashText';
import { listSyncedValues } from './localValues';

// Every other file with a problem may hold the only copy of someone's work.
const isReplaceable = (file) => !file?.problem || file.problem === 'corrupt-sidecar';

const isDocumentWritable = ({ files }) =>
  files.every((file) => file.role !== 'sidecar' || isReplaceable(file));

/** Returns the files of `document` that hold something that this device has not merged. */
export function selectDownloads(document, library) {
  const localValues = new Map(listSyncedValues(document, library));
  const isRecordLive = document.kind !== null && findRecord(document, library)?.deleted === false;
  // A record that was damaged, or erased and then restored, is completed from its files.
  const isPartLost = (name) => !localValues.has(name) && (name === 'content' || isRecordLive);
  return document.files.filter(
    ({ fingerprints, problem }) =>
      fingerprints === null ||
      Object.keys(fingerprints).some(isPartLost) ||
      (problem === 'foreign-file' && document.kind === 'song'),
  );
}

/**
 * Returns `{ role, file }` for each file to write so that the drive holds the stored parts of
 * `document`. `file` is undefined for a new file. The sidecar is last.
 */
export function selectUploads(document) {
  const { kind, files, state } = document;
  if (!state?.parts.content || !isDocumentWritable(document)) return [];
  const holdsPart = (file, name) => file?.fingerprints?.[name] === state.parts[name].fingerprint;
  const uploads = [];
  const chartFile = selectPrimaryFile(files, 'chart');
  const hasChart = kind === 'song' && state.parts.content.hash !== NULL_HASH;
  if (hasChart && isReplaceable(chartFile) && !holdsPart(chartFile, 'content'))
    uploads.push({ role: 'chart', file: chartFile });
  const sidecar = selectPrimaryFile(files, 'sidecar');
  if (!Object.keys(state.parts).every((name) => holdsPart(sidecar, name)))
    uploads.push({ role: 'sidecar', file: sidecar });
  return uploads;
}

/** Returns the `.cho` files of a deleted song. Its sidecar stays on the drive as the tombstone. */
export function selectRemovals(document) {
  if (document.state?.parts.content?.hash !== NULL_HASH || !isDocumentWritable(document)) return [];
  return document.files.filter((file) => file.role === 'chart' && isReplaceable(file));
}

function isQueued(document, library) {
  const localValues = listSyncedValues(document, library);
  if (localValues.length === 0 || !isDocumentWritable(document)) return false;
  const isEdited = localValues.some(
    ([name, { hash }]) => document.state?.parts[name]?.localHash !== hash,
  );
  return isEdited || selectUploads(document).length + selectRemovals(document).length > 0;
}

/**
 * Returns the documents to `pull` and to `push` for `snapshot`: `{ library, statesByKey, filesById }`.
 * Conflict copies are pushed first, so that the drive holds a version before it is replaced.
 */
export function planSync(snapshot) {
  const documents = Array.from(listDocuments(snapshot).values());
  const queued = documents.filter((document) => isQueued(document, snapshot.library));
  return {
    pull: documents.filter((document) => selectDownloads(document, snapshot.library).length > 0),
    push: [
      ...queued.filter(({ recordId }) => isConflictCopyId(recordId)),
      ...queued.filter(({ recordId }) => !isConflictCopyId(recordId)),
    ],
  };
}

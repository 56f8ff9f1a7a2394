import { getConflictCopyId } from './conflicts';
import { DOCUMENT_KINDS, findRecord, getDocumentKey } from './documents';
import { listSyncedValues, readLocalValues } from './localValues';
import {
  createPart,
  getFingerprint,
  getPartVersion,
  getVersionSum,
  mergeContent,
  mergeSetting,
} from './parts';

const CONFLICT_AUTHOR = 'conflict';

// A device that was restored from a backup has forgotten some of its own edits. Under its own
// id, a new edit would claim to follow them and replace them.
function selectAuthor(deviceId, storedPart, remoteParts, hash) {
  const knownCounter = storedPart?.version[deviceId] ?? -Infinity;
  const hasForgottenEdits = remoteParts.some(({ version }) => version[deviceId] > knownCounter);
  return hasForgottenEdits ? `${deviceId}-${hash}` : deviceId;
}

function getLocalPart(storedPart, localValue, remoteParts, deviceId) {
  if (storedPart?.localHash !== localValue.hash) {
    const author = selectAuthor(deviceId, storedPart, remoteParts, localValue.hash);
    return createPart(storedPart, { ...localValue, author });
  }
  const { hash } = storedPart;
  const value = hash === localValue.hash ? localValue.value : storedPart.value;
  return { ...getPartVersion(storedPart), hash, value };
}

function mergeDocument(document, versions, { library, deviceId }) {
  const localValues = new Map(listSyncedValues(document, library));
  const parts = {};
  const changedParts = {};
  const losers = [];
  for (const name of Object.keys(DOCUMENT_KINDS[document.kind].valueSchemas)) {
    const remoteParts = versions.map((version) => version.parts[name]).filter(Boolean);
    const localPart = localValues.has(name)
      ? getLocalPart(document.state?.parts[name], localValues.get(name), remoteParts, deviceId)
      : undefined;

    const candidates = localPart ? [...remoteParts, localPart] : remoteParts;
    if (candidates.length === 0) continue;
    // Descendants come first, so that a superseded version is never taken for a conflict.
    candidates.sort((a, b) => getVersionSum(b) - getVersionSum(a));
    const mergeParts = name === 'content' ? mergeContent : mergeSetting;
    parts[name] = candidates.reduce((merged, candidate) => {
      const { part, loser } = mergeParts(merged, candidate);
      if (loser) losers.push(loser);
      return part;
    });
    if (parts[name].hash !== localPart?.hash) changedParts[name] = parts[name];
  }
  return { parts, changedParts, losers };
}

// Returns a view of `library` in which `records` are stored, without copying its Maps.
function overlayRecords(library, records) {
  const createView = ([name, recordsById]) => [
    name,
    { get: (id) => (records[name]?.id === id ? records[name] : recordsById.get(id)) },
  ];
  return Object.fromEntries(Object.entries(library).map(createView));
}

function createState({ key, kind, recordId }, parts, library) {
  const state = { id: key, kind, recordId, parts, erasedAt: null };
  const localValues = readLocalValues({ kind, recordId, state }, library);
  const storedParts = {};
  for (const [name, { value, ...part }] of Object.entries(parts)) {
    if (!localValues[name]) continue;
    const localHash = localValues[name].hash;
    storedParts[name] = {
      ...part,
      fingerprint: getFingerprint(part),
      localHash,
      ...(localHash !== part.hash && { value }),
    };
  }
  return { ...state, parts: storedParts };
}

function createWrite(document, { parts, changedParts, createdAt }, { library, nowMs }) {
  const { kind, recordId } = document;
  const records = DOCUMENT_KINDS[kind].applyParts(changedParts, library, {
    recordId,
    createdAt,
    nowMs,
  });
  return { records, state: createState(document, parts, overlayRecords(library, records)) };
}

function createCopyWrites({ kind, recordId }, loser, context) {
  const copyId = getConflictCopyId(recordId, loser);
  const copy = { key: getDocumentKey(kind, copyId), kind, recordId: copyId };
  // The copy may have arrived from another device, and may have been edited or deleted since.
  if (context.statesByKey.has(copy.key) || findRecord(copy, context.library)) return [];
  const value = DOCUMENT_KINDS[kind].markAsConflict(loser.value);
  const parts = {
    content: createPart(undefined, { value, author: CONFLICT_AUTHOR, editedAt: loser.updatedAt }),
  };
  return [createWrite(copy, { parts, changedParts: parts, createdAt: context.nowMs }, context)];
}

/**
 * Gives the local edits of `document` a version and merges the remote `versions` into it. `context`
 * is `{ library, statesByKey, deviceId, nowMs }`. Returns the merged `parts`, `createdAt`, and the
 * `writes` to store together: `{ records, state }` for each conflict copy, then for the document.
 */
export function reconcileDocument(document, versions, context) {
  const merged = document.kind === null ? null : mergeDocument(document, versions, context);
  if (!merged?.parts.content) return { parts: {}, writes: [] };
  const { parts, changedParts, losers } = merged;
  const createdAt =
    findRecord(document, context.library)?.createdAt ??
    versions.find((version) => version.createdAt !== undefined)?.createdAt ??
    parts.content.updatedAt;
  const writes = [
    ...losers.flatMap((loser) => createCopyWrites(document, loser, context)),
    createWrite(document, { parts, changedParts, createdAt }, context),
  ];
  return { parts, createdAt, writes };
}

import { formatChartFile } from '../../lib/sync/chartFile';
import { refreshDocument } from '../../lib/sync/documents';
import { createIndexedFile, getFileName } from '../../lib/sync/fileIndex';
import { planSync, selectDownloads, selectRemovals, selectUploads } from '../../lib/sync/planSync';
import { createSkippedProblem, findRepairedProblem } from '../../lib/sync/problems';
import { getFingerprints, readDownloads } from '../../lib/sync/readDownloads';
import { formatSidecar } from '../../lib/sync/sidecar';

// A pass that finds nothing to do ends the sync. More passes than this mean that edits keep coming.
const MAX_PASS_COUNT = 5;

/**
 * Lists, pulls and pushes until the drive and the library agree, and resolves to whether they do.
 * Every step is stored before the next request, so the sync can stop at any point.
 * `assertActive` throws to stop it. Rejects with the drive's errors that are not about one file.
 */
export async function runSync({ drive, repository, assertActive, onProgress, onProblem }) {
  const rejectedKeys = new Set();
  const getCurrentDocument = (document) => refreshDocument(document, repository.getSnapshot());
  const listDownloads = (document) =>
    selectDownloads(getCurrentDocument(document), repository.getSnapshot().library);

  async function sendRequest(method, argument) {
    assertActive();
    const response = await drive[method](argument);
    assertActive();
    return response;
  }

  async function refreshIndex() {
    await repository.saveListing(await sendRequest('list', repository.getConnection().cursor));
  }

  // Resolves to null if the failure concerns only `file`. After "drive-changed", the next pass
  // lists and merges the new revision.
  async function sendFileRequest(method, argument, document, file) {
    try {
      return await sendRequest(method, argument);
    } catch (error) {
      assertActive();
      if (error.code === 'drive-not-found' && file.id !== null) {
        await repository.removeFile(file.id);
      } else if (error.code === 'drive-rejected') {
        rejectedKeys.add(document.key);
        onProblem(createSkippedProblem('rejected-file', file.name));
      } else if (error.code !== 'drive-changed') {
        throw error;
      }
      return null;
    }
  }

  async function pullDocument(document) {
    const downloads = [];
    for (const file of listDownloads(document)) {
      const text = await sendFileRequest('download', file.id, document, file);
      if (text !== null) downloads.push({ file, text });
    }
    const result = readDownloads(document, downloads);
    // A computer's edit is versioned by its listed time, so the text must be the listed revision.
    if (result.versions.some(({ isEdited }) => isEdited)) await refreshIndex();
    const { filesById } = repository.getSnapshot();
    if (downloads.some(({ file }) => filesById.get(file.id) !== file)) return;
    await repository.saveDocument(result, assertActive);
  }

  async function uploadFile(document, { role, file }, merged) {
    const { content } = merged.parts;
    const target = {
      id: file?.id ?? null,
      name: file?.name ?? getFileName(document, role, content.value),
    };
    // Only a `.cho` needs a precondition: a device repeats an upload that was overwritten, but a
    // computer does not repeat its edit.
    const upload =
      role === 'chart'
        ? {
            text: formatChartFile(document.recordId, content),
            expectedRevision: file?.revision ?? null,
          }
        : { text: formatSidecar(document, merged) };
    const driveFile = await sendFileRequest('upload', { ...target, ...upload }, document, target);
    if (!driveFile) return false;
    const fingerprints = getFingerprints(role === 'chart' ? { content } : merged.parts);
    await repository.saveFile({ ...createIndexedFile(driveFile), fingerprints });
    return true;
  }

  async function removeFile(document, file) {
    const removal = { id: file.id, expectedRevision: file.revision };
    if ((await sendFileRequest('remove', removal, document, file)) !== null)
      await repository.removeFile(file.id);
  }

  async function pushDocument(plannedDocument) {
    if (listDownloads(plannedDocument).length > 0) return;
    const merged = await repository.saveDocument({ document: plannedDocument }, assertActive);
    if (!merged.parts.content || listDownloads(plannedDocument).length > 0) return;

    const document = getCurrentDocument(plannedDocument);
    const uploads = selectUploads(document);
    for (const upload of uploads) {
      if (!(await uploadFile(document, upload, merged))) return;
    }
    for (const file of selectRemovals(document)) await removeFile(document, file);
    const problem = findRepairedProblem(document, uploads);
    if (problem) onProblem(problem);
  }

  function getPlan() {
    const { pull, push } = planSync(repository.getSnapshot());
    const isAccepted = ({ key }) => !rejectedKeys.has(key);
    return { pull: pull.filter(isAccepted), push: push.filter(isAccepted) };
  }

  await repository.loadVersions();
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    await refreshIndex();
    const plan = getPlan();
    if (plan.pull.length + plan.push.length === 0) return true;
    for (const [index, document] of plan.pull.entries()) {
      onProgress({ completedCount: index, totalCount: plan.pull.length + plan.push.length });
      await pullDocument(document);
    }
    const { push } = plan.pull.length > 0 ? getPlan() : plan;
    for (const [index, document] of push.entries()) {
      onProgress({
        completedCount: plan.pull.length + index,
        totalCount: plan.pull.length + push.length,
      });
      await pushDocument(document);
    }
  }
  return false;
}

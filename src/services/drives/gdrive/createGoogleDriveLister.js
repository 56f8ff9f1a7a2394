import { z } from 'zod';
import { createDriveError } from '../../../lib/sync/driveErrors';
import { parseJson } from '../../../lib/sync/parseJson';
import { createChangeSet } from '../createChangeSet';
import { parseResponse } from '../responses';
import {
  assertSuccess,
  changePageSchema,
  createDriveFile,
  createJsonContent,
  DIRECTORY_METADATA,
  DIRECTORY_QUERY,
  FILE_FIELDS,
  filePageSchema,
  fileSchema,
  formatChildrenQuery,
  hasContent,
  isAppDirectory,
  isPageTokenRejected,
  startTokenSchema,
} from './googleDriveProtocol';

const PAGE_SIZE = 1000;

// The directory ids travel in the cursor, so that a sync without changes costs one request.
const cursorSchema = z.object({ pageToken: z.string(), directoryIds: z.array(z.string()).min(1) });

/**
 * Lists the app's directory. Two devices can each create that directory, so the files of all such
 * directories form one listing, and new files go to the one with the lowest id.
 */
export function createGoogleDriveLister({ apiUrl, sendApiRequest }) {
  let knownDirectoryIds = null;

  const sendGetRequest = (path, parameters) =>
    sendApiRequest({ url: `${apiUrl}/${path}?${new URLSearchParams(parameters)}` });

  /** Resolves to every page of `path`, or null if Drive rejects a page token. */
  async function readPages(path, parameters, schema) {
    const pages = [];
    let pageParameters = { ...parameters, pageSize: PAGE_SIZE };
    for (;;) {
      const response = await sendGetRequest(path, pageParameters);
      if (isPageTokenRejected(response)) return null;
      const page = parseResponse(assertSuccess(response), schema);
      pages.push(page);
      if (!page.nextPageToken) return pages;
      pageParameters = { ...pageParameters, pageToken: page.nextPageToken };
    }
  }

  async function searchFiles(query) {
    const parameters = { q: query, fields: `nextPageToken,files(${FILE_FIELDS})` };
    const pages =
      (await readPages('files', parameters, filePageSchema)) ??
      (await readPages('files', parameters, filePageSchema));
    if (pages) return pages.flatMap((page) => page.files);
    throw createDriveError('drive-unavailable', new Error(`query (${query}) was rejected twice`));
  }

  async function createDirectory() {
    const response = await sendApiRequest({
      url: `${apiUrl}/files?fields=${FILE_FIELDS}`,
      method: 'POST',
      ...createJsonContent(DIRECTORY_METADATA),
    });
    return parseResponse(assertSuccess(response), fileSchema);
  }

  async function loadDirectoryIds() {
    const directories = await searchFiles(DIRECTORY_QUERY);
    if (directories.length === 0) directories.push(await createDirectory());
    knownDirectoryIds = directories.map(({ id }) => id).sort();
    return knownDirectoryIds;
  }

  async function listAllFiles() {
    // The token is read first, so that a write during the listing is reported by the next one.
    const response = assertSuccess(await sendGetRequest('changes/startPageToken', {}));
    const pageToken = parseResponse(response, startTokenSchema).startPageToken;
    const directoryIds = await loadDirectoryIds();
    const changes = createChangeSet();
    for (const file of await searchFiles(formatChildrenQuery(directoryIds))) {
      if (hasContent(file)) changes.addFile(createDriveFile(file));
    }
    const cursor = JSON.stringify({ pageToken, directoryIds });
    return changes.createListing({ cursor, isComplete: true });
  }

  /** Resolves to null if the page token is rejected or the set of directories has changed. */
  async function listChanges({ pageToken, directoryIds }) {
    const fields = `nextPageToken,newStartPageToken,changes(fileId,file(${FILE_FIELDS}))`;
    const pages = await readPages('changes', { pageToken, fields }, changePageSchema);
    if (!pages) return null;

    const isListed = (file) =>
      file &&
      !file.trashed &&
      hasContent(file) &&
      file.parents.some((id) => directoryIds.includes(id));
    const changes = createChangeSet();
    // A change has no `file` when the file was deleted or access to it was lost.
    for (const { fileId, file } of pages.flatMap((page) => page.changes)) {
      if (directoryIds.includes(fileId) !== isAppDirectory(file)) return null;
      if (isListed(file)) changes.addFile(createDriveFile(file));
      else if (!isAppDirectory(file)) changes.removeFile(fileId);
    }
    knownDirectoryIds = directoryIds;
    const cursor = JSON.stringify({ pageToken: pages.at(-1).newStartPageToken, directoryIds });
    return changes.createListing({ cursor, isComplete: false });
  }

  return {
    async list(cursor) {
      const { data: position } = cursorSchema.safeParse(parseJson(cursor));
      return (position && (await listChanges(position))) ?? listAllFiles();
    },

    /** Resolves to the id of the directory for new files, which is created if it is missing. */
    getDirectoryId: async () => (knownDirectoryIds ?? (await loadDirectoryIds()))[0],

    forgetDirectories() {
      knownDirectoryIds = null;
    },
  };
}

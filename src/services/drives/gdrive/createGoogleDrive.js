import { createDriveError } from '../../../lib/sync/driveErrors';
import { parseJson } from '../../../lib/sync/parseJson';
import { createApiClient } from '../createApiClient';
import { createOAuthSession } from '../createOAuthSession';
import { createResponseError, parseResponse } from '../responses';
import { createFormRequest, sendRequest } from '../sendRequest';
import { createGoogleDriveLister } from './createGoogleDriveLister';
import { createGoogleRevisions } from './createGoogleRevisions';
import {
  assertSuccess,
  createDriveFile,
  createJsonContent,
  createMultipartContent,
  FILE_FIELDS,
  fileSchema,
  isRateLimited,
} from './googleDriveProtocol';

// Drive reads and writes a trashed file like any other, although no device would find it.
function parseLiveFile(response) {
  const file = parseResponse(assertSuccess(response), fileSchema);
  if (file.trashed)
    throw createDriveError('drive-not-found', new Error(`File ${file.id} is trashed`));
  return createDriveFile(file);
}

const createChangedError = (revision, expectedRevision) =>
  createDriveError(
    'drive-changed',
    new Error(`revision (${revision}) differs from expectedRevision (${expectedRevision})`),
  );

/** Returns the DriveSync for Google Drive with the `drive.file` scope. See docs/sync-format.md. */
export function createGoogleDrive(dependencies) {
  const { config, createId, timeoutMs } = dependencies;
  const session = createOAuthSession(dependencies);
  const sendApiRequest = createApiClient({ ...dependencies, session, isRateLimited });
  const lister = createGoogleDriveLister({ apiUrl: config.apiUrl, sendApiRequest });

  const getFileUrl = (id) => `${config.apiUrl}/files/${encodeURIComponent(id)}`;
  const revisions = createGoogleRevisions({ getFileUrl, sendApiRequest });

  // Drive v3 has no compare-and-swap, so another write can land between this read and the write that follows.
  async function assertRevision(id, expectedRevision) {
    const { revision } = parseLiveFile(
      await sendApiRequest({ url: `${getFileUrl(id)}?fields=${FILE_FIELDS}` }),
    );
    if (revision !== expectedRevision) throw createChangedError(revision, expectedRevision);
  }

  async function sendUpload({ method, path, metadata, text }) {
    const response = await sendApiRequest({
      url: `${config.uploadUrl}/${path}?uploadType=multipart&fields=${FILE_FIELDS}`,
      method,
      ...createMultipartContent({ metadata, text, boundary: `strumcue-${createId()}` }),
    });
    return parseLiveFile(response);
  }

  async function createFileInDirectory(name, text) {
    const metadata = { name, parents: [await lister.getDirectoryId()] };
    return sendUpload({ method: 'POST', path: 'files', metadata, text });
  }

  async function createFile(name, text) {
    try {
      return await createFileInDirectory(name, text);
    } catch (error) {
      if (error.code !== 'drive-not-found') throw error;
      // The directory was deleted or trashed after the last listing.
      lister.forgetDirectories();
      return createFileInDirectory(name, text);
    }
  }

  const writeContent = (id, text) =>
    sendUpload({ method: 'PATCH', path: `files/${encodeURIComponent(id)}`, metadata: {}, text });

  async function replaceFile({ id, text, expectedRevision }) {
    if (!expectedRevision) return writeContent(id, text);
    await assertRevision(id, expectedRevision);
    const file = await writeContent(id, text);
    const overwrittenRevision = await revisions.findOverwrittenRevision(
      id,
      expectedRevision,
      file.revision,
    );
    if (!overwrittenRevision) return file;
    // Restoring that content gives the result of a failed compare-and-swap.
    const overwrittenText = await revisions.downloadRevision(id, overwrittenRevision);
    await replaceFile({ id, text: overwrittenText, expectedRevision: file.revision });
    throw createChangedError(overwrittenRevision, expectedRevision);
  }

  async function setTrashed(id, trashed) {
    const response = await sendApiRequest({
      url: `${getFileUrl(id)}?fields=${FILE_FIELDS}`,
      method: 'PATCH',
      ...createJsonContent({ trashed }),
    });
    return createDriveFile(parseResponse(assertSuccess(response), fileSchema));
  }

  return {
    isConfigured: Boolean(config.clientId),
    list: lister.list,
    upload: (file) => (file.id ? replaceFile(file) : createFile(file.name, file.text)),

    async remove({ id, expectedRevision }) {
      await assertRevision(id, expectedRevision);
      const { revision } = await setTrashed(id, true);
      if (revision === expectedRevision) return;
      await setTrashed(id, false);
      throw createChangedError(revision, expectedRevision);
    },

    connect() {
      // The user may choose another account.
      lister.forgetDirectories();
      return session.authorize();
    },

    // Revocation would disconnect the user's other devices too.
    disconnect: session.forgetTokens,

    async download(id) {
      return assertSuccess(await sendApiRequest({ url: `${getFileUrl(id)}?alt=media` })).text;
    },

    async revoke() {
      const token = await session.getRefreshToken();
      const response = await sendRequest(
        createFormRequest(config.revocationUrl, { token }),
        timeoutMs,
      );
      const isRevoked = response.isOk || parseJson(response.text)?.error === 'invalid_token';
      if (!isRevoked) throw createResponseError('drive-unavailable', response);
      await session.forgetTokens();
    },
  };
}

import { createDriveError } from '../../../lib/sync/driveErrors';
import { createApiClient } from '../createApiClient';
import { createChangeSet } from '../createChangeSet';
import { createOAuthSession } from '../createOAuthSession';
import { createResponseError, parseResponse } from '../responses';
import {
  createDriveFile,
  fileSchema,
  formatApiArgument,
  getErrorCode,
  getWriteMode,
  isCursorRejected,
  isRateLimited,
  pageSchema,
} from './dropboxProtocol';

const APP_DIRECTORY_PATH = '';
const PAGE_SIZE = 2000;

function assertSuccess(response) {
  if (!response.isOk) throw createResponseError(getErrorCode(response), response);
  return response;
}

function getUploadPath(id, name) {
  const path = `/${name}`;
  // An id is the lowercase path. The equivalent `path` keeps the case if the file is recreated.
  if (id) return id === path.toLowerCase() ? path : id;
  if (name.includes('/')) {
    throw createDriveError('drive-rejected', new Error(`name (${name}) must not contain "/"`));
  }
  return path;
}

/** Returns the DriveSync for a Dropbox app with App folder access. See docs/sync-format.md. */
export function createDropboxDrive(dependencies) {
  const { config } = dependencies;
  const session = createOAuthSession(dependencies);
  const sendApiRequest = createApiClient({ ...dependencies, session, isRateLimited });
  let lastDisconnection = null;

  const sendRpcRequest = (route, argument) =>
    sendApiRequest({
      url: `${config.apiUrl}/${route}`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(argument),
    });

  // Downloads use POST too: all files share one URL, so an HTTP cache must never answer them.
  const sendContentRequest = (route, argument, body) =>
    sendApiRequest({
      url: `${config.contentUrl}/${route}`,
      method: 'POST',
      headers: {
        'Content-Type': 'application/octet-stream',
        'Dropbox-API-Arg': formatApiArgument(argument),
      },
      body,
    }).then(assertSuccess);

  /** Reads every page after `startCursor`. Resolves to null if Dropbox rejects a cursor. */
  async function readListing(startCursor) {
    const changes = createChangeSet();
    let page = { cursor: startCursor, has_more: true };
    while (page.has_more) {
      const response = page.cursor
        ? await sendRpcRequest('files/list_folder/continue', { cursor: page.cursor })
        : await sendRpcRequest('files/list_folder', { path: APP_DIRECTORY_PATH, limit: PAGE_SIZE });
      if (isCursorRejected(response)) return null;
      page = parseResponse(assertSuccess(response), pageSchema);
      for (const entry of page.entries) {
        if (entry['.tag'] === 'file') changes.addFile(createDriveFile(entry));
        if (entry['.tag'] === 'deleted') changes.removeFile(entry.path_lower);
      }
    }
    return changes.createListing({ cursor: page.cursor, isComplete: !startCursor });
  }

  async function revoke() {
    assertSuccess(
      await sendApiRequest({ url: `${config.apiUrl}/auth/token/revoke`, method: 'POST' }),
    );
    await session.forgetTokens();
  }

  // Revocation affects only this device's token, and is best effort so that it works offline.
  async function revokeAndForgetTokens() {
    await Promise.allSettled([revoke()]);
    await session.forgetTokens();
  }

  return {
    isConfigured: Boolean(config.clientId),
    revoke,

    async connect() {
      // A slow disconnect would otherwise revoke or delete the new token.
      await Promise.allSettled([lastDisconnection]);
      return session.authorize();
    },

    disconnect() {
      lastDisconnection = revokeAndForgetTokens();
      return lastDisconnection;
    },

    async list(cursor) {
      const listing = (await readListing(cursor)) ?? (await readListing(null));
      if (listing) return listing;
      throw createDriveError('drive-unavailable', new Error('list_folder was rejected twice'));
    },

    async upload({ id, name, text, expectedRevision }) {
      const argument = {
        path: getUploadPath(id, name),
        ...getWriteMode(expectedRevision),
        mute: true,
      };
      const response = await sendContentRequest('files/upload', argument, text);
      return createDriveFile(parseResponse(response, fileSchema));
    },

    async remove({ id, expectedRevision }) {
      assertSuccess(
        await sendRpcRequest('files/delete_v2', { path: id, parent_rev: expectedRevision }),
      );
    },

    download: async (id) => (await sendContentRequest('files/download', { path: id })).text,
  };
}

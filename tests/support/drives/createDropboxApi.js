// Short pages force paging, as the approximate `limit` of the real API permits.
const PAGE_SIZE = 2;

const createError = (status, error) => ({
  status,
  body: { error_summary: `${error['.tag']}/..`, error },
});
const createUploadError = (tag) => createError(409, { '.tag': 'path', reason: { '.tag': tag } });
const createBadRequest = (message) => ({
  status: 400,
  body: `Error in call to API function: ${message}`,
});

/** Simulates the Dropbox routes that the adapter uses, and the user's other clients. */
export function createDropboxApi() {
  const itemsByPath = new Map();
  const changeLog = [];
  const positionsByCursor = new Map();
  let cursorCount = 0;
  let isFull = false;

  function saveEntry(entry, text) {
    itemsByPath.set(entry.path_lower, { entry, text });
    changeLog.push(entry);
    return entry;
  }

  function saveFile(name, text) {
    const path = `/${name.toLowerCase()}`;
    const entry = {
      '.tag': 'file',
      name: itemsByPath.get(path)?.entry.name ?? name,
      path_lower: path,
      rev: (changeLog.length + 1).toString(16).padStart(9, '0'),
      size: Buffer.byteLength(text),
      server_modified: new Date().toISOString().replace(/\.\d+/, ''),
    };
    return saveEntry(entry, text);
  }

  function createPage(entries) {
    const cursor = `cursor-${(cursorCount += 1)}`;
    positionsByCursor.set(cursor, {
      remainingEntries: entries.slice(PAGE_SIZE),
      changeCount: changeLog.length,
    });
    return {
      body: { entries: entries.slice(0, PAGE_SIZE), cursor, has_more: entries.length > PAGE_SIZE },
    };
  }

  function removeFile(path) {
    changeLog.push({ '.tag': 'deleted', name: itemsByPath.get(path).entry.name, path_lower: path });
    itemsByPath.delete(path);
  }

  function hasConflict({ path, mode, strict_conflict: isStrict }) {
    const revision = itemsByPath.get(path.toLowerCase())?.entry.rev;
    if (mode === 'overwrite') return false;
    if (!revision) return mode !== 'add' && isStrict;
    return revision !== mode.update;
  }

  const rpcRoutes = {
    '/api/files/delete_v2': ({ path, parent_rev: expectedRevision }) => {
      const entry = itemsByPath.get(path)?.entry;
      if (!entry)
        return createError(409, { '.tag': 'path_lookup', path_lookup: { '.tag': 'not_found' } });
      if (expectedRevision && entry.rev !== expectedRevision)
        return createError(409, { '.tag': 'path_write', path_write: { '.tag': 'conflict' } });
      removeFile(path);
      return { body: { metadata: entry } };
    },
    '/api/files/list_folder': ({ path }) =>
      path === ''
        ? createPage([...itemsByPath.values()].map(({ entry }) => entry))
        : createBadRequest('Specify the root folder as an empty string'),
    '/api/files/list_folder/continue': ({ cursor }) => {
      const position = positionsByCursor.get(cursor);
      if (!cursor.startsWith('cursor-')) return createBadRequest('Invalid "cursor" parameter');
      if (!position) return createError(409, { '.tag': 'reset' });
      return createPage([...position.remainingEntries, ...changeLog.slice(position.changeCount)]);
    },
  };

  const contentRoutes = {
    '/content/files/upload': (argument, text) => {
      const { path } = argument;
      if (!path.startsWith('/') || /[\\]| $/.test(path)) return createUploadError('malformed_path');
      if (path.toLowerCase() === '/thumbs.db') return createUploadError('disallowed_name');
      if (isFull) return createUploadError('insufficient_space');
      if (hasConflict(argument)) return createUploadError('conflict');
      const { '.tag': tag, ...metadata } = saveFile(path.slice(1), text);
      return { body: metadata };
    },
    '/content/files/download': ({ path }) => {
      const item = itemsByPath.get(path.toLowerCase());
      return item
        ? { body: item.text }
        : createError(409, { '.tag': 'path', path: { '.tag': 'not_found' } });
    },
  };

  return {
    answerRequest({ path, headers, body }, oauth) {
      if (!oauth.isAuthorized(headers.authorization)) {
        return createError(401, {
          '.tag': oauth.hasGrant() ? 'expired_access_token' : 'invalid_access_token',
        });
      }
      if (path === '/api/auth/token/revoke') {
        oauth.revokeGrants();
        return { body: null };
      }
      const expectedType = rpcRoutes[path] ? 'application/json' : 'application/octet-stream';
      if (headers['content-type'] !== expectedType) return createBadRequest('Bad Content-Type');
      if (rpcRoutes[path]) return rpcRoutes[path](JSON.parse(body));
      const argument = headers['dropbox-api-arg'];
      if (/[^ -~]/.test(argument)) return createBadRequest('could not decode input as JSON');
      return contentRoutes[path](JSON.parse(argument), body);
    },

    rateLimitAnswer: {
      status: 429,
      body: { error: { reason: { '.tag': 'too_many_write_operations' }, retry_after: 3 } },
    },
    saveFile,
    createSubdirectory: (name) =>
      saveEntry({ '.tag': 'folder', name, path_lower: `/${name.toLowerCase()}` }),
    resetCursors: () => positionsByCursor.clear(),
    removeFile,
    fillStorage() {
      isFull = true;
    },
  };
}

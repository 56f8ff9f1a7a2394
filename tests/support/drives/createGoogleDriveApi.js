import { randomUUID } from 'node:crypto';

// Short pages force paging, as the real API permits.
const PAGE_SIZE = 2;
const DIRECTORY_TYPE = 'application/vnd.google-apps.folder';
const DEFAULT_FIELDS = 'kind,id,name,mimeType';

const createError = (status, reason) => ({
  status,
  body: { error: { code: status, errors: [{ reason }] } },
});

/** Omits, at every depth, the properties that the `fields` parameter does not name. */
function selectFields(value, fields) {
  const names = fields.split(/[,()]/);
  const selectValue = (item) => {
    if (Array.isArray(item)) return item.map(selectValue);
    if (typeof item !== 'object') return item;
    const entries = Object.entries(item).filter(([name]) => names.includes(name));
    return Object.fromEntries(
      entries.map(([name, child]) => [name, name === 'appProperties' ? child : selectValue(child)]),
    );
  };
  return selectValue(value);
}

function matchesQuery(file, query) {
  const parentIds = [...query.matchAll(/'([^']+)' in parents/g)].map(([, id]) => id);
  const mimeType = query.match(/mimeType = '([^']+)'/)?.[1];
  const [, key, value] = query.match(/appProperties has \{ key='(\w+)' and value='(\w+)' \}/) ?? [];
  return (
    !(query.includes('trashed = false') && file.trashed) &&
    (parentIds.length === 0 || parentIds.includes(file.parents[0])) &&
    (!mimeType || file.mimeType === mimeType) &&
    (!key || file.appProperties?.[key] === value)
  );
}

function parseMultipart({ headers, body }) {
  const [, boundary] = headers['content-type'].match(/^multipart\/related; boundary=(.{1,70})$/);
  const [metadata, text] = `\r\n${body}`
    .split(`\r\n--${boundary}`)
    .slice(1, 3)
    .map((part) => part.slice(part.indexOf('\r\n\r\n') + 4));
  return { metadata: JSON.parse(metadata), text };
}

/** Simulates the Google Drive v3 routes that the adapter uses, and the user's other clients. */
export function createGoogleDriveApi() {
  const filesById = new Map();
  const changedIds = [];
  const racingWrites = [];
  let isFull = false;

  function updateFile(id, changes) {
    const file = { ...filesById.get(id), ...changes, id, modifiedTime: new Date().toISOString() };
    if (changes.text !== undefined) {
      Object.assign(file, {
        size: String(Buffer.byteLength(file.text)),
        headRevisionId: randomUUID(),
      });
      file.history = [...(file.history ?? []), { id: file.headRevisionId, text: file.text }];
    }
    filesById.set(id, file);
    changedIds.push(id);
    return file;
  }

  const createFile = (fields) => updateFile(randomUUID(), { parents: ['root'], ...fields });
  const isTrashed = (file) =>
    Boolean(file && (file.trashed || isTrashed(filesById.get(file.parents[0]))));
  const describeFile = (file) => ({ ...file, trashed: isTrashed(file) });
  const searchFiles = (query) =>
    [...filesById.values()].map(describeFile).filter((file) => matchesQuery(file, query));
  const getDirectoryIds = () =>
    searchFiles("appProperties has { key='role' and value='library' } and trashed = false").map(
      ({ id }) => id,
    );

  function listFiles(query) {
    const startIndex = Number(query.get('pageToken') ?? 0);
    const files = searchFiles(query.get('q'));
    const endIndex = startIndex + PAGE_SIZE;
    return {
      body: {
        files: files.slice(startIndex, endIndex),
        ...(endIndex < files.length && { nextPageToken: String(endIndex) }),
      },
    };
  }

  function listChanges(query) {
    const startIndex = Number(query.get('pageToken'));
    if (!(startIndex <= changedIds.length)) return createError(400, 'invalid');
    const endIndex = Math.min(startIndex + PAGE_SIZE, changedIds.length);
    const changes = changedIds
      .slice(startIndex, endIndex)
      .map((fileId) =>
        filesById.has(fileId)
          ? { fileId, removed: false, file: describeFile(filesById.get(fileId)) }
          : { fileId, removed: true },
      );
    const tokenName = endIndex < changedIds.length ? 'nextPageToken' : 'newStartPageToken';
    return { body: { changes, [tokenName]: String(endIndex) } };
  }

  function readFile({ query }, id) {
    const file = filesById.get(id);
    if (!file) return createError(404, 'notFound');
    return { body: query.get('alt') === 'media' ? file.text : describeFile(file) };
  }

  function uploadFile(request, id) {
    const { metadata, text } = parseMultipart(request);
    if (isFull) return createError(403, 'storageQuotaExceeded');
    if (id && metadata.parents) return createError(403, 'fieldNotWritable');
    if (!filesById.has(id ?? metadata.parents[0])) return createError(404, 'notFound');
    const fields = { ...metadata, text };
    return { body: describeFile(id ? updateFile(id, fields) : createFile(fields)) };
  }

  function routeRevisionRequest({ method, body }, id, revisionId) {
    const { history } = filesById.get(id);
    if (!revisionId) return { body: { revisions: history } };
    const revision = history.find((entry) => entry.id === revisionId);
    if (method === 'PATCH') return { body: Object.assign(revision, JSON.parse(body)) };
    return revision.keepForever
      ? { body: revision.text }
      : createError(403, 'cannotDownloadRevision');
  }

  function routeRequest(request) {
    const revisionMatch = request.path.match(/^\/api\/files\/([^/]+)\/revisions(?:\/(.+))?$/);
    if (revisionMatch) return routeRevisionRequest(request, ...revisionMatch.slice(1));
    const [, path, id] = request.path.match(/^(.*?)(?:(?<=files)\/([^/]+))?$/);
    if (request.method === 'PATCH') racingWrites.shift()?.(id);
    const routes = {
      'GET /api/files': () => listFiles(request.query),
      'GET /api/files/id': () => readFile(request, id),
      'PATCH /api/files/id': () => ({
        body: describeFile(updateFile(id, JSON.parse(request.body))),
      }),
      'GET /api/changes': () => listChanges(request.query),
      'POST /api/files': () => ({ body: describeFile(createFile(JSON.parse(request.body))) }),
      'POST /upload/files': () => uploadFile(request),
      'PATCH /upload/files/id': () => uploadFile(request, id),
    };
    return routes[`${request.method} ${path}${id ? '/id' : ''}`]();
  }

  return {
    answerRequest(request, oauth) {
      if (request.path === '/revoke') {
        if (!oauth.hasGrant()) return { status: 400, body: { error: 'invalid_token' } };
        oauth.revokeGrants();
        return { body: {} };
      }
      if (!oauth.isAuthorized(request.headers.authorization)) return createError(401, 'authError');
      if (request.path === '/api/changes/startPageToken')
        return { body: { startPageToken: String(changedIds.length) } };
      const answer = routeRequest(request);
      return answer.status
        ? answer
        : { body: selectFields(answer.body, request.query.get('fields') ?? DEFAULT_FIELDS) };
    },

    rateLimitAnswer: createError(403, 'userRateLimitExceeded'),
    createFile,
    updateFile,
    getDirectoryIds,
    createAppDirectory: () =>
      createFile({
        name: 'Strumcue',
        mimeType: DIRECTORY_TYPE,
        appProperties: { role: 'library' },
      }),
    createSubdirectory: (name) =>
      createFile({ name, mimeType: DIRECTORY_TYPE, parents: getDirectoryIds() }),
    saveFile(name, text) {
      const file = [...filesById.values()].find((candidate) => candidate.name === name);
      return file
        ? updateFile(file.id, { text })
        : createFile({ name, text, parents: getDirectoryIds() });
    },
    /** Saves `editText(currentText)` to the file of the next PATCH, just before that request applies. */
    saveBeforeNextWrite: (editText) =>
      racingWrites.push((id) => updateFile(id, { text: editText(filesById.get(id).text) })),
    removeFile(id) {
      filesById.delete(id);
      changedIds.push(id);
    },
    fillStorage() {
      isFull = true;
    },
  };
}

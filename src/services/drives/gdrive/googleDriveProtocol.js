import { z } from 'zod';
import { parseJson } from '../../../lib/sync/parseJson';
import { createResponseError } from '../responses';

const DIRECTORY_MIME_TYPE = 'application/vnd.google-apps.folder';
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];
const ERROR_CODES_BY_REASON = {
  storageQuotaExceeded: 'drive-full',
  dailyLimitExceeded: 'drive-limit',
  insufficientPermissions: 'drive-revoked',
  appNotAuthorizedToFile: 'drive-rejected',
  insufficientFilePermissions: 'drive-rejected',
  cannotDownloadAbusiveFile: 'drive-rejected',
  fileNotDownloadable: 'drive-rejected',
};
const ERROR_CODES_BY_STATUS = {
  401: 'drive-revoked',
  404: 'drive-not-found',
  413: 'drive-rejected',
};

/** The property identifies the app's directory after the user has renamed or moved it. */
export const DIRECTORY_METADATA = {
  name: 'Strumcue',
  mimeType: DIRECTORY_MIME_TYPE,
  appProperties: { role: 'library' },
};
export const DIRECTORY_QUERY = `mimeType = '${DIRECTORY_MIME_TYPE}' and appProperties has { key='role' and value='library' } and trashed = false`;

export const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  parents: z.array(z.string()).default([]),
  trashed: z.boolean(),
  modifiedTime: z.iso.datetime(),
  size: z.string().optional(),
  headRevisionId: z.string().optional(),
  appProperties: z.record(z.string(), z.string()).default({}),
});
export const FILE_FIELDS = Object.keys(fileSchema.shape).join(',');

export const filePageSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
});

export const changePageSchema = z
  .object({
    changes: z.array(z.object({ fileId: z.string(), file: fileSchema.optional() })),
    nextPageToken: z.string().optional(),
    newStartPageToken: z.string().optional(),
  })
  .refine((page) => page.nextPageToken || page.newStartPageToken);

export const startTokenSchema = z.object({ startPageToken: z.string() });

export const isAppDirectory = (file) =>
  file?.appProperties.role === DIRECTORY_METADATA.appProperties.role && !file.trashed;

/** Directories and Google documents have no content, and therefore no `headRevisionId`. */
export const hasContent = (file) => file.headRevisionId !== undefined;

export const createDriveFile = (file) => ({
  id: file.id,
  name: file.name,
  revision: file.headRevisionId,
  size: Number(file.size),
  modifiedAt: Date.parse(file.modifiedTime),
});

const formatQueryLiteral = (text) => `'${text.replace(/[\\']/g, '\\$&')}'`;

export function formatChildrenQuery(directoryIds) {
  const clauses = directoryIds.map((id) => `${formatQueryLiteral(id)} in parents`);
  return `(${clauses.join(' or ')}) and trashed = false`;
}

export const createJsonContent = (value) => ({
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify(value),
});

/** Returns the headers and body of a multipart upload. `boundary` must not occur in `text`. */
export function createMultipartContent({ metadata, text, boundary }) {
  const lines = [
    `--${boundary}`,
    'Content-Type: application/json; charset=UTF-8',
    '',
    JSON.stringify(metadata),
    `--${boundary}`,
    'Content-Type: application/octet-stream',
    '',
    text,
    `--${boundary}--`,
  ];
  return {
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    body: lines.join('\r\n'),
  };
}

const getErrorReason = (response) => parseJson(response.text)?.error?.errors?.[0]?.reason;

export const isRateLimited = (response) =>
  response.status === 429 ||
  (response.status === 403 && RATE_LIMIT_REASONS.includes(getErrorReason(response)));

export const isPageTokenRejected = ({ status }) => [400, 404, 410].includes(status);

/** Returns `response`, or throws the drive error for its failure. */
export function assertSuccess(response) {
  if (response.isOk) return response;
  const code =
    ERROR_CODES_BY_REASON[getErrorReason(response)] ??
    ERROR_CODES_BY_STATUS[response.status] ??
    'drive-unavailable';
  throw createResponseError(code, response);
}

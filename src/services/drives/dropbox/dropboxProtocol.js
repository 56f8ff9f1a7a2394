import { z } from 'zod';
import { parseJson } from '../../../lib/sync/parseJson';

const ERROR_CODES_BY_TAG = {
  not_found: 'drive-not-found',
  not_file: 'drive-not-found',
  insufficient_space: 'drive-full',
  upload_traffic_limit_reached: 'drive-limit',
  conflict: 'drive-changed',
  disallowed_name: 'drive-rejected',
  malformed_path: 'drive-rejected',
  payload_too_large: 'drive-rejected',
  restricted_content: 'drive-rejected',
  unsupported_file: 'drive-rejected',
};

export const fileSchema = z.object({
  name: z.string(),
  path_lower: z.string(),
  rev: z.string(),
  size: z.number(),
  server_modified: z.iso.datetime(),
});

export const pageSchema = z.object({
  entries: z.array(
    z.discriminatedUnion('.tag', [
      fileSchema.extend({ '.tag': z.literal('file') }),
      z.object({ '.tag': z.enum(['folder', 'deleted']), path_lower: z.string() }),
    ]),
  ),
  cursor: z.string(),
  has_more: z.boolean(),
});

export const createDriveFile = (metadata) => ({
  id: metadata.path_lower,
  name: metadata.name,
  revision: metadata.rev,
  size: metadata.size,
  modifiedAt: Date.parse(metadata.server_modified),
});

/** Serializes the Dropbox-API-Arg header, in which code units from U+007F must be escaped. */
export const formatApiArgument = (argument) =>
  JSON.stringify(argument).replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** Returns the upload arguments for `expectedRevision`: a rev, null for a new file, or undefined. */
export function getWriteMode(expectedRevision) {
  if (expectedRevision === undefined) return { mode: 'overwrite' };
  const mode = expectedRevision === null ? 'add' : { '.tag': 'update', update: expectedRevision };
  // Without strict_conflict, a stale rev recreates a deleted file.
  return { mode, autorename: false, strict_conflict: true };
}

/** Returns the tag of an error's cause. An upload nests it under `reason`, other routes under the error's tag. */
function getErrorTag(response) {
  const error = parseJson(response.text)?.error;
  return (error?.reason ?? error?.[error['.tag']] ?? error)?.['.tag'];
}

export const isRateLimited = (response) =>
  response.status === 429 || getErrorTag(response) === 'too_many_write_operations';

/** A malformed cursor gives 400; a reset cursor or a removed directory gives 409. */
export const isCursorRejected = ({ status }) => status === 400 || status === 409;

/** Returns the drive error code of a failed `response`. */
export function getErrorCode(response) {
  if (response.status === 401) return 'drive-revoked';
  return ERROR_CODES_BY_TAG[getErrorTag(response)] ?? 'drive-unavailable';
}

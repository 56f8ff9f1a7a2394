import { createDriveError } from '../../lib/sync/driveErrors';
import { parseJson } from '../../lib/sync/parseJson';

const MAX_QUOTED_BODY_LENGTH = 300;

/** Returns the body of a successful `response`. Throws "drive-unavailable" if it violates `schema`. */
export function parseResponse(response, schema) {
  const { success, data, error } = schema.safeParse(parseJson(response.text));
  if (!success) throw createDriveError('drive-unavailable', error);
  return data;
}

/** Returns the drive error `code`, whose cause quotes the failed `response`. */
export const createResponseError = (code, { status, text }) =>
  createDriveError(code, new Error(`HTTP ${status}: ${text.slice(0, MAX_QUOTED_BODY_LENGTH)}`));

import { createDriveError } from '../../lib/sync/driveErrors';

const MAX_QUOTED_BODY_LENGTH = 300;

/** Returns null if `text` is not JSON. Some error bodies are plain text or HTML. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the body of a successful `response`. Throws "drive-unavailable" if it violates `schema`. */
export function parseResponse(response, schema) {
  const { success, data, error } = schema.safeParse(parseJson(response.text));
  if (!success) throw createDriveError('drive-unavailable', error);
  return data;
}

/** Returns the drive error `code`, whose cause quotes the failed `response`. */
export const createResponseError = (code, { status, text }) =>
  createDriveError(code, new Error(`HTTP ${status}: ${text.slice(0, MAX_QUOTED_BODY_LENGTH)}`));

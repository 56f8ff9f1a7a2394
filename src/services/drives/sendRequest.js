import { createDriveError } from '../../lib/sync/driveErrors';

const REQUEST_TIMEOUT_MS = 30000;

/**
 * Resolves to `{ status, isOk, headers, text }` for any HTTP status. Rejects with "drive-offline"
 * on a network failure, or if the whole body has not arrived after `timeoutMs`.
 */
export async function sendRequest({ url, ...init }, timeoutMs = REQUEST_TIMEOUT_MS) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const { status, ok: isOk, headers } = response;
    return { status, isOk, headers, text: await response.text() };
  } catch (error) {
    throw createDriveError('drive-offline', error);
  } finally {
    clearTimeout(timer);
  }
}

export const createFormRequest = (url, fields) => ({
  url,
  method: 'POST',
  headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
  body: new URLSearchParams(fields).toString(),
});

import { parseJson } from '../../lib/sync/parseJson';
import { sendRequest } from './sendRequest';

const MAX_RETRY_COUNT = 4;
const BASE_DELAY_MS = 1000;
// A longer Retry-After fails the request, so that the status does not read "Syncing" for minutes.
const MAX_DELAY_MS = 60000;

const waitForTimer = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** Returns the delay that `response` asks for, or else an exponential backoff with jitter. */
function getRetryDelayMs(response, retryIndex) {
  const requestedSeconds = Number(
    response.headers.get('Retry-After') ?? parseJson(response.text)?.error?.retry_after,
  );
  if (requestedSeconds > 0) return requestedSeconds * 1000;
  return BASE_DELAY_MS * (2 ** retryIndex + Math.random());
}

/**
 * Returns `sendApiRequest(request)`, which adds the bearer token of `session`, refreshes it once
 * after a 401, and retries a 5xx or a response that `isRateLimited`. It resolves to the last response.
 */
export function createApiClient({
  session,
  isRateLimited,
  timeoutMs,
  waitForDelay = waitForTimer,
}) {
  async function sendWithToken(request) {
    const authorization = `Bearer ${await session.getAccessToken()}`;
    const headers = { ...request.headers, Authorization: authorization };
    return sendRequest({ ...request, headers }, timeoutMs);
  }

  async function sendWithRefresh(request) {
    const response = await sendWithToken(request);
    if (response.status !== 401) return response;
    session.discardAccessToken();
    return sendWithToken(request);
  }

  return async function sendApiRequest(request) {
    for (let retryIndex = 0; ; retryIndex += 1) {
      const response = await sendWithRefresh(request);
      const isRetryable = response.status >= 500 || isRateLimited(response);
      if (!isRetryable || retryIndex === MAX_RETRY_COUNT) return response;
      const delayMs = getRetryDelayMs(response, retryIndex);
      if (delayMs > MAX_DELAY_MS) return response;
      await waitForDelay(delayMs);
    }
  };
}

import { UserFacingError } from '../errors';

export const SERVER_TIMEOUT_MS = 15000;

/** Settles as `runRequest()` does, or rejects after `timeoutMs`. The request is not aborted. */
export async function runWithTimeout(runRequest, timeoutMs = SERVER_TIMEOUT_MS) {
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(
      () =>
        reject(
          new UserFacingError(
            'timeout',
            'That took too long. Check your connection and try again.',
          ),
        ),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([runRequest(), timeout]);
  } finally {
    clearTimeout(timerId);
  }
}

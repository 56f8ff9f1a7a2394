import { createAccountError } from '../../lib/account/accountErrors';
import { getErrorMessage } from '../../lib/errors';
import { createRetryScheduler } from '../account/createRetryScheduler';

const PARALLEL_WRITE_COUNT = 10;
// A function that crashes looks like a lost connection, and would block the entries behind it.
const MAX_FAILURE_COUNT_WHILE_REACHABLE = 4;
const TEMPORARY_ERROR_CODES = ['unreachable', 'timeout', 'sign-in-required'];

/**
 * Sends `getNextEntry()` until there is none. After a temporary failure it retries the same entry, so
 * the order is kept. Returns `{ sendEntries, stop }`.
 */
export function startOutboxSender({
  requestServer,
  getNextEntry,
  isServerReachable,
  onSent,
  onRefused,
  onOffline,
  ...dependencies
}) {
  const retryScheduler = createRetryScheduler(dependencies, sendEntries);
  let failureCount = 0;
  let isRunning = false;
  let isStopped = false;

  async function sendWrites(writes) {
    const errors = [];
    for (let index = 0; index < writes.length && !isStopped; index += PARALLEL_WRITE_COUNT) {
      const outcomes = await Promise.allSettled(
        writes
          .slice(index, index + PARALLEL_WRITE_COUNT)
          .map((write) => requestServer((server) => server.sendWrite(write))),
      );
      errors.push(...outcomes.flatMap(({ reason }) => reason ?? []));
      // One refused write does not keep the others back, but a lost connection does.
      const temporaryError = errors.find(({ code }) => TEMPORARY_ERROR_CODES.includes(code));
      if (temporaryError) throw temporaryError;
    }
    if (errors.length > 0) throw errors[0];
  }

  async function sendEntry(entry) {
    const sentAtMs = dependencies.clock.getMonotonicMs();
    try {
      const { call, writes } = entry;
      if (call) await requestServer((server) => server.callFunction(call.name, call.request));
      else await sendWrites(writes);
    } catch (error) {
      const isTemporary = TEMPORARY_ERROR_CODES.includes(error.code);
      failureCount = isServerReachable() ? failureCount + 1 : 0;
      if (isStopped || (isTemporary && failureCount < MAX_FAILURE_COUNT_WHILE_REACHABLE))
        throw error;
      failureCount = 0;
      await onRefused(
        entry,
        getErrorMessage(isTemporary ? createAccountError('server-failed') : error),
      );
      return;
    }
    failureCount = 0;
    if (!isStopped) await onSent(entry, sentAtMs);
  }

  async function sendEntries() {
    if (isRunning) return;
    isRunning = true;
    try {
      while (!isStopped && getNextEntry()) await sendEntry(getNextEntry());
      retryScheduler.reset();
    } catch (error) {
      if (isStopped) return;
      console.warn('An outbox entry was not sent and is scheduled for a retry', error);
      retryScheduler.scheduleWithBackoff();
      onOffline();
    } finally {
      isRunning = false;
    }
  }

  return {
    sendEntries,
    stop() {
      isStopped = true;
      retryScheduler.reset();
    },
  };
}

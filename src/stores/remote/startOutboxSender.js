import { getErrorMessage } from '../../lib/errors';
import { createRetryScheduler } from '../account/createRetryScheduler';

const PARALLEL_WRITE_COUNT = 10;
const TEMPORARY_ERROR_CODES = ['unreachable', 'timeout', 'sign-in-required'];

/**
 * Sends `getNextEntry()` until there is none. After a temporary failure it retries the same entry, so
 * the order is kept. Returns `{ sendEntries, stop }`.
 */
export function startOutboxSender({
  requestServer,
  getNextEntry,
  onSent,
  onRefused,
  onOffline,
  ...dependencies
}) {
  const retryScheduler = createRetryScheduler(dependencies, sendEntries);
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
    try {
      const { call, writes } = entry;
      if (call) await requestServer((server) => server.callFunction(call.name, call.request));
      else await sendWrites(writes);
    } catch (error) {
      if (isStopped || TEMPORARY_ERROR_CODES.includes(error.code)) throw error;
      await onRefused(entry, getErrorMessage(error));
      return;
    }
    if (!isStopped) await onSent(entry);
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

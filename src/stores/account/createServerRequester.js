import { translateAccountError } from '../../lib/account/accountErrors';
import { runWithTimeout } from '../../lib/account/runWithTimeout';

/**
 * Returns `requestServer(runRequest, timeoutMs)`, which runs `runRequest(server)` within the timeout and rejects
 * with a UserFacingError for each known failure. It awaits `onSessionRejected` if the sign-in is invalid.
 */
export function createServerRequester({ serverLoader, onSessionRejected }) {
  return async function requestServer(runRequest, timeoutMs) {
    try {
      return await runWithTimeout(() => runRequest(serverLoader.getServer()), timeoutMs);
    } catch (cause) {
      const error = translateAccountError(cause);
      if (error.code === 'sign-in-required') await onSessionRejected();
      throw error;
    }
  };
}

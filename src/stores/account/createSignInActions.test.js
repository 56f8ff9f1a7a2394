import { SERVER_TIMEOUT_MS } from '../../lib/account/runWithTimeout';
import { createServerRequester } from './createServerRequester';
import { createSignInActions } from './createSignInActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function signInWithDelay(delayMs) {
  const server = {
    authenticateWithPassword: () => new Promise((resolve) => setTimeout(resolve, delayMs, {})),
  };
  const session = { startSession: jest.fn() };
  const requestServer = createServerRequester({ serverLoader: { getServer: () => server } });
  const outcome = createSignInActions({ requestServer, session })
    .signInWithPassword({})
    .catch(({ code }) => code);
  await jest.runAllTimersAsync();
  return { outcome: await outcome, sessionCount: session.startSession.mock.calls.length };
}

it('starts the session for an answer before the timeout', async () => {
  expect(await signInWithDelay(SERVER_TIMEOUT_MS - 1)).toEqual({ outcome: true, sessionCount: 1 });
});

it('starts no session for an answer after the timeout', async () => {
  expect(await signInWithDelay(SERVER_TIMEOUT_MS + 1)).toEqual({
    outcome: 'timeout',
    sessionCount: 0,
  });
});

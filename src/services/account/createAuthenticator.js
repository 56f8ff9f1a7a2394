import { createAccountError } from '../../lib/account/accountErrors';

// The native modules name the cause in the error's code or message; WebAuthn uses its name.
const CANCELLED_PATTERN = /UserCancelled|NotAllowedError/;
const DUPLICATE_PATTERN = /InvalidStateError/;

const loadLibrary = () => require('react-native-passkeys');

async function runCeremony(requestCredential) {
  try {
    // The round trip drops the response's methods, which cannot be sent to the server.
    return JSON.parse(JSON.stringify((await requestCredential()) ?? null));
  } catch (error) {
    const description = `${error.name} ${error.code} ${error.message}`;
    if (CANCELLED_PATTERN.test(description)) return null;
    throw createAccountError(
      DUPLICATE_PATTERN.test(description) ? 'passkey-exists' : 'passkey-failed',
      error,
    );
  }
}

/** The device's passkeys, in WebAuthn's JSON forms. A ceremony resolves to null if it is cancelled. */
export const createAuthenticator = ({ deviceName }) => ({
  deviceName,
  isSupported: () => loadLibrary().isSupported(),
  createCredential: (options) => runCeremony(() => loadLibrary().create(options)),
  getAssertion: (options) => runCeremony(() => loadLibrary().get(options)),
});

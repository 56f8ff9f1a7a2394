import { createAuthAdapter } from './createAuthAdapter';
import { createDocumentAdapter } from './createDocumentAdapter';
import { createFirebaseClient } from './createFirebaseClient';
import { createFirestoreAdapter } from './createFirestoreAdapter';

/** `callFunction(name, request)` runs one of the callable functions in docs/server.md. */
export function createFirebaseServer(config) {
  const client = createFirebaseClient(config);
  return {
    ...createAuthAdapter(client),
    ...createFirestoreAdapter(client),
    ...createDocumentAdapter(client),
    callFunction: client.callFunction,
  };
}

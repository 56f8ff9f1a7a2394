import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

/**
 * Initializes the SDK. `emulator` is undefined in production, or `{ host, ports }`. `stagingAuth`
 * belongs to a second, unpersisted app, where a sign-in has no effect on the session in `auth`.
 */
export function createFirebaseClient({ appName = 'strumcue', options, emulator, loadPersistence }) {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence: loadPersistence() });
  const stagingAuth = initializeAuth(initializeApp(options, `${appName}-staging`), {
    persistence: inMemoryPersistence,
  });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);

  if (emulator) {
    const { host, ports } = emulator;
    for (const instance of [auth, stagingAuth])
      connectAuthEmulator(instance, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);
  }

  async function callFunction(name, request) {
    await auth.authStateReady();
    // The SDK calls anonymously if the token refresh fails, so surface that failure first.
    await auth.currentUser?.getIdToken();
    return (await httpsCallable(functions, name)(request)).data;
  }

  return { auth, stagingAuth, firestore, callFunction };
}

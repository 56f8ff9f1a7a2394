import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { BACKEND_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from './settings';

const APP_NAME = 'emulator-admin';

/** Returns the emulator's Firestore without its rules. Writes through it run the triggers. */
export function getAdminFirestore() {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${BACKEND_PORTS.firestore}`;
  // Without this, the SDK probes for a Google Cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app =
    getApps().find(({ name }) => name === APP_NAME) ??
    initializeApp({ projectId: FIREBASE_OPTIONS.projectId }, APP_NAME);
  return getFirestore(app);
}

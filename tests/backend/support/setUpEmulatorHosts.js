import { BACKEND_PORTS, LOOPBACK_HOST } from '../../../dev/backend/settings';

// These keep the Admin SDK on the emulators and away from Google's metadata server.
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${BACKEND_PORTS.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${BACKEND_PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

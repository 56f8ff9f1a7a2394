const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_BACKEND_PORT_OFFSET ?? 0);
const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  inbox: 2580,
  // The Firebase CLI opens the remaining ports for its own use.
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  firestoreWebSocket: 9150,
  inspector: 9229,
};

export const LOOPBACK_HOST = '127.0.0.1';

export const BACKEND_PORTS = Object.fromEntries(
  Object.entries(BASE_PORTS).map(([name, port]) => [name, port + PORT_OFFSET]),
);

/** The "demo-" prefix keeps the Firebase CLI from contacting a real project. */
export const FIREBASE_OPTIONS = {
  projectId: 'demo-strumcue',
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
};

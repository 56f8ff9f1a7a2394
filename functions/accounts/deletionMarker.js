import { DAY_MS } from '../shared/durations.js';

// Longer than the one-hour lifetime of an ID token.
const MARKER_LIFETIME_MS = DAY_MS;

export const getMarkerReference = (userId, { firestore }) =>
  firestore.collection('deletedAccounts').doc(userId);

export async function hasDeletionMarker(userId, services) {
  const snapshot = await getMarkerReference(userId, services).get();
  return snapshot.exists;
}

export function writeDeletionMarker(userId, services) {
  const deleteAt = new Date(services.getNowMs() + MARKER_LIFETIME_MS);
  return getMarkerReference(userId, services).set({ deleteAt });
}

import { Timestamp } from 'firebase-admin/firestore';
import { prepareShare } from '../../src/lib/arrangements/prepareShare';

/** Adds to `batch` the documents that claimHandle writes. */
export function addProfile(batch, firestore, { uid, handle, ...fields }) {
  batch.set(firestore.doc(`handles/${handle}`), { userId: uid });
  batch.set(firestore.doc(`profiles/${uid}`), {
    handle,
    bio: '',
    points: 0,
    followers: 0,
    createdAt: Timestamp.now(),
    ...fields,
  });
}

/** Returns the document that sharing `song` creates. `fields` replace its own. */
export const createArrangementDocument = (
  song,
  { includesLyrics = true, createdAtMs = Date.now(), ...fields },
) => ({
  ...prepareShare(song, { includesLyrics }).fields,
  createdAt: Timestamp.fromMillis(createdAtMs),
  ...fields,
});

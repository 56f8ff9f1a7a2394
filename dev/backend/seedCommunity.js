import { Timestamp } from 'firebase-admin/firestore';
import { getArrangementId } from '../../src/lib/arrangements/arrangements';
import { importCharts } from '../../src/lib/chart/importCharts';
import { getAdminFirestore } from './adminFirestore';
import { addProfile, createArrangementDocument } from './communityDocuments';
import { SAMPLE_ARRANGEMENTS, SAMPLE_PLAYERS } from './communitySamples';

const MS_PER_HOUR = 60 * 60 * 1000;
const OWN_PROFILE = {
  handle: 'maya',
  displayName: 'Maya',
  points: 415,
  bio: 'Teacher by day, open mic by night.',
};
const FOLLOWED_NAMES = ['Ava', 'Iris'];

/** Fills Community for the Premium login. The triggers add its feed items and the follower counts. */
export async function seedCommunity(userIdsByEmail) {
  const uid = userIdsByEmail['premium@strumcue.test'];
  const firestore = getAdminFirestore();
  const batch = firestore.batch();
  const getUid = (name) => (name === OWN_PROFILE.displayName ? uid : `sample${name}`);

  addProfile(batch, firestore, { uid, ...OWN_PROFILE });
  for (const [displayName, points, bio] of SAMPLE_PLAYERS)
    addProfile(batch, firestore, {
      uid: getUid(displayName),
      handle: displayName.toLowerCase(),
      displayName,
      points,
      bio,
    });

  for (const { ownerName, ageHours, text, ...fields } of SAMPLE_ARRANGEMENTS) {
    const [song] = importCharts(text);
    const ownerId = getUid(ownerName);
    batch.set(
      firestore.doc(`arrangements/${getArrangementId(ownerId, song.title)}`),
      createArrangementDocument(song, {
        ...fields,
        ownerId,
        createdAtMs: Date.now() - ageHours * MS_PER_HOUR,
      }),
    );
  }

  for (const followeeId of FOLLOWED_NAMES.map(getUid))
    batch.set(firestore.doc(`follows/${uid}_${followeeId}`), {
      followerId: uid,
      followeeId,
      createdAt: Timestamp.now(),
    });
  await batch.commit();
}

import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { getAdminFirestore } from '../../dev/backend/adminFirestore';
import { addProfile } from '../../dev/backend/communityDocuments';
import { createLogin, createPremiumLogin } from './accountFixtures';

export const createHandle = (prefix = 'player') => `${prefix}_${randomUUID().slice(0, 6)}`;

/** Stores a profile without a login for each of `fieldSets`, and returns them with `uid` and `handle`. */
export async function storeProfiles(fieldSets) {
  const firestore = getAdminFirestore();
  const batch = firestore.batch();
  const profiles = fieldSets.map((fields) => ({
    uid: randomUUID(),
    handle: createHandle(),
    ...fields,
  }));
  for (const profile of profiles) addProfile(batch, firestore, profile);
  await batch.commit();
  return profiles;
}

export const deleteProfiles = (profiles) =>
  Promise.all(profiles.map(({ uid }) => getAdminFirestore().doc(`profiles/${uid}`).delete()));

async function attachProfile(login, fields) {
  const [profile] = await storeProfiles([{ uid: login.uid, ...fields }]);
  return { ...login, ...profile };
}

/** Creates a Premium login with a profile of `fields`, and returns the properties of both. */
export const createMemberLogin = async (fields) =>
  attachProfile(await createPremiumLogin(), fields);

/** As createMemberLogin, for a member whose plan has ended. */
export const createLapsedMemberLogin = async (fields) => attachProfile(await createLogin(), fields);

export const storeFollow = (follower, followee) =>
  getAdminFirestore()
    .doc(`follows/${follower.uid}_${followee.uid}`)
    .set({ followerId: follower.uid, followeeId: followee.uid, createdAt: Timestamp.now() });

export const readDocument = async (path) => (await getAdminFirestore().doc(path).get()).data();

import { computeDocumentId } from '../shared/hashes.js';

export const getPasskeyReference = (credentialId, { firestore }) =>
  firestore.collection('passkeys').doc(computeDocumentId(credentialId));

export const createPasskeyQuery = (userId, { firestore }) =>
  firestore.collection('passkeys').where('userId', '==', userId);

export async function readPasskeys(userId, services) {
  const { docs } = await createPasskeyQuery(userId, services).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Returns the fields of a stored passkey that its owner sees. */
export const summarizePasskey = ({ credential, name, createdAt, lastUsedAt }) => ({
  id: credential.id,
  name,
  createdAt,
  lastUsedAt,
});

/** Returns the e-mail address and the phone number whose ownership `user` has proven. */
export const listVerifiedContacts = ({ email, emailVerified, phoneNumber }) =>
  [emailVerified && email, phoneNumber].filter(Boolean);

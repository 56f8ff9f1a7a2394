export const getProfileReference = (userId, { firestore }) =>
  firestore.collection('profiles').doc(userId);

/** A document `{ userId }` reserves each handle that is in use. */
export const getHandleReference = (handle, { firestore }) =>
  firestore.collection('handles').doc(handle);

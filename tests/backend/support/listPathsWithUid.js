/** Resolves to the path of every document of `server` (setUpServer) whose id or data contains `uid`. */
export async function listPathsWithUid(server, { uid }) {
  const collections = await server.services.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => JSON.stringify([snapshot.id, snapshot.data()]).includes(uid))
    .map(({ ref }) => ref.path);
}

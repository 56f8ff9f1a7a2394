const BATCH_SIZE = 400;

export async function listReferences(query) {
  const { docs } = await query.select().get();
  return docs.map(({ ref }) => ref);
}

/** Calls `addWrite(batch, reference)` for each result of `query`. The write must remove it from that result. */
export async function drainQuery(query, addWrite) {
  const references = await listReferences(query.limit(BATCH_SIZE));
  if (references.length === 0) return;
  const batch = query.firestore.batch();
  references.forEach((reference) => addWrite(batch, reference));
  await batch.commit();
  await drainQuery(query, addWrite);
}

/** Deletes the results of `queries`, one query after another. */
export async function deleteQueryResults(...queries) {
  for (const query of queries)
    await drainQuery(query, (batch, reference) => batch.delete(reference));
}

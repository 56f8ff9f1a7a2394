/**
 * Returns the storage entries of an installation with `songs`, other `records` by collection name,
 * `settings`, the plan's `tier` and raw `entries` by key.
 */
export function createStoredEntries({
  songs = [],
  records = {},
  settings,
  tier = 'free',
  entries = {},
}) {
  const collections = {
    songs,
    entitlement: [{ id: 'current', value: { tier, expiresAt: null } }],
    settings: settings ? [{ id: 'current', value: settings }] : [],
    ...records,
  };
  const recordEntries = Object.entries(collections).flatMap(([name, items]) =>
    items.map((item) => [`strumcue/${name}/${item.id}`, JSON.stringify(item)]),
  );
  return [...recordEntries, ...Object.entries(entries)];
}

/**
 * Returns the storage entries of an installation with `songs`, other `records` by collection name,
 * `settings`, the plan's `tier` and raw `entries` by key. With `isFreshInstall` the format
 * version is absent, so the app opens on the welcome screen.
 */
export function createStoredEntries({
  songs = [],
  records = {},
  settings,
  tier = 'free',
  entries = {},
  isFreshInstall = false,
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
  const versionEntries = isFreshInstall ? [] : [['strumcue/formatVersion', '1']];
  return [...versionEntries, ...recordEntries, ...Object.entries(entries)];
}

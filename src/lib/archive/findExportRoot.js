import { MANIFEST_PATH, SETLISTS_PATH } from './manifest';

/**
 * Returns the path prefix of a Strumcue export among the `entries` of a zip, or null if there is
 * none. It is "" unless the export was unzipped and its directory zipped again.
 */
export function findExportRoot(entries) {
  const paths = new Set(entries.map(({ path }) => path));
  const rootPaths = entries
    .filter(({ name }) => name === MANIFEST_PATH)
    .map(({ path }) => path.slice(0, -MANIFEST_PATH.length));
  return rootPaths.find((rootPath) => paths.has(rootPath + SETLISTS_PATH)) ?? null;
}

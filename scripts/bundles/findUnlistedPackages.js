const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Returns the names of the packages in `sourceMap` that `listedNames` lacks. */
export function findUnlistedPackages(sourceMap, listedNames) {
  const names = sourceMap.sources.map((source) => PACKAGE_NAME_PATTERN.exec(source)?.[1]);
  return [...new Set(names)].filter((name) => name && !listedNames.includes(name));
}

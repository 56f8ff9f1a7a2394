// Expo and React Native declare their build tools as production dependencies. None of them, nor
// what only they depend on, is part of the app. scripts/checkBundles.js fails if that changes.
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build-cache-provider|plist)(-.+)?$/,
  /^@expo\/metro(-config)?$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^babel-(plugin|preset)-/,
  /^(commander|expo-modules-autolinking|hermes-compiler|metro-source-map|tinyglobby|xml2js|yargs)$/,
];
// A build tool that puts its own module loader into the bundle.
const BUNDLED_BUILD_TOOL = '@expo/cli';

const isBuildTool = (name) => BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name));

/** Returns the key of the copy of `name` that Node.js resolves from the package at `parentKey`. */
function resolvePackageKey(packages, parentKey, name) {
  const key = parentKey ? `${parentKey}/node_modules/${name}` : `node_modules/${name}`;
  if (key in packages || !parentKey) return key;
  const outerKey = parentKey.slice(0, Math.max(0, parentKey.lastIndexOf('/node_modules/')));
  return resolvePackageKey(packages, outerKey, name);
}

/**
 * Returns `name@version` of each package that the app may contain, given the `packages` of
 * package-lock.json.
 */
function listAppPackages(packages) {
  const ids = new Set();
  // Iteration over a Set also visits the keys that are added during it.
  const keys = new Set(['']);
  for (const parentKey of keys) {
    for (const name of Object.keys(packages[parentKey].dependencies ?? {})) {
      const key = resolvePackageKey(packages, parentKey, name);
      if (!isBuildTool(name)) keys.add(key);
      if (!isBuildTool(name) || name === BUNDLED_BUILD_TOOL) {
        ids.add(`${name}@${packages[key].version}`);
      }
    }
  }
  return ids;
}

module.exports = { listAppPackages };

import { TEST_LOGINS } from '../../dev/backend/testLogins';

// Metro writes each source's path relative to the project root, with a leading slash.
const ENTRY_SOURCE = '/index.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|scripts|functions)\/|^\/src\/.*\.test\.js$/;
const LOGIN_TEXTS = [...new Set(TEST_LOGINS.flatMap(({ email, password }) => [email, password]))];

/** Returns a description of each development file and test login in a production `sourceMap`. */
export function findDevelopmentContent({ sources, sourcesContent }) {
  // Without this, a change in Metro's path format would make every bundle pass.
  if (!sources.includes(ENTRY_SOURCE))
    throw new Error(`sourceMap.sources must include the production entry (${ENTRY_SOURCE})`);
  return sources.flatMap((source, index) => {
    if (DEVELOPMENT_SOURCE_PATTERN.test(source)) return [`${source} is development code`];
    return LOGIN_TEXTS.filter((text) => sourcesContent[index]?.includes(text)).map(
      (text) => `${source} contains the test login text "${text}"`,
    );
  });
}

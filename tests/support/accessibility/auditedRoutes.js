import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
const RESULT_FILE_NAME = 'audited-routes.json';

function readFiles(directory, fileNames) {
  return readdirSync(directory, { recursive: true })
    .filter((filePath) => fileNames.includes(path.basename(filePath)))
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'));
}

/** Returns the names in tabs.js and every routes.js, read as text since Node cannot load screens. */
export function readRegisteredRoutes() {
  return readFiles(SOURCE_DIRECTORY, ['routes.js', 'tabs.js']).flatMap((source) =>
    Array.from(source.matchAll(/\bname: '(\w+)'/g), ([, name]) => name),
  );
}

export function saveAuditedRoutes(testInfo, routeNames) {
  writeFileSync(testInfo.outputPath(RESULT_FILE_NAME), JSON.stringify(routeNames));
}

/** Returns the names that saveAuditedRoutes stored during this run. */
export function readAuditedRoutes(testInfo) {
  return readFiles(testInfo.project.outputDir, [RESULT_FILE_NAME]).flatMap((json) =>
    JSON.parse(json),
  );
}

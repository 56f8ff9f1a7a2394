// Fails if a production bundle in the directory of `expo export --source-maps` holds development content.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findDevelopmentContent } from './bundles/findDevelopmentContent';

const PLATFORMS = ['ios', 'android'];

const [exportDirectory = 'dist'] = process.argv.slice(2);
const readJson = (filePath) =>
  JSON.parse(readFileSync(path.join(exportDirectory, filePath), 'utf8'));
const { fileMetadata } = readJson('metadata.json');

for (const platform of PLATFORMS) {
  const sourceMap = readJson(`${fileMetadata[platform].bundle}.map`);
  const findings = findDevelopmentContent(sourceMap);
  console.log(`${platform}: ${sourceMap.sources.length} sources, ${findings.length} findings`);
  for (const finding of findings) console.error(`  ${finding}`);
  if (findings.length > 0) process.exitCode = 1;
}

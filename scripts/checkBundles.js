// Fails if a production bundle in the directory of `expo export --source-maps` holds development
// content, or a package that the Licences screen does not list.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import licences from '../assets/generated/licences.json';
import { findDevelopmentContent } from './bundles/findDevelopmentContent';
import { findUnlistedPackages } from './bundles/findUnlistedPackages';

const PLATFORMS = ['ios', 'android'];

const [exportDirectory = 'dist'] = process.argv.slice(2);
const readJson = (filePath) =>
  JSON.parse(readFileSync(path.join(exportDirectory, filePath), 'utf8'));
const { fileMetadata } = readJson('metadata.json');
const listedNames = licences.libraries.map(({ name }) => name);

for (const platform of PLATFORMS) {
  const sourceMap = readJson(`${fileMetadata[platform].bundle}.map`);
  const findings = [
    ...findDevelopmentContent(sourceMap),
    ...findUnlistedPackages(sourceMap, listedNames).map((name) => `no licence entry for ${name}`),
  ];
  console.log(`${platform}: ${sourceMap.sources.length} sources, ${findings.length} findings`);
  for (const finding of findings) console.error(`  ${finding}`);
  if (findings.length > 0) process.exitCode = 1;
}

// Collects the licences of the app's fonts, data and libraries. Runs on install.
const { getProjectLicenses } = require('generate-license-file');
const { existsSync, mkdirSync, readFileSync, statSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { packages } = require('../package-lock.json');
const { listAppPackages } = require('./licences/listAppPackages');

const resolvePath = (relativePath) => path.join(__dirname, '..', relativePath);

const OUTPUT_PATH = resolvePath('assets/generated/licences.json');
const INPUT_PATHS = [
  resolvePath('package-lock.json'),
  resolvePath('scripts/licences/listAppPackages.js'),
  __filename,
];
// A font's licence differs from that of the package that holds it, so its file is named here.
const ASSETS = [
  ['Inter', 'Typeface', '@expo-google-fonts/inter/LICENSE_FONT'],
  ['JetBrains Mono', 'Typeface', '@expo-google-fonts/jetbrains-mono/LICENSE_FONT'],
  ['DejaVu Sans', 'Typeface for ♭ and ♯', 'dejavu-fonts-ttf/LICENSE'],
  ['Ionicons', 'Icons by Ionic, through Expo Vector Icons', '@expo/vector-icons/LICENSE'],
  ['chords-db', 'Guitar fingerings', '@tombatossals/chords-db/LICENSE'],
];
// The server, and a debugger launcher whose two licences cause a warning.
const EXCLUDED_PACKAGES = ['strumcue-functions', 'fb-dotslash'];
const SPDX_ID_PATTERN = /^[\w.-]+$/;

// A package without a licence file yields only the identifier in its package.json.
function getLicenceText({ content, notices }) {
  const text = SPDX_ID_PATTERN.test(content)
    ? `Released under the ${content} licence: https://spdx.org/licenses/${content}.html`
    : content;
  return [text, ...notices].join('\n\n');
}

function readAssets() {
  return ASSETS.map(([name, detail, file]) => ({
    name,
    detail,
    text: readFileSync(resolvePath(`node_modules/${file}`), 'utf8'),
  }));
}

async function readLibraries() {
  const licences = await getProjectLicenses(resolvePath('package.json'), {
    exclude: EXCLUDED_PACKAGES,
    // Its package.json names two files in one path.
    replace: { 'dejavu-fonts-ttf': resolvePath('node_modules/dejavu-fonts-ttf/LICENSE') },
  });
  const appPackageIds = listAppPackages(packages);
  return licences
    .flatMap((licence) =>
      licence.dependencies
        .filter((id) => appPackageIds.has(id))
        .map((id) => {
          const [name, version] = id.split(/(?<=.)@/);
          return { name, detail: version, text: getLicenceText(licence) };
        }),
    )
    .sort((a, b) => a.name.replace('@', '').localeCompare(b.name.replace('@', '')));
}

// Many packages have the same text, so an entry refers to it by index.
async function buildLicences() {
  const [assets, libraries] = [readAssets(), await readLibraries()];
  const texts = [...new Set([...assets, ...libraries].map(({ text }) => text))];
  const toEntry = ({ text, ...entry }) => ({ ...entry, textIndex: texts.indexOf(text) });
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(
    OUTPUT_PATH,
    JSON.stringify({ texts, assets: assets.map(toEntry), libraries: libraries.map(toEntry) }),
  );
}

const isUpToDate =
  existsSync(OUTPUT_PATH) &&
  INPUT_PATHS.every((inputPath) => statSync(inputPath).mtimeMs < statSync(OUTPUT_PATH).mtimeMs);
if (!isUpToDate) buildLicences();

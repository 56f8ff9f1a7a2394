const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// SecureStore's values are useless without their key, which never leaves the device.
const RECORD_RULES = `
  <include domain="database" path="." />
  <include domain="sharedpref" path="." />
  <exclude domain="sharedpref" path="SecureStore.xml" />`;
// Android skips a cloud backup over 25 MB entirely, so tracks go only from device to device.
const TRACK_RULE = '<include domain="file" path="tracks" />';

const RULE_FILES = [
  {
    // Android 11 and earlier.
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${RECORD_RULES}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${RECORD_RULES}</cloud-backup>
  <device-transfer>${RECORD_RULES}${TRACK_RULE}</device-transfer>
</data-extraction-rules>`,
  },
];

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const { name, xml } of RULE_FILES) await writeFile(path.join(directory, `${name}.xml`), xml);
  return config;
}

function referToRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULE_FILES) application.$[attribute] = `@xml/${name}`;
  return config;
}

/** Includes AsyncStorage's database, which holds the library, in Android's backups. */
module.exports = function withAndroidBackup(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRuleFiles]),
    referToRuleFiles,
  );
};

const { execFileSync } = require('node:child_process');
const path = require('node:path');

const DOMAINS = { PASSKEY_DOMAIN: 'keys.example', EXPO_PUBLIC_LINK_DOMAIN: 'links.example' };
const NO_DOMAINS = { PASSKEY_DOMAIN: '', EXPO_PUBLIC_LINK_DOMAIN: '' };

// Runs app.config.js and every config plugin, as `expo prebuild` does, without writing a file.
function introspectConfig(settings) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_NO_DOTENV: '1', ...settings },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  return { ...ios, manifest, application, strings: android.strings.resources.string };
}

const getName = (element) => element.$['android:name'];

/** Returns the values of `attribute` in the activity's intent filters for `action`. */
const listFilterValues = ({ application }, action, attribute) =>
  application.activity[0]['intent-filter']
    .filter((filter) => getName(filter.action[0]) === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data.map((data) => data.$[`android:${attribute}`]))
    .filter(Boolean);

describe('without domains', () => {
  let config;
  beforeAll(() => {
    config = introspectConfig(NO_DOMAINS);
  });

  it('requests only the Android permissions that the app uses', () => {
    const permissions = config.manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => getName(permission).replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('explains the microphone on iOS and does not mention Face ID', () => {
    expect(config.infoPlist.NSMicrophoneUsageDescription).toMatch(/^Strumcue listens/);
    expect(config.infoPlist.NSFaceIDUsageDescription).toBeUndefined();
  });

  it('declares no background mode or foreground service', () => {
    expect(config.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(config.application.service ?? []).toEqual([]);
  });

  it('needs no iOS entitlement', () => {
    expect(config.entitlements).toEqual({});
  });

  it.each(['strumcue', 'com.strumcue.app'])('opens the scheme %s on both platforms', (scheme) => {
    const iosSchemes = config.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(iosSchemes).toContain(scheme);
    expect(listFilterValues(config, 'VIEW', 'scheme')).toContain(scheme);
  });

  it('accepts the same types through "Share" as through "Open with" on Android', () => {
    expect(listFilterValues(config, 'SEND', 'mimeType')).toEqual(
      listFilterValues(config, 'VIEW', 'mimeType'),
    );
  });

  it("announces an Android share with the app's scheme", () => {
    expect(config.strings.find(({ $ }) => $.name === 'share_into_scheme')._).toBe('strumcue');
  });

  it('keeps the Android activity when a pedal connects', () => {
    expect(config.application.activity[0].$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  it('includes the stored records in the backups of both platforms', () => {
    expect(config.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(config.application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });
});

describe('with domains', () => {
  let config;
  beforeAll(() => {
    config = introspectConfig(DOMAINS);
  });

  it('associates the iOS app with both', () => {
    expect(config.entitlements).toEqual({
      'com.apple.developer.associated-domains': [
        'webcredentials:keys.example',
        'applinks:links.example',
      ],
    });
  });

  // Android fails the verification of a filter that also has a custom scheme.
  it('verifies Android invite links for https only', () => {
    const verifiedFilters = config.application.activity[0]['intent-filter'].filter(
      (filter) => filter.$?.['android:autoVerify'] === 'true',
    );
    expect(verifiedFilters.flatMap((filter) => filter.data.map(({ $ }) => $))).toEqual([
      {
        'android:scheme': 'https',
        'android:host': 'links.example',
        'android:pathPrefix': '/join/',
      },
    ]);
  });
});

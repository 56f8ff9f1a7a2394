const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A Bluetooth pedal is a keyboard with arrow keys, so each connection changes Android's "navigation"
 * configuration. Unless the activity declares that change, Android recreates it, even during a gig.
 */
module.exports = function withPedalConfigChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(
      manifestConfig.modResults,
    );
    const changes = new Set([...attributes['android:configChanges'].split('|'), 'navigation']);
    attributes['android:configChanges'] = [...changes].join('|');
    return manifestConfig;
  });
};

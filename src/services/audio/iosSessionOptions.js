// Options of AudioManager.setAudioSessionOptions, which Android ignores.

/** Sounds even while the iPhone's silent switch is on. */
export const PLAYBACK_SESSION = { iosCategory: 'playback', iosMode: 'default', iosOptions: [] };

/** Without defaultToSpeaker, iOS routes reference tones to the earpiece while it records. */
export const RECORDING_SESSION = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  iosAllowHaptics: true,
};

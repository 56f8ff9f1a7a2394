export const DRIVE_CONTROL_OPTIONS = {
  driveToken: ['valid', 'revoked'],
  driveConsent: ['granted', 'cancelled'],
  driveSpace: ['available', 'full'],
  driveSpeed: ['fast', 'slow'],
  driveSetup: ['configured', 'missing'],
};

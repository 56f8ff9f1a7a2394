import { UserFacingError } from '../errors';

const MESSAGES = {
  'drive-offline': 'You are offline. Your changes will sync when you are back online.',
  'drive-revoked': 'Strumcue no longer has access to your drive. Reconnect to keep syncing.',
  'drive-full': 'Your drive is full. Free up some space, then sync again.',
  'drive-limit': 'Your drive has reached its transfer limit for now. Sync again later.',
  'drive-changed': 'This file has just changed on your drive.',
  'drive-not-found': 'This file is no longer on your drive.',
  'drive-rejected': 'Your drive refused this file.',
  'drive-unavailable': 'Your drive is not responding. Strumcue will try again shortly.',
};

/** Returns the error that a DriveSync method rejects with. See docs/sync-format.md for each `code`. */
export const createDriveError = (code, cause) =>
  new UserFacingError(code, MESSAGES[code], { cause });

export const DRIVE_CONTROL_OPTIONS = {};

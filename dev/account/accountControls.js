export const ACCOUNT_CONTROL_OPTIONS = {};

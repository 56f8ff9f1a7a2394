/** An expected failure. `message` is shown to the user as it is; `code` identifies the cause. */
export class UserFacingError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'UserFacingError';
    this.code = code;
  }
}

/** The plan does not allow an action. `requirement` is `{ songCount | setlistCount | feature }`. */
export class PlanLimitError extends UserFacingError {
  constructor(message, requirement) {
    super('plan-limit', message);
    this.name = 'PlanLimitError';
    this.requirement = requirement;
  }
}

/** Returns the text to show for `error`. Technical messages never reach the user. */
export function getErrorMessage(error) {
  return error instanceof UserFacingError ? error.message : 'Something went wrong. Try again.';
}

/** Returns `{ value }`, or `{ error }` if `getValue` throws a UserFacingError. */
export function captureUserError(getValue) {
  try {
    return { value: getValue(), error: null };
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    return { value: null, error };
  }
}

export const createBinaryFileError = () =>
  new UserFacingError(
    'binary-file',
    'This is not a text file. Choose a ChordPro or plain text chord sheet.',
  );

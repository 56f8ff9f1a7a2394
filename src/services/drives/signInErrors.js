import { UserFacingError } from '../../lib/errors';

export const createSignInError = (cause) =>
  new UserFacingError('drive-sign-in', 'Signing in did not finish. Try again.', { cause });

export const createScopeError = () =>
  new UserFacingError(
    'drive-scope',
    'Strumcue needs access to its own folder to sync. Connect again and allow it.',
  );

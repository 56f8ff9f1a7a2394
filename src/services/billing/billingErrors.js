import { UserFacingError } from '../../lib/errors';

const MESSAGES = {
  'store-unavailable':
    'The store is unavailable right now. Your plan and your songs are not affected.',
  'purchase-failed': 'The purchase did not go through. You were not charged.',
  'verification-failed':
    'Your purchase could not be confirmed yet. Strumcue will keep trying, so there is no need to buy again.',
  'purchase-rejected':
    'The store did not confirm this purchase. If you were charged, ask the store for a refund.',
  'bound-elsewhere':
    'This purchase belongs to another Strumcue account. Sign in to that one to use it.',
};

/** `code` is a key of MESSAGES. */
export const createBillingError = (code, cause) =>
  new UserFacingError(code, MESSAGES[code], { cause });

export const ACCOUNT_CONTROL_OPTIONS = {
  // What the store reports about the purchases that the device owns.
  purchaseState: ['active', 'expired', 'refunded', 'unavailable'],
  googleSignIn: ['approved', 'cancelled'],
};

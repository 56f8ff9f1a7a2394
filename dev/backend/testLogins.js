const PASSWORD = 'strumcue-dev';

export const TEST_LOGINS = [
  { email: 'free@strumcue.test', password: PASSWORD, productId: null },
  { email: 'pro@strumcue.test', password: PASSWORD, productId: 'strumcue_pro_monthly' },
  { email: 'premium@strumcue.test', password: PASSWORD, productId: 'strumcue_premium_monthly' },
  { email: 'lifetime@strumcue.test', password: PASSWORD, productId: 'strumcue_lifetime' },
];

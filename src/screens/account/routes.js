export const accountRoutes = [
  { name: 'SignIn', getComponent: () => require('./SignInScreen').SignInScreen },
  { name: 'SignInCode', getComponent: () => require('./SignInCodeScreen').SignInCodeScreen },
  {
    name: 'CreateAccount',
    getComponent: () => require('./CreateAccountScreen').CreateAccountScreen,
  },
  {
    name: 'ResetPassword',
    getComponent: () => require('./ResetPasswordScreen').ResetPasswordScreen,
  },
  { name: 'Account', getComponent: () => require('./AccountScreen').AccountScreen },
  {
    name: 'DeleteAccount',
    getComponent: () => require('./DeleteAccountScreen').DeleteAccountScreen,
  },
];

import { AccountScreen } from './AccountScreen';
import { CreateAccountScreen } from './CreateAccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

export const accountRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
  { name: 'CreateAccount', component: CreateAccountScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
  { name: 'Account', component: AccountScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];

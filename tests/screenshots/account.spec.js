import { alterCode, createCredentials, createEmail, createLogin } from '../support/accountFixtures';
import { AccountPage, LOCALHOST_OPTIONS } from '../support/AccountPage';
import { test } from '../support/AppPage';
import { defineScreenshots } from '../support/defineScreenshots';

test.use(LOCALHOST_OPTIONS);

defineScreenshots('signing in', async ({ app, launch, capture }) => {
  const account = new AccountPage(app);
  const email = createEmail();
  await launch();
  await account.openSignIn();
  await capture('account-sign-in');
  await account.submitCredentials({ email, password: 'incorrect' });
  await app.getText('password don’t match').waitFor();
  await capture('account-sign-in-failed');
  await app.pressControl('Forgot your password?');
  await capture('account-reset');
  await app.pressControl('Send the link');
  await app.getControl('Back to sign in').waitFor();
  await capture('account-reset-sent');
  await app.pressControl('Back to sign in');
  await app.pressControl('Text a code');
  await app.pressControl('Send the code');
  await capture('account-phone-invalid');
  await app.pressControl('Back');
  await app.pressControl('E-mail a code');
  await app.pressControl('Send the code');
  await app.fillField('6-digit code', alterCode(await account.readCode(email)));
  await app.getText('That code is not right').waitFor();
  await capture('account-code-wrong');
});

defineScreenshots('new account', async ({ app, launch, capture }) => {
  const account = new AccountPage(app);
  const credentials = createCredentials();
  await launch();
  await account.openSignIn();
  await app.pressControl('Create account');
  await capture('account-create');
  await account.fillCredentials(credentials);
  await app.pressControl('Create account');
  await app.getText('Check your inbox').waitFor();
  await capture('account-settings');
  await account.getAccountRow(credentials.email).click();
  await capture('account-unverified');
});

defineScreenshots('managing an account', async ({ app, launch, capture }) => {
  const account = new AccountPage(app);
  await account.addVirtualAuthenticator();
  await launch();
  await account.signIn(await createLogin());
  await app.pressControl('Add a passkey');
  await app.getControl('Remove Browser').waitFor();
  await app.restart();
  await app.pressControl('Settings');
  await app.pressControl('Your account');
  await app.getControl('Remove Browser').waitFor();
  await capture('account');
  await app.pressControl('Delete account');
  await capture('account-delete');
  await account.requireRecentSignIn('deleteAccount');
  await account.confirmDeletion();
  await app.getControl('E-mail me a code').waitFor();
  await capture('account-confirm');
});

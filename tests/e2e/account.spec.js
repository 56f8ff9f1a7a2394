import { readEmailAction } from '../../dev/backend/backendClient';
import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { SERVER_TIMEOUT_MS } from '../../src/lib/account/runWithTimeout';
import {
  alterCode,
  createCredentials,
  createEmail,
  createLogin,
  createPhoneNumber,
  createProgress,
} from '../support/accountFixtures';
import { LOCALHOST_OPTIONS, test } from '../support/AccountPage';
import { expect } from '../support/AppPage';
import { LearnPage } from '../support/LearnPage';
import { createNumberedSongs, createTestSong } from '../support/songFixtures';

const FIRST_LESSON_PROGRESS = { lessonProgress: [createProgress(COURSE_LESSONS[0].id, 90)] };

test.use(LOCALHOST_OPTIONS);

test('a new account verifies its address and stays signed in after a restart', async ({
  app,
  account,
  request,
}) => {
  const credentials = createCredentials();
  await app.launch();
  await account.openSignIn();
  await app.pressControl('Create account');
  await app.getControl('Create an account', 'heading').waitFor();
  await account.fillCredentials(credentials);
  await app.pressControl('Create account');
  await app.getText('Check your inbox').waitFor();
  await request.get((await readEmailAction(credentials.email, 'VERIFY_EMAIL')).oobLink);
  await account.getAccountRow(credentials.email).click();
  await app.pressControl('I opened it');
  await app.getControl('Add a passkey').waitFor();
  await app.restart();
  await app.pressControl('Settings');
  await account.getAccountRow(credentials.email).click();
  await expect(app.getText('Up to date')).toBeVisible();
});

test('a forgotten password is reset by e-mail', async ({ app, account, request }) => {
  const { email } = await createLogin();
  const credentials = { email, password: 'a-new-password' };
  await app.launch();
  await account.openSignIn();
  await account.submitCredentials(credentials);
  await expect(app.getText('password don’t match')).toBeVisible();
  await app.pressControl('Forgot your password?');
  await app.pressControl('Send the link');
  await app.pressControl('Back to sign in');
  const resetUrl = new URL((await readEmailAction(email, 'PASSWORD_RESET')).oobLink);
  resetUrl.searchParams.set('newPassword', credentials.password);
  await request.get(resetUrl.href);
  await app.pressControl('Sign in');
  await expect(account.getAccountRow(email)).toBeVisible();
});

test('Google signs in', async ({ app, account }) => {
  const googleEmail = createEmail();
  await app.launch({ controls: { googleEmail } });
  await account.openSignIn();
  await app.pressControl('Continue with Google');
  await expect(account.getAccountRow(googleEmail)).toBeVisible();
});

for (const [buttonName, fieldName, createDestination] of [
  ['E-mail a code', 'E-mail address', createEmail],
  ['Text a code', 'Phone number', createPhoneNumber],
]) {
  test(`"${buttonName}" refuses a wrong code and accepts the right one`, async ({
    app,
    account,
  }) => {
    const destination = createDestination();
    await app.launch();
    await account.openSignIn();
    await app.pressControl(buttonName);
    await app.getControl('Send the code').waitFor();
    await app.fillField(fieldName, destination);
    await app.pressControl('Send the code');
    const code = await account.readCode(destination);
    await app.fillField('6-digit code', alterCode(code));
    await expect(app.getText('You can try 4 more times')).toBeVisible();
    await app.fillField('6-digit code', code);
    await expect(account.getAccountRow(destination)).toBeVisible();
  });
}

test('a passkey signs in until it is removed', async ({ app, account }) => {
  const login = await createLogin();
  await account.addVirtualAuthenticator();
  await app.launch();
  await account.signIn(login);
  await app.pressControl('Add a passkey');
  await app.getControl('Remove Browser').waitFor();
  await account.signOut();
  await app.pressControl('Sign in');
  await app.pressControl('Use a passkey');
  await account.getAccountRow(login.email).click();
  await app.pressControl('Remove Browser');
  await app.pressInSheet('Remove passkey');
  await app.getText('No passkeys yet').waitFor();
  await account.signOut();
  await app.pressControl('Sign in');
  await app.pressControl('Use a passkey');
  await expect(app.getText('no longer belongs to an account')).toBeVisible();
});

test('a sign-in that is answered after the timeout leaves the user signed out', async ({
  app,
  account,
  page,
}) => {
  const heldRoutes = [];
  await page.route('**/accounts:signInWithPassword*', (route) => heldRoutes.push(route));
  await page.clock.install();
  await app.launch();
  await account.openSignIn();
  await account.submitCredentials(await createLogin());
  await expect.poll(() => heldRoutes.length).toBe(1);
  await page.clock.fastForward(SERVER_TIMEOUT_MS);
  await expect(app.getText('That took too long')).toBeVisible();
  // The SDK's last step of a successful sign-in is to look the account up.
  const lookup = page.waitForResponse('**/accounts:lookup*');
  await heldRoutes[0].continue();
  await (await lookup).finished();
  await app.pressControl('Back');
  await expect(app.getText('Keep your progress and plan')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('authUser');
});

test('an unreachable server is reported in plain words', async ({ app, account, context }) => {
  await app.launch();
  await account.openSignIn();
  await context.setOffline(true);
  await account.submitCredentials(createCredentials());
  await expect(app.getText('could not reach the server')).toBeVisible();
});

test('signed-out progress reaches a new installation, and no song is uploaded', async ({
  app,
  account,
  page,
}) => {
  const login = await createLogin();
  const requestBodies = [];
  page.on('request', (request) => requestBodies.push(request.postData()));
  await app.launch({
    records: FIRST_LESSON_PROGRESS,
    songs: [createTestSong({ title: 'Unreleased' })],
  });
  await account.signIn(login);
  await app.getText('Up to date').waitFor();
  expect(requestBodies.join()).not.toContain('Unreleased');

  await account.reinstallApp();
  await app.pressControl('Skip');
  await account.signIn(login);
  await app.getText('Up to date').waitFor();
  await app.restart();
  const learn = new LearnPage(app);
  await learn.openMap();
  await expect(learn.getLessonRow(2, 'open')).toBeVisible();
});

test('deletion asks for a recent sign-in, removes the login and keeps the songs', async ({
  app,
  account,
}) => {
  const login = await createLogin();
  await app.launch({ songs: createNumberedSongs(2) });
  await account.signIn(login);
  await account.requireRecentSignIn('deleteAccount');
  await app.pressControl('Delete account');
  await account.confirmDeletion();
  await app.pressControl('E-mail me a code');
  await app.fillField('6-digit code', await account.readCode(login.email));
  await app.getText('Your account was deleted').waitFor();
  await app.pressControl('Sign in');
  await account.submitCredentials(login);
  await expect(app.getText('password don’t match')).toBeVisible();
  expect(await app.readRecords('songs')).toHaveLength(2);
});

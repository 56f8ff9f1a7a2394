import { readSignInCode } from '../../dev/backend/backendClient';
import { test as appTest } from './AppPage';
import { refuseNextCall } from './backendFaults';
import { dismissToast } from './dismissToast';

/** Drives the account screens. The backend must be running. */
export class AccountPage {
  constructor(app) {
    this.app = app;
    this.page = app.page;
  }

  async openSignIn() {
    await this.app.pressControl('Settings');
    await this.app.pressControl('Sign in');
    await this.app.getControl('Sign in', 'heading').waitFor();
  }

  async fillCredentials({ email, password }) {
    await this.app.fillField('E-mail address', email);
    await this.fillPassword(password);
  }

  fillPassword(password) {
    return this.page
      .getByLabel('Password', { exact: true })
      .filter({ visible: true })
      .last()
      .fill(password);
  }

  async submitCredentials(credentials) {
    await this.fillCredentials(credentials);
    await this.app.pressControl('Sign in');
  }

  /** Signs in on the open Sign in screen, and returns once that screen and its toast have gone. */
  async completeSignIn(login) {
    await this.submitCredentials(login);
    await this.app.getControl('Sign in', 'heading').waitFor({ state: 'hidden' });
    await dismissToast(this.app);
  }

  /** Goes from any tab of a signed-out app, on any plan, to the Settings of `login`. */
  async signInFromSettings(login) {
    await this.openSignIn();
    await this.completeSignIn(login);
  }

  /** Goes from any tab of a signed-out Premium app to the tab `tabName` of `login`. */
  async signInFromTab(tabName, login) {
    await this.app.pressControl(tabName, 'tab');
    await this.app.pressControl('Sign in');
    await this.completeSignIn(login);
  }

  /** Goes from any tab of a signed-out app to the Account screen of `login`. */
  async signIn(login) {
    await this.signInFromSettings(login);
    await this.getAccountRow(login.email).click();
  }

  /** The row in Settings of the account whose address or number is `name`. */
  getAccountRow(name) {
    return this.page.getByRole('button').filter({ hasText: name, visible: true }).last();
  }

  /** Goes from the Account screen to Settings. */
  async signOut() {
    await this.app.pressControl('Sign out');
    await this.app.getControl('Sign out?', 'heading').waitFor();
    await this.app.pressInSheet('Sign out');
  }

  /** Waits for the code field and returns the code that `destination` received. */
  async readCode(destination) {
    await this.app.getControl('6-digit code', 'textbox').waitFor();
    return readSignInCode(destination);
  }

  async confirmDeletion() {
    await this.app.pressControl('Delete my account');
    await this.app.pressInSheet('Delete for good');
  }

  /** Answers the next call of `functionName` as the server does 5 minutes after a sign-in. */
  requireRecentSignIn(functionName) {
    const error = {
      status: 'FAILED_PRECONDITION',
      message: 'auth_time is too old',
      details: { reason: 'recent-sign-in-required' },
    };
    return refuseNextCall(this.app, functionName, { status: 400, error });
  }

  /** Restarts the app without its stored data and its Firebase session. */
  async reinstallApp() {
    await this.page.evaluate(() => {
      for (const key of Object.keys(localStorage))
        if (/^(strumcue\/|firebase:)/.test(key)) localStorage.removeItem(key);
    });
    await this.app.restart();
  }

  async addVirtualAuthenticator() {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('WebAuthn.enable');
    await session.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
  }
}

/** WebAuthn refuses an IP address as a passkey's domain. Pass this to `test.use`. */
export const LOCALHOST_OPTIONS = {
  baseURL: ({ baseURL }, provideFixture) =>
    provideFixture(baseURL.replace('127.0.0.1', 'localhost')),
};

export const test = appTest.extend({
  account: ({ app }, provideFixture) => provideFixture(new AccountPage(app)),
});

const DEFAULT_EMAIL = 'google@strumcue.test';

/** Skips Google's consent page. The Auth emulator accepts JSON claims as an ID token. */
export const createFakeGoogleSignIn = (controls) => ({
  isAvailable: true,
  async requestIdToken() {
    const { googleSignIn, googleEmail = DEFAULT_EMAIL } = controls.getState();
    if (googleSignIn === 'cancelled') return null;
    return JSON.stringify({ sub: googleEmail, email: googleEmail, email_verified: true });
  },
});

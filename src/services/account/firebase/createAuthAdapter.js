import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
} from 'firebase/auth';
import { createAccountError } from '../../../lib/account/accountErrors';

function toAccount({ uid, email, phoneNumber, emailVerified, providerData }) {
  const providerIds = providerData.map(({ providerId }) => providerId);
  return {
    uid,
    email,
    phoneNumber,
    isEmailVerified: emailVerified,
    hasPassword: providerIds.includes('password'),
    hasGoogle: providerIds.includes(GoogleAuthProvider.PROVIDER_ID),
  };
}

/**
 * Each `authenticate…` method resolves to a pending session `{ account, activate() }`. Only
 * `activate`, which makes no request, signs the app in. The SDK cannot abort a sign-in, so this is
 * what makes an answer that arrives after the app's timeout harmless.
 */
export function createAuthAdapter({ auth, stagingAuth }) {
  async function createPendingSession(credentialPromise) {
    const { user } = await credentialPromise;
    await signOut(stagingAuth);
    return { account: toAccount(user), activate: () => updateCurrentUser(auth, user) };
  }

  async function getCurrentUser() {
    await auth.authStateReady();
    if (!auth.currentUser) throw createAccountError('sign-in-required');
    return auth.currentUser;
  }

  return {
    authenticateWithPassword: ({ email, password }) =>
      createPendingSession(signInWithEmailAndPassword(stagingAuth, email, password)),
    authenticateNewAccount: ({ email, password }) =>
      createPendingSession(createUserWithEmailAndPassword(stagingAuth, email, password)),
    authenticateWithGoogle: (idToken) =>
      createPendingSession(
        signInWithCredential(stagingAuth, GoogleAuthProvider.credential(idToken)),
      ),
    authenticateWithToken: (customToken) =>
      createPendingSession(signInWithCustomToken(stagingAuth, customToken)),

    /** Calls `onChange(account | null)` once the stored session has loaded, and at each change. */
    observeAccount: (onChange) =>
      onAuthStateChanged(auth, (user) => onChange(user && toAccount(user))),

    /** Also refreshes the ID token, whose `email_verified` claim the server reads. */
    async reloadAccount() {
      const user = await getCurrentUser();
      await user.reload();
      await user.getIdToken(true);
      return toAccount(user);
    },

    sendVerification: async () => sendEmailVerification(await getCurrentUser()),

    /** Succeeds for an unknown `email` too, so that it does not reveal whether an account exists. */
    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(stagingAuth, email);
      } catch (error) {
        if (error.code !== 'auth/user-not-found') throw error;
      }
    },

    signOut: () => signOut(auth),
  };
}

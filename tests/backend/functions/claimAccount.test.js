import { readSignInCode } from '../../../dev/backend/backendClient';
import { requestSignInCode } from '../../../functions/codes/requestSignInCode';
import { verifySignInCode } from '../../../functions/codes/verifySignInCode';
import { listPasskeys } from '../../../functions/passkeys/management';
import { verifyPurchases } from '../../../functions/purchases/verifyPurchases';
import {
  createEmail,
  createFakeProof,
  createProgress,
  getOutcome,
} from '../support/serverFixtures';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

const createPasswordCaller = (properties) =>
  server.createCaller({ email: createEmail(), password: 'chosen-password', ...properties });

async function signInWithCode(email, caller) {
  const { challengeId } = await server.call(requestSignInCode, {
    data: { channel: 'email', destination: email },
  });
  const code = await readSignInCode(email);
  return server.call(verifySignInCode, { data: { challengeId, code }, caller });
}

it('signs in to the verified account of the address', async () => {
  const { email, uid } = await createPasswordCaller({ emailVerified: true });
  expect(await signInWithCode(email)).toMatchObject({ uid });
});

it.each([true, false])(
  'refuses a disabled account with emailVerified %s',
  async (emailVerified) => {
    const { email } = await createPasswordCaller({ emailVerified, disabled: true });
    expect(await getOutcome(signInWithCode(email))).toBe('account-disabled');
  },
);

describe('with an unverified password account for the address', () => {
  let unverifiedCaller;
  beforeEach(async () => {
    unverifiedCaller = await createPasswordCaller();
  });

  it('gives the owner a new uid without the password', async () => {
    const { uid } = await signInWithCode(unverifiedCaller.email);
    const user = await server.services.auth.getUserByEmail(unverifiedCaller.email);
    expect(uid).not.toBe(unverifiedCaller.uid);
    expect(user).toMatchObject({ uid, emailVerified: true, passwordHash: undefined });
  });

  it("refuses the unverified account's ID token afterwards", async () => {
    await signInWithCode(unverifiedCaller.email);
    expect(await getOutcome(server.call(listPasskeys, { caller: unverifiedCaller }))).toBe(
      'sign-in-required',
    );
  });

  it('moves lesson progress to the new uid', async () => {
    const previousPath = `lessonProgress/${unverifiedCaller.uid}_lesson-01`;
    await server.services.firestore.doc(previousPath).set(createProgress(unverifiedCaller.uid));
    const { uid } = await signInWithCode(unverifiedCaller.email);
    expect(await server.readDocument(`lessonProgress/${uid}_lesson-01`)).toEqual(
      createProgress(uid),
    );
    expect(await server.readDocument(previousPath)).toBeUndefined();
  });

  it('releases its purchases', async () => {
    const data = { proofs: [createFakeProof()] };
    await server.call(verifyPurchases, { data, caller: unverifiedCaller });
    await signInWithCode(unverifiedCaller.email);
    const { results } = await server.call(verifyPurchases, {
      data,
      caller: await server.createCaller(),
    });
    expect(results).toEqual([{ status: 'active' }]);
  });

  it('verifies and keeps it when the caller is signed in to it', async () => {
    const { uid } = await signInWithCode(unverifiedCaller.email, unverifiedCaller);
    expect(await server.services.auth.getUser(uid)).toMatchObject({
      uid: unverifiedCaller.uid,
      emailVerified: true,
    });
  });
});

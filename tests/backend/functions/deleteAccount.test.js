import { deleteAccount } from '../../../functions/accounts/deleteAccount';
import { requestSignInCode } from '../../../functions/codes/requestSignInCode';
import {
  beginPasskeyRegistration,
  finishPasskeyRegistration,
} from '../../../functions/passkeys/registration';
import { verifyPurchases } from '../../../functions/purchases/verifyPurchases';
import { MINUTE_MS } from '../../../functions/shared/durations';
import { createAuthenticator } from '../support/createAuthenticator';
import { createFakeProof, createProgress, getOutcome } from '../support/serverFixtures';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
let owner;

const deleteOwner = () => server.call(deleteAccount, { caller: owner });
const submitProof = (proof, caller) =>
  server.call(verifyPurchases, { data: { proofs: [proof] }, caller });
const hasLogin = async ({ uid }) =>
  (await server.services.auth.getUsers([{ uid }])).users.length > 0;

async function createRecords(caller) {
  await server.services.firestore
    .doc(`lessonProgress/${caller.uid}_lesson-01`)
    .set(createProgress(caller.uid));
  await submitProof(createFakeProof(), caller);
  await server.call(requestSignInCode, { data: { channel: 'email', destination: caller.email } });
  const { challengeId, options } = await server.call(beginPasskeyRegistration, { caller });
  const response = createAuthenticator().createCredential(options);
  await server.call(finishPasskeyRegistration, {
    caller,
    data: { challengeId, response, name: 'iPhone' },
  });
  await server.call(beginPasskeyRegistration, { caller });
}

/** Searches every collection, so that one which the deletion omits fails the test. */
async function listCollectionsMentioning({ uid, email }) {
  const names = [];
  for (const collection of await server.services.firestore.listCollections()) {
    const { docs } = await collection.get();
    const content = JSON.stringify(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
    if (content.includes(uid) || content.includes(email)) names.push(collection.id);
  }
  return names.sort();
}

beforeEach(async () => {
  owner = await server.createCaller();
});

it('removes the login and every document except the expiring marker', async () => {
  await createRecords(owner);
  await deleteOwner();
  expect(await listCollectionsMentioning(owner)).toEqual(['deletedAccounts']);
  expect(await hasLogin(owner)).toBe(false);
});

it("keeps another account's documents", async () => {
  const otherCaller = await server.createCaller();
  await createRecords(otherCaller);
  await deleteOwner();
  expect(await listCollectionsMentioning(otherCaller)).toEqual([
    'entitlements',
    'lessonProgress',
    'passkeyChallenges',
    'passkeys',
    'purchases',
    'signInCodes',
  ]);
});

it('releases purchases for another account', async () => {
  const proof = createFakeProof();
  await submitProof(proof, owner);
  await deleteOwner();
  expect((await submitProof(proof, await server.createCaller())).entitlement.tier).toBe('lifetime');
});

it('refuses a signed-out caller', async () => {
  expect(await getOutcome(server.call(deleteAccount))).toBe('sign-in-required');
});

it('refuses a sign-in that is not recent', async () => {
  server.advanceClock(7 * MINUTE_MS);
  expect(await getOutcome(deleteOwner())).toBe('recent-sign-in-required');
  expect(await hasLogin(owner)).toBe(true);
});

it('succeeds when repeated', async () => {
  await deleteOwner();
  expect(await deleteOwner()).toEqual({});
});

it('keeps the login when removing the documents fails', async () => {
  jest
    .spyOn(server.services.firestore, 'collection')
    .mockImplementation(function failForPasskeys(name) {
      if (name === 'passkeys') throw new Error('unavailable');
      return Object.getPrototypeOf(this).collection.call(this, name);
    });
  await expect(deleteOwner()).rejects.toThrow('unavailable');
  expect(await hasLogin(owner)).toBe(true);
});

it('completes an interrupted deletion without a new sign-in', async () => {
  jest.spyOn(server.services.auth, 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
  await expect(deleteOwner()).rejects.toThrow('unavailable');
  server.advanceClock(30 * MINUTE_MS);
  await deleteOwner();
  expect(await hasLogin(owner)).toBe(false);
});

it('records nothing for the account from a verification that was under way', async () => {
  const verifyProof = server.services.storeVerifiers.get('fake');
  server.services.storeVerifiers.set('fake', (proof) =>
    deleteOwner().then(() => verifyProof(proof)),
  );
  expect(await getOutcome(submitProof(createFakeProof(), owner))).toBe('sign-in-required');
  expect(await listCollectionsMentioning(owner)).toEqual(['deletedAccounts']);
});

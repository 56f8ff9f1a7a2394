import { createHandle, createMemberFixtures } from '../../support/createMemberFixtures';
import { getOutcome } from '../../support/serverFixtures';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const { createMember, createPremiumCaller, readProfile, requestHandle, storeProgress } =
  createMemberFixtures(server);

it('creates a profile without points or followers', async () => {
  const [caller, handle] = [await createPremiumCaller(), createHandle()];
  await requestHandle(caller, handle);
  expect(await readProfile(caller)).toMatchObject({
    handle,
    displayName: 'Maya',
    bio: '',
    points: 0,
    followers: 0,
  });
});

it('refuses a caller without Premium', async () => {
  expect(await getOutcome(requestHandle(await server.createCaller()))).toBe('premium-required');
});

it.each(['ab', 'a'.repeat(21), 'Upper', 'a/b', 'two words', '__name__', 7])(
  'refuses the malformed handle %j',
  async (handle) => {
    expect(await getOutcome(requestHandle(await createPremiumCaller(), handle))).toBe(
      'invalid-request',
    );
  },
);

it.each(['support', 'strumcue_team'])('refuses the reserved handle %s', async (handle) => {
  expect(await getOutcome(requestHandle(await createPremiumCaller(), handle))).toBe('handle-taken');
});

it('gives a handle to exactly one of two concurrent callers', async () => {
  const callers = [await createPremiumCaller(), await createPremiumCaller()];
  const handle = createHandle();
  const outcomes = await Promise.all(
    callers.map((caller) => getOutcome(requestHandle(caller, handle))),
  );
  expect(outcomes.sort()).toEqual(['accepted', 'handle-taken']);
});

it('accepts a repeated request', async () => {
  const member = await createMember();
  const { handle } = await readProfile(member);
  expect(await getOutcome(requestHandle(member, handle))).toBe('accepted');
});

it('releases the previous handle after a change', async () => {
  const member = await createMember();
  const { handle } = await readProfile(member);
  await requestHandle(member);
  expect(await getOutcome(requestHandle(await createPremiumCaller(), handle))).toBe('accepted');
});

it('keeps the points after a change', async () => {
  const caller = await createPremiumCaller();
  await storeProgress(caller);
  await requestHandle(caller);
  await requestHandle(caller, 'second_handle');
  expect(await readProfile(caller)).toMatchObject({ handle: 'second_handle', points: 10 });
});

it('refuses a change beyond the rate limit', async () => {
  server.services.rateLimits.handleClaimsPerUser = { maxCount: 1, windowMs: 60000 };
  expect(await getOutcome(requestHandle(await createMember()))).toBe('rate-limited');
});

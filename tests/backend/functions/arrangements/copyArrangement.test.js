import { createArrangementFixtures } from '../../support/createArrangementFixtures';
import { getOutcome } from '../../support/serverFixtures';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const {
  createMember,
  createPremiumCaller,
  storeArrangement,
  deleteArrangement,
  requestCopy,
  readCopyCount,
  readPoints,
} = createArrangementFixtures(server);
let owner;
let copier;
let arrangement;

const readTotals = async (counted = arrangement) => ({
  copies: await readCopyCount(counted),
  points: await readPoints(owner),
});

beforeEach(async () => {
  [owner, copier] = await Promise.all([createMember(), createPremiumCaller()]);
  arrangement = await storeArrangement(owner);
});

it('gives exactly 20 copies and 100 points for twenty concurrent copiers', async () => {
  const copiers = await Promise.all(Array.from({ length: 20 }, createPremiumCaller));
  await Promise.all(copiers.map((caller) => requestCopy(caller, arrangement)));
  expect(await readTotals()).toEqual({ copies: 20, points: 100 });
});

it('counts a retry once', async () => {
  await requestCopy(copier, arrangement);
  await requestCopy(copier, arrangement);
  expect(await readTotals()).toEqual({ copies: 1, points: 5 });
});

it('counts concurrent calls of one copier once', async () => {
  await Promise.all([requestCopy(copier, arrangement), requestCopy(copier, arrangement)]);
  expect(await readTotals()).toEqual({ copies: 1, points: 5 });
});

it('adds nothing for the owner’s copy', async () => {
  await requestCopy(owner, arrangement);
  expect(await readTotals()).toEqual({ copies: 0, points: 0 });
});

it('awards each different arrangement', async () => {
  await requestCopy(copier, arrangement);
  await requestCopy(copier, await storeArrangement(owner));
  expect(await readPoints(owner)).toBe(10);
});

it('awards nothing more after an edited song is shared again', async () => {
  await requestCopy(copier, arrangement);
  await deleteArrangement(arrangement);
  await requestCopy(copier, await storeArrangement(owner, { id: arrangement.id, title: 'Edited' }));
  expect(await readTotals()).toEqual({ copies: 1, points: 5 });
});

it('awards nothing more for the same chart under a new id', async () => {
  await requestCopy(copier, arrangement);
  const duplicate = await storeArrangement(owner, { title: arrangement.title });
  await requestCopy(copier, duplicate);
  expect(await readTotals(duplicate)).toEqual({ copies: 1, points: 5 });
});

it('accepts a copy of an unshared arrangement without an award', async () => {
  await deleteArrangement(arrangement);
  await requestCopy(copier, arrangement);
  expect(await readPoints(owner)).toBe(0);
});

it('writes nothing if the owner’s profile is deleted', async () => {
  const orphan = await storeArrangement({ uid: 'departed' });
  await requestCopy(copier, orphan);
  expect(await readCopyCount(orphan)).toBe(0);
});

it('refuses a caller without Premium', async () => {
  expect(await getOutcome(requestCopy(await server.createCaller(), arrangement))).toBe(
    'premium-required',
  );
});

it('refuses an arrangementId that is not a UUID', async () => {
  expect(await getOutcome(requestCopy(copier, { id: 'a/b/c' }))).toBe('invalid-request');
});

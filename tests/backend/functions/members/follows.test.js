import { applyBlock, countFollowers } from '../../../../functions/members/follows';
import { createMemberFixtures } from '../../support/createMemberFixtures';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const { createMember, deleteDocument, readProfile, storeBlock, storeFollow } =
  createMemberFixtures(server);
let ava;
let theo;

const readFollowerCount = async (member) => (await readProfile(member)).followers;
const readFollow = (follower, followee) =>
  server.readDocument(`follows/${follower.uid}_${followee.uid}`);
const deliverFollow = (event) => countFollowers(event, server.services);

beforeEach(async () => {
  [ava, theo] = [await createMember(), await createMember()];
});

describe('countFollowers', () => {
  it('counts a repeated event once', async () => {
    const follow = await storeFollow(theo, ava);
    await deliverFollow({ after: follow });
    await deliverFollow({ after: follow });
    expect(await readFollowerCount(ava)).toBe(1);
  });

  it('counts nothing when the deletion arrives before the creation', async () => {
    const follow = await storeFollow(theo, ava);
    await deleteDocument(`follows/${theo.uid}_${ava.uid}`);
    await deliverFollow({ before: follow });
    await deliverFollow({ after: follow });
    expect(await readFollowerCount(ava)).toBe(0);
  });

  it('counts each of five concurrent followers', async () => {
    await Promise.all(
      ['a', 'b', 'c', 'd', 'e'].map(async (uid) =>
        deliverFollow({ after: await storeFollow({ uid }, ava) }),
      ),
    );
    expect(await readFollowerCount(ava)).toBe(5);
  });
});

describe('applyBlock', () => {
  it('deletes the follows in both directions', async () => {
    await storeFollow(theo, ava);
    await storeFollow(ava, theo);
    await applyBlock({ after: await storeBlock(ava, theo) }, server.services);
    expect([await readFollow(theo, ava), await readFollow(ava, theo)]).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('corrects the follower count', async () => {
    await deliverFollow({ after: await storeFollow(theo, ava) });
    await applyBlock({ after: await storeBlock(ava, theo) }, server.services);
    expect(await readFollowerCount(ava)).toBe(0);
  });

  it('keeps a follow that began after the block was lifted', async () => {
    const block = await storeBlock(ava, theo);
    await deleteDocument(`blocks/${ava.uid}_${theo.uid}`);
    await storeFollow(theo, ava);
    await applyBlock({ after: block }, server.services);
    expect(await readFollow(theo, ava)).toBeDefined();
  });
});

import { randomUUID } from 'node:crypto';
import { writeDeletionMarker } from '../../../../functions/accounts/deletionMarker';
import { fanOutArrangement, fanOutFollow } from '../../../../functions/arrangements/fanOut';
import { createArrangementFixtures } from '../../support/createArrangementFixtures';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const { storeArrangement, deleteArrangement, storeFollow, deleteDocument, readMatchingDocuments } =
  createArrangementFixtures(server);
let owner;
let follower;
let follow;
let arrangement;

const createUser = () => ({ uid: randomUUID() });
const getFollowId = () => `${follower.uid}_${owner.uid}`;
const readFeedItems = () => readMatchingDocuments('feedItems', 'ownerId', owner.uid);
const sendShareEvent = () =>
  fanOutArrangement({ id: arrangement.id, after: arrangement }, server.services);
const sendUnshareEvent = () =>
  fanOutArrangement({ id: arrangement.id, before: arrangement }, server.services);
const sendFollowEvent = () => fanOutFollow({ id: getFollowId(), after: follow }, server.services);
const sendUnfollowEvent = () =>
  fanOutFollow({ id: getFollowId(), before: follow }, server.services);

beforeEach(async () => {
  [owner, follower] = [createUser(), createUser()];
  follow = await storeFollow(follower, owner);
  arrangement = await storeArrangement(owner);
});

describe('fanOutArrangement', () => {
  it('adds one item for a repeated event', async () => {
    await sendShareEvent();
    await sendShareEvent();
    expect(await readFeedItems()).toEqual([
      {
        followerId: follower.uid,
        ownerId: owner.uid,
        arrangementId: arrangement.id,
        createdAt: arrangement.createdAt,
      },
    ]);
  });

  it('adds and removes the items of more followers than one chunk holds', async () => {
    const { firestore } = server.services;
    const batch = firestore.batch();
    for (const { uid } of Array.from({ length: 200 }, createUser))
      batch.set(firestore.doc(`follows/${uid}_${owner.uid}`), {
        followerId: uid,
        followeeId: owner.uid,
      });
    await batch.commit();
    await sendShareEvent();
    expect(await readFeedItems()).toHaveLength(201);
    await deleteArrangement(arrangement);
    await sendUnshareEvent();
    expect(await readFeedItems()).toEqual([]);
  });

  it('ignores a share event that arrives after the unshare', async () => {
    await deleteArrangement(arrangement);
    await sendShareEvent();
    expect(await readFeedItems()).toEqual([]);
  });

  it('ignores an unshare event that arrives after the next share', async () => {
    await sendShareEvent();
    await sendUnshareEvent();
    expect(await readFeedItems()).toHaveLength(1);
  });
});

describe('fanOutFollow', () => {
  it('backfills only the newest 30 arrangements', async () => {
    await Promise.all(Array.from({ length: 30 }, () => storeArrangement(owner)));
    await sendFollowEvent();
    const arrangementIds = (await readFeedItems()).map(({ arrangementId }) => arrangementId);
    expect(arrangementIds).toHaveLength(30);
    expect(arrangementIds).not.toContain(arrangement.id);
  });

  it('removes the items after an unfollow', async () => {
    await sendFollowEvent();
    await deleteDocument(`follows/${getFollowId()}`);
    await sendUnfollowEvent();
    expect(await readFeedItems()).toEqual([]);
  });

  it('ignores a follow event that arrives after the unfollow', async () => {
    await deleteDocument(`follows/${getFollowId()}`);
    await sendFollowEvent();
    expect(await readFeedItems()).toEqual([]);
  });

  it('ignores an unfollow event that arrives after the next follow', async () => {
    await sendFollowEvent();
    await sendUnfollowEvent();
    expect(await readFeedItems()).toHaveLength(1);
  });

  it('adds nothing for a deleted follower', async () => {
    await writeDeletionMarker(follower.uid, server.services);
    await sendFollowEvent();
    expect(await readFeedItems()).toEqual([]);
  });
});

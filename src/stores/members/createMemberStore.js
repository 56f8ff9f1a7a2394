import { createStore } from 'zustand/vanilla';
import { getHigherProfilesQuery, getNextProfileQuery } from '../../lib/members/queries';

/** The community actions on people. A `member` is `{ id, displayName }`. The query store holds the state. */
export function createMemberStore({ requestServer, enqueueChange, queryStore, clock }) {
  const { readQuery, countDocuments } = queryStore.getState();
  const getUid = () => queryStore.getState().uid;

  const createRelationWrite = (type, collection, member, fields = {}) => ({
    type,
    collection,
    id: `${getUid()}_${member.id}`,
    initialFields: type === 'set' ? { ...fields, createdAt: clock.getTimestampMs() } : {},
  });

  const readRank = async (points) => 1 + (await countDocuments(getHigherProfilesQuery(points)));

  return createStore(() => ({
    /** Needs a connection, since only the server knows whether `handle` is free. */
    claimHandle: ({ handle, displayName }) =>
      requestServer((server) => server.callFunction('claimHandle', { handle, displayName })),

    saveProfile: ({ displayName, bio }) =>
      enqueueChange({
        label: 'Edit your profile',
        writes: [
          { type: 'update', collection: 'profiles', id: getUid(), fields: { displayName, bio } },
        ],
      }),

    followMember: (member) =>
      enqueueChange({
        label: `Follow ${member.displayName}`,
        writes: [
          createRelationWrite('set', 'follows', member, {
            followerId: getUid(),
            followeeId: member.id,
          }),
        ],
      }),

    unfollowMember: (member) =>
      enqueueChange({
        label: `Unfollow ${member.displayName}`,
        writes: [createRelationWrite('delete', 'follows', member)],
      }),

    /** The server ends the follow in the other direction. */
    blockMember: (member) =>
      enqueueChange({
        label: `Block ${member.displayName}`,
        writes: [
          createRelationWrite('set', 'blocks', member, { userId: getUid(), blockedId: member.id }),
          createRelationWrite('delete', 'follows', member),
        ],
      }),

    unblockMember: (member) =>
      enqueueChange({
        label: `Unblock ${member.displayName}`,
        writes: [createRelationWrite('delete', 'blocks', member)],
      }),

    /** Resolves to the standing (see findStanding) of a score of `points`, with at most three queries. */
    async readStanding(points) {
      const [rank, { documents }] = await Promise.all([
        readRank(points),
        readQuery(getNextProfileQuery(points)),
      ]);
      if (documents.length === 0) return { rank, next: null };
      const nextPoints = documents[0].points;
      return { rank, next: { rank: await readRank(nextPoints), points: nextPoints } };
    },
  }));
}

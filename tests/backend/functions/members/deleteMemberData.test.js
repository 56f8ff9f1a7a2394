import { DocumentReference } from 'firebase-admin/firestore';
import { deleteAccount } from '../../../../functions/accounts/deleteAccount';
import { writeDeletionMarker } from '../../../../functions/accounts/deletionMarker';
import { deleteMemberData } from '../../../../functions/members/deleteMemberData';
import { countFollowers } from '../../../../functions/members/follows';
import { awardLessonPoints } from '../../../../functions/members/lessonPoints';
import { addCopyAward } from '../../../../functions/members/points';
import { createMemberFixtures } from '../../support/createMemberFixtures';
import { listPathsWithUid } from '../../support/listPathsWithUid';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const { createMember, readProfile, storeBlock, storeFollow, storeProgress } =
  createMemberFixtures(server);
let deletedMember;
let otherMember;
let events;

function awardCopy(owner, copier) {
  const batch = server.services.firestore.batch();
  addCopyAward(
    batch,
    { arrangementId: owner.uid, ownerId: owner.uid, copierId: copier.uid },
    server.services,
  );
  return batch.commit();
}

async function deliverEvents() {
  await awardLessonPoints({ after: events.progress }, server.services);
  for (const follow of events.follows) await countFollowers({ after: follow }, server.services);
}

beforeEach(async () => {
  [deletedMember, otherMember] = [await createMember(), await createMember()];
  const thirdMember = await createMember();
  events = {
    progress: await storeProgress(deletedMember),
    follows: [
      await storeFollow(deletedMember, otherMember),
      await storeFollow(otherMember, deletedMember),
      await storeFollow(thirdMember, otherMember),
    ],
  };
  await deliverEvents();
  await storeBlock(deletedMember, thirdMember);
  await storeBlock(thirdMember, deletedMember);
  await awardCopy(deletedMember, otherMember);
  await awardCopy(otherMember, deletedMember);
  await awardCopy(otherMember, thirdMember);
});

it('leaves only the deletion marker, also after late triggers', async () => {
  await server.call(deleteAccount, { caller: deletedMember });
  await deliverEvents();
  expect(await listPathsWithUid(server, deletedMember)).toEqual([
    `deletedAccounts/${deletedMember.uid}`,
  ]);
});

it('subtracts the follow and the copy of the deleted user from another profile', async () => {
  await deleteMemberData(deletedMember.uid, server.services);
  expect(await readProfile(otherMember)).toMatchObject({ followers: 1, points: 5 });
});

it('subtracts nothing twice when it is repeated after a failure', async () => {
  jest.spyOn(DocumentReference.prototype, 'delete').mockRejectedValueOnce(new Error('UNAVAILABLE'));
  await expect(deleteMemberData(deletedMember.uid, server.services)).rejects.toThrow('UNAVAILABLE');
  await deleteMemberData(deletedMember.uid, server.services);
  expect(await readProfile(otherMember)).toMatchObject({ followers: 1, points: 5 });
});

it('awards nothing while the progress of a deleted account still exists', async () => {
  await writeDeletionMarker(deletedMember.uid, server.services);
  await deleteMemberData(deletedMember.uid, server.services);
  await deliverEvents();
  const awards = await server.readCollection('pointAwards');
  expect(awards.filter(({ userId }) => userId === deletedMember.uid)).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { deleteAccount } from '../../../functions/accounts/deleteAccount';
import { copyArrangement } from '../../../functions/arrangements/copyArrangement';
import { fanOutFollow } from '../../../functions/arrangements/fanOut';
import { countFollowers } from '../../../functions/members/follows';
import { createMemberFixtures } from '../support/createMemberFixtures';
import { listPathsWithUid } from '../support/listPathsWithUid';
import { setUpTeaching } from '../support/setUpTeaching';

const teaching = setUpTeaching();
const { server } = teaching;
const { createMember, readProfile, requestHandle, storeDocument, storeFollow } =
  createMemberFixtures(server);
let otherMember;
let otherArrangementId;

async function shareArrangement({ uid }) {
  const arrangementId = randomUUID();
  await storeDocument(`arrangements/${arrangementId}`, {
    ownerId: uid,
    title: 'Shenandoah',
    chordPro: '[C]Oh',
    createdAt: new Date(),
  });
  return arrangementId;
}

async function followAndCopy(caller, owner, arrangementId) {
  const event = { id: `${caller.uid}_${owner.uid}`, after: await storeFollow(caller, owner) };
  await countFollowers(event, server.services);
  await fanOutFollow(event, server.services);
  await server.call(copyArrangement, { caller, data: { arrangementId } });
}

async function readOtherCounts() {
  const { followers, points } = await readProfile(otherMember);
  const { copies } = await server.readDocument(`arrangements/${otherArrangementId}`);
  return { followers, points, copies };
}

// The teacher has a profile, a share, follows and copies in both directions, a roster and an assignment.
beforeEach(async () => {
  const { teacher } = teaching;
  otherMember = await createMember();
  await requestHandle(teacher);
  otherArrangementId = await shareArrangement(otherMember);
  await followAndCopy(teacher, otherMember, otherArrangementId);
  await followAndCopy(otherMember, teacher, await shareArrangement(teacher));
  await teaching.inviteStudent();
  const { studentId } = await teaching.enrolStudent();
  await teaching.assignLesson(studentId, await teaching.publishLesson());
});

it('leaves no document of a teacher and community member except the deletion marker', async () => {
  const { teacher } = teaching;
  await server.call(deleteAccount, { caller: teacher });
  expect(await listPathsWithUid(server, teacher)).toEqual([`deletedAccounts/${teacher.uid}`]);
});

it('corrects the followers, points and copies of another member', async () => {
  expect(await readOtherCounts()).toEqual({ followers: 1, points: 5, copies: 1 });
  await server.call(deleteAccount, { caller: teaching.teacher });
  expect(await readOtherCounts()).toEqual({ followers: 0, points: 0, copies: 0 });
});

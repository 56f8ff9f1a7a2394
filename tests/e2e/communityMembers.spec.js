import { getAdminFirestore } from '../../dev/backend/adminFirestore';
import { createPremiumLogin, createProgress } from '../support/accountFixtures';
import { test as appTest, expect } from '../support/AppPage';
import { restartOffline, restoreConnection } from '../support/backendFaults';
import {
  createHandle,
  createLapsedMemberLogin,
  createMemberLogin,
  readDocument,
  storeFollow,
  storeProfiles,
} from '../support/memberFixtures';
import { MembersPage } from '../support/MembersPage';

const FIRST_LESSON_ID = '5c0e7a10-0000-4000-8000-000000000001';
// The emulator runs the triggers of all tests one at a time.
const SERVER_TIMEOUT = { timeout: 30000 };

const test = appTest.extend({
  members: ({ app }, provideFixture) => provideFixture(new MembersPage(app)),
});

const readFollow = (follower, followee) => readDocument(`follows/${follower.uid}_${followee.uid}`);

async function openCommunity(members, login, storedData) {
  await members.app.launch({ tier: 'premium', ...storedData });
  await members.signIn(login);
}

test('a claimed handle has the points of a lesson that was passed while signed out', async ({
  app,
  members,
}) => {
  const records = { lessonProgress: [createProgress(FIRST_LESSON_ID, 90)] };
  await openCommunity(members, await createPremiumLogin(), { records });
  await members.selectSegment('Leaderboard');
  await app.pressControl('Join the leaderboard');
  await members.submitHandle({ displayName: 'Nina', handle: createHandle() });
  await expect(members.getOwnRank()).toHaveAccessibleName(/, 10 points,/, SERVER_TIMEOUT);
});

test('a follow without a profile completes after a free handle is chosen', async ({
  app,
  members,
}) => {
  const [ava] = await storeProfiles([{ displayName: 'Ava' }]);
  await openCommunity(members, await createPremiumLogin());
  await members.openMember(ava);
  await app.pressControl('Follow Ava');
  await members.submitHandle({ displayName: 'Nina', handle: ava.handle });
  await expect(app.getText('That handle is taken')).toBeVisible();
  await members.submitHandle({ displayName: 'Nina', handle: createHandle() });
  await expect(app.getAll('follower-count')).toHaveText('1', SERVER_TIMEOUT);
});

test('an edited profile and a changed handle reach the server', async ({ app, members }) => {
  const [login, handle] = [await createMemberLogin({ displayName: 'Nina' }), createHandle()];
  await openCommunity(members, login);
  await app.pressControl('Your profile');
  await app.pressControl('Edit profile');
  await app.fillField('Bio', 'Slow blues');
  await app.pressControl('Change handle');
  await app.fillField('Handle', handle.toUpperCase());
  await app.pressControl('Change handle');
  await app.pressControl('Save');
  await expect
    .poll(() => readDocument(`profiles/${login.uid}`))
    .toMatchObject({ handle, bio: 'Slow blues' });
});

test('a follow made offline is sent after reconnecting', async ({ app, members }) => {
  const login = await createMemberLogin({ displayName: 'Nina' });
  await openCommunity(members, login);
  await members.selectSegment('Leaderboard');
  await app.pressControl(/, Theo, 1,615 points$/);
  await app.getControl('Theo', 'heading').waitFor();
  await restartOffline(app);
  await members.openTab();
  await members.selectSegment('Leaderboard');
  await app.pressControl(/, Theo, 1,615 points$/);
  await app.pressControl('Follow Theo');
  await expect(app.getText('1 change will be sent')).toBeVisible(SERVER_TIMEOUT);
  await restoreConnection(app);
  await expect.poll(() => readFollow(login, { uid: 'sampleTheo' }), SERVER_TIMEOUT).toBeDefined();
});

test('a block ends the follows in both directions', async ({ members }) => {
  const login = await createMemberLogin({ displayName: 'Nina' });
  const [ava] = await storeProfiles([{ displayName: 'Ava' }]);
  await Promise.all([storeFollow(login, ava), storeFollow(ava, login)]);
  await openCommunity(members, login);
  await members.openMember(ava);
  await members.blockOpenMember();
  await expect
    .poll(() => Promise.all([readFollow(login, ava), readFollow(ava, login)]), SERVER_TIMEOUT)
    .toEqual([undefined, undefined]);
});

test('an unblocked player can be followed', async ({ app, members }) => {
  const login = await createMemberLogin({ displayName: 'Nina' });
  const [ava] = await storeProfiles([{ displayName: 'Ava' }]);
  await openCommunity(members, login);
  await members.openMember(ava);
  await members.blockOpenMember();
  await app.pressControl('Unblock');
  await app.pressControl('Follow Ava');
  await expect(app.getAll('follower-count')).toHaveText('1', SERVER_TIMEOUT);
});

test('Undo restores a follow that was removed from the list', async ({ app, members }) => {
  const login = await createMemberLogin({ displayName: 'Nina' });
  const [ava] = await storeProfiles([{ displayName: 'Ava' }]);
  await storeFollow(login, ava);
  await openCommunity(members, login);
  await app.pressControl('Your profile');
  await app.pressControl('Following 1');
  await app.pressControl('Unfollow Ava');
  await app.pressControl('Undo');
  await expect(app.getControl('Unfollow Ava')).toBeVisible();
  await expect.poll(() => app.readRecords('outbox'), SERVER_TIMEOUT).toEqual([]);
  expect(await readFollow(login, ava)).toBeDefined();
});

test('a report of a profile reaches the server', async ({ app, members }) => {
  const [ava] = await storeProfiles([{ displayName: 'Ava' }]);
  const reports = getAdminFirestore().collection('reports').where('targetId', '==', ava.uid);
  await openCommunity(members, await createPremiumLogin());
  await members.openMember(ava);
  await app.pressControl('More');
  await app.pressInSheet('Report');
  await app.pressInSheet('Spam or advertising');
  await expect.poll(async () => (await reports.get()).size, SERVER_TIMEOUT).toBe(1);
});

test('a user whose plan lapsed removes a follow from Settings', async ({ app, members }) => {
  const login = await createLapsedMemberLogin({ displayName: 'Nina' });
  const [ava] = await storeProfiles([{ displayName: 'Ava' }]);
  await storeFollow(login, ava);
  await app.launch();
  await members.account.signInFromSettings(login);
  await app.pressControl('Players you follow');
  await app.pressControl('Unfollow a player');
  await expect.poll(() => readFollow(login, ava)).toBeUndefined();
});

import { createPremiumLogin } from '../support/accountFixtures';
import { restartOffline } from '../support/backendFaults';
import { defineScreenshots } from '../support/defineScreenshots';
import { dismissToast } from '../support/dismissToast';
import {
  createHandle,
  createLapsedMemberLogin,
  createMemberLogin,
  deleteProfiles,
  storeFollow,
  storeProfiles,
} from '../support/memberFixtures';
import { MembersPage } from '../support/MembersPage';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Montgomery';
const SAMPLE_FOLLOWEES = [{ uid: 'sampleIris' }, { uid: 'sampleOmar' }];

async function openCommunity({ app, launch }, login) {
  const members = new MembersPage(app);
  await launch({ tier: 'premium' });
  await members.signIn(login);
  return members;
}

/** Replaces the device's copy of the leaderboard, since the shared backend always has many players. */
function storeLeaderboardCache(page, { uid }, profiles) {
  return page.evaluate(
    ([prefix, records]) => {
      for (const key of Object.keys(localStorage))
        if (key.startsWith(prefix)) localStorage.removeItem(key);
      for (const record of records)
        localStorage.setItem(prefix + record.id, JSON.stringify(record));
    },
    [`strumcue/queryCache/${uid}/leaderboard/`, [...profiles, { id: '__result__' }]],
  );
}

defineScreenshots('choosing a handle', async (scenario) => {
  const { app, capture } = scenario;
  const members = await openCommunity(scenario, await createPremiumLogin());
  await app.pressControl('Your profile');
  await app.getControl('Choose a handle').waitFor();
  await capture('members-no-profile');
  await app.pressControl('Back');
  await members.selectSegment('Leaderboard');
  await app.getControl('Join the leaderboard').waitFor();
  await capture('members-leaderboard-no-handle');
  await app.pressControl('Join the leaderboard');
  await capture('members-handle');
  await members.submitHandle({ displayName: LONG_NAME, handle: 'ava' });
  await app.getText('That handle is taken').waitFor();
  await capture('members-handle-taken');
});

defineScreenshots('leaderboard and profiles', async (scenario) => {
  const { app, capture } = scenario;
  const login = await createMemberLogin({
    displayName: 'Nina',
    handle: createHandle('nina'),
    points: 80,
    bio: 'Slow blues and campfire songs.',
  });
  const [longNamed] = await storeProfiles([
    { displayName: LONG_NAME, handle: createHandle('featherstones') },
  ]);
  for (const followee of [...SAMPLE_FOLLOWEES, longNamed]) await storeFollow(login, followee);
  const members = await openCommunity(scenario, login);
  await members.selectSegment('Leaderboard');
  await members.getOwnRank().waitFor();
  await capture('members-leaderboard');
  await app.pressControl(/, Ava, 1,840 points$/);
  await members.getTitles().first().waitFor();
  await capture('members-profile');
  await app.pressControl('More');
  await capture('members-profile-menu');
  await app.pressInSheet('Block');
  await app.getControl('Block player').waitFor();
  await capture('members-block');
  await app.pressInSheet('Block player');
  await capture('members-profile-blocked');
  await app.pressControl('Back');
  await members.getOwnRank().click();
  await app.getControl('Share a song').waitFor();
  await capture('members-own-profile');
  await app.pressControl('Edit profile');
  await capture('members-edit');
  await app.pressControl('Change handle');
  await capture('members-handle-change');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl('Following 3');
  await app.getControl('Unfollow Iris').waitFor();
  await capture('members-following');
  await app.pressControl('Unfollow Iris');
  await app.getControl('Undo').waitFor();
  await capture('members-unfollowed');
  await dismissToast(app);
  await app.pressControl(`${LONG_NAME}, @${longNamed.handle}`);
  await app.getText('Nothing shared yet').waitFor();
  await capture('members-profile-long-name');
  await deleteProfiles([longNamed]);
  await app.getText('This player has left').waitFor();
  await capture('members-profile-left');
  await app.pressControl('Go back');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl('Settings');
  await app.pressControl('Blocked players');
  await app.getControl('Unblock Ava').waitFor();
  await capture('members-blocked');
});

defineScreenshots('leaderboard offline', async (scenario) => {
  const { app, capture } = scenario;
  const login = await createMemberLogin({ displayName: 'Nina', points: 20 });
  const members = await openCommunity(scenario, login);
  await members.selectSegment('Leaderboard');
  await members.getOwnRank().waitFor();
  await members.selectSegment('Latest');
  await storeLeaderboardCache(app.page, login, [
    { id: login.uid, handle: login.handle, displayName: 'Nina', points: 20 },
    { id: 'uncached', handle: 'max', displayName: LONG_NAME, points: 20 },
  ]);
  await restartOffline(app);
  await members.openTab();
  await members.selectSegment('Leaderboard');
  await app.getText('You’re offline').waitFor();
  await capture('members-leaderboard-tied-offline');
  await app.pressControl(`1st, ${LONG_NAME}, 20 points`);
  await app.getText('to see this profile').waitFor();
  await capture('members-profile-offline');
});

defineScreenshots('community after the plan lapsed', async ({ app, launch, capture }) => {
  const login = await createLapsedMemberLogin({ displayName: 'Nina' });
  for (const followee of SAMPLE_FOLLOWEES) await storeFollow(login, followee);
  await launch();
  await new MembersPage(app).account.signInFromSettings(login);
  await app.getControl('Blocked players').scrollIntoViewIfNeeded();
  await capture('members-settings');
  await app.pressControl('Blocked players');
  await app.getText('Nobody is blocked').waitFor();
  await capture('members-blocked-empty');
  await app.pressControl('Back');
  await app.pressControl('Players you follow');
  await app.getControl('Unfollow a player').waitFor();
  await capture('members-following-lapsed');
  await app.pressControl('Back');
  await app.pressControl('Your profile and shares');
  await app.getControl('See Premium').waitFor();
  await capture('members-own-profile-lapsed');
});

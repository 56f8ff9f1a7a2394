import { createLogin } from '../support/accountFixtures';
import { delayFirestore, denyFirestoreAccess } from '../support/backendFaults';
import { CommunityPage } from '../support/CommunityPage';
import { defineScreenshots } from '../support/defineScreenshots';
import { createTestSong } from '../support/songFixtures';

defineScreenshots('signed out, loading and refused', async ({ app, launch, capture }) => {
  const community = new CommunityPage(app);
  const login = await createLogin();
  await denyFirestoreAccess(login);
  await launch({ tier: 'premium', songs: [createTestSong()] });
  await app.pressControl('Options for Test song');
  await app.pressInSheet('Share with Community');
  await capture('members-signed-out');
  await app.pressControl('Back');

  await app.pressControl('Learn', 'tab');
  await app.pressControl('Teachers');
  await app.pressControl('Already joined? Sign in');
  const resumeRequests = await delayFirestore(app);
  await community.account.completeSignIn(login);
  await capture('join-teachers-loading');
  resumeRequests();
  await app.getText('We could not load your teachers').waitFor();
  await capture('join-teachers-error');
  await app.pressControl('Back');

  await app.pressControl('Teach', 'tab');
  await app.getText('We could not load your students').waitFor();
  await capture('teach-error');
  await community.openTab();
  await app.getText('We could not load arrangements').waitFor();
  await capture('community-error');
  await community.selectSegment('Leaderboard');
  await app.getText('We could not load the leaderboard').waitFor();
  await capture('members-leaderboard-error');
  await app.pressControl('Your profile');
  await app.getText('We could not load this profile').waitFor();
  await capture('members-profile-error');
});

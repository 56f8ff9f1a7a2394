import { TEST_LOGINS } from '../../dev/backend/testLogins';
import { createPremiumLogin } from '../support/accountFixtures';
import { expect } from '../support/AppPage';
import { createUniqueWord, storeArrangement } from '../support/arrangementFixtures';
import { restartOffline } from '../support/backendFaults';
import { CommunityPage } from '../support/CommunityPage';
import { defineScreenshots } from '../support/defineScreenshots';
import { createMemberLogin, storeProfiles } from '../support/memberFixtures';
import { createSampleSongs, createTestSong } from '../support/songFixtures';

const SEEDED_LOGIN = TEST_LOGINS.find(({ email }) => email.startsWith('premium@'));

defineScreenshots('community feed', async ({ app, launch, capture }) => {
  const community = new CommunityPage(app);
  await launch({ tier: 'premium' });
  await community.openTab();
  await capture('community-signed-out');
  await community.signIn(SEEDED_LOGIN);
  await community.getTitles().first().waitFor();
  await capture('community-latest');
  await community.searchFor('a');
  await app.getControl('Players', 'heading').waitFor();
  await capture('community-search');
  await community.searchFor('qqq');
  await app.getText('Nothing matches').waitFor();
  await capture('community-search-empty');
  await community.selectSegment('Following');
  await app.pressControl('Scarborough Fair');
  await app.getChartChords().first().waitFor();
  await capture('community-arrangement');
  await app.pressControl('Report this arrangement');
  await capture('community-report');
  await restartOffline(app);
  await community.openTab();
  await community.selectSegment('Following');
  await app.pressControl('Copy to library: Red River Valley');
  await app.getText('1 change will be sent').waitFor();
  await capture('community-offline');
  await community.searchFor('river');
  await app.getText('Connect to the internet').waitFor({ timeout: 30000 });
  await capture('community-offline-empty');
});

defineScreenshots('community sharing', async ({ app, launch, capture }) => {
  const community = new CommunityPage(app);
  await launch({
    tier: 'premium',
    songs: [...createSampleSongs(), createTestSong({ title: 'Poem', chordPro: 'Only words' })],
  });
  await community.signIn(await createMemberLogin({ displayName: 'Noor' }));
  await community.selectSegment('Following');
  await app.getText('Follow a few players').waitFor();
  await capture('community-following-empty');
  await app.pressControl('Share an arrangement');
  await app.getControl('Poem').waitFor();
  await capture('community-choose-song');
  await app.pressControl('Poem');
  await capture('community-share-refused');
  await app.pressControl('Back');
  await app.pressControl('Amazing Grace');
  await capture('community-share-chords');
  await app.pressControl('With lyrics', 'radio');
  await capture('community-share-lyrics');
  await app.pressControl('Chords only', 'radio');
  await app.pressControl('Share publicly');
  await community.selectSegment('Latest');
  await app.getControl('Unshare Amazing Grace').waitFor();
  await capture('community-shared');
  await app.pressControl('Unshare Amazing Grace');
  await capture('community-unshare');
  await app.pressInSheet('Unshare');
  await expect.poll(() => app.readRecords('outbox')).toEqual([]);
});

defineScreenshots('community problems', async ({ app, launch, capture }) => {
  const community = new CommunityPage(app);
  const word = createUniqueWord();
  const title = `The Extraordinarily Long Ballad of the Lighthouse Keeper’s Daughter ${word}`;
  const [owner] = await storeProfiles([{ displayName: 'Bartholomew Featherstonehaugh-Smythe' }]);
  const reference = await storeArrangement(owner, {
    title,
    chordPro:
      '[F#m7b5]Round and [B7sus4]round the lantern turns, and [Emaj7]round it turns again x9999',
    copies: 12345,
    createdAtMs: Date.UTC(2026, 8, 28),
  });
  await launch({ tier: 'premium' });
  await community.signIn(await createPremiumLogin());
  await app.pressControl('Share an arrangement');
  await app.getText('First, your handle').waitFor();
  await capture('community-needs-handle');
  await app.pressControl('Back');
  await community.searchFor(word);
  await expect(community.getTitles()).toHaveText([title]);
  await capture('community-long-names');
  await app.pressControl(title);
  await capture('community-unbuildable');
  await reference.delete();
  await app.getText('No longer shared').waitFor();
  await capture('community-no-longer-shared');
});

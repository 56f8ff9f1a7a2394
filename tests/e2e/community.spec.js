import { PAGE_SIZE } from '../../src/lib/arrangements/queries';
import { createPremiumLogin } from '../support/accountFixtures';
import { expect, test as appTest } from '../support/AppPage';
import {
  createUniqueWord,
  readDocuments,
  storeArrangement,
  storeBlock,
} from '../support/arrangementFixtures';
import { restartOffline, restoreConnection } from '../support/backendFaults';
import { CommunityPage } from '../support/CommunityPage';
import {
  createMemberLogin,
  createLapsedMemberLogin,
  storeFollow,
  storeProfiles,
} from '../support/memberFixtures';
import { createTestSong } from '../support/songFixtures';
import { provideStudentDevice } from '../support/StudentPage';

// The emulator runs one function at a time for all tests, so a trigger can be late.
const SERVER_TIMEOUT = { timeout: 45000 };

const test = appTest.extend({
  community: ({ app }, provideFixture) => provideFixture(new CommunityPage(app)),
  secondDevice: provideStudentDevice,
});
test.describe.configure({ timeout: 120000 });

const createSong = () =>
  createTestSong({
    title: `Ballad ${createUniqueWord()}`,
    chordPro: '# private remark\n[G]Down by the [C]river[D]side',
    originalKey: 'G',
    capo: 2,
  });

async function launchAsMember(community, storedData) {
  const member = await createMemberLogin({ displayName: 'Maya' });
  await community.app.launch({ tier: 'premium', ...storedData });
  await community.signIn(member);
  return member;
}

async function storeSharedSong(fields) {
  const [owner] = await storeProfiles([{ displayName: 'Ava' }]);
  const word = createUniqueWord();
  const title = `Ballad ${word}`;
  return { owner, word, title, reference: await storeArrangement(owner, { title, ...fields }) };
}

test('acceptance check 10: Community offers Premium to a Pro user, also from a song', async ({
  app,
}) => {
  await app.launch({ tier: 'pro', songs: [createTestSong()] });
  await app.pressControl(/^Community/, 'tab');
  await expect(app.getControl('Premium', 'radio')).toBeChecked();
  await app.restart();
  await app.pressControl('Options for Test song');
  await app.pressInSheet('Share with Community');
  await expect(app.getControl('Premium', 'radio')).toBeChecked();
});

test('share, follow, copy and points across two devices', async ({
  app,
  community,
  secondDevice,
}) => {
  const song = createSong();
  const handle = createUniqueWord();
  await app.launch({ tier: 'premium', songs: [song] });
  await community.signIn(await createPremiumLogin());
  await app.pressControl('Share an arrangement');
  await app.pressControl('Choose a handle');
  await app.fillField(/name/i, 'Ava');
  await app.fillField('Handle', handle);
  await app.pressControl('Create my profile');
  await app.getControl(song.title).click(SERVER_TIMEOUT);
  await app.pressControl('With lyrics', 'radio');
  await expect(app.getText(`This becomes public as @${handle}`)).toBeVisible();
  await app.pressControl('Share publicly');

  const otherApp = secondDevice.app;
  const otherCommunity = new CommunityPage(otherApp);
  await launchAsMember(otherCommunity);
  await otherCommunity.searchFor(`@${handle}`);
  await otherApp.getControl('Players', 'heading').waitFor();
  await otherApp.pressControl('Follow Ava');
  await otherCommunity.selectSegment('Following');
  await expect(otherCommunity.getTitles()).toHaveText([song.title], SERVER_TIMEOUT);
  await otherApp.pressControl(song.title);
  await otherApp.pressControl(`Copy to library: ${song.title}`);
  await otherApp.pressControl(`In your library: ${song.title}`);
  await otherApp.getControl('Play').waitFor();
  await otherApp.expectChartToStartWith(['F', 'B♭', 'C']);
  await expect(otherApp.getText('Sounds in G · Capo 2')).toBeVisible();

  await app.pressControl('Your profile');
  await expect(community.getCard(song.title)).toContainText('1 copy', SERVER_TIMEOUT);
  await app.pressControl('Back');
  await community.selectSegment('Leaderboard');
  await expect(app.getText(/^5\s*pts$/)).toBeVisible();
});

test('sharing again updates the one arrangement, and unsharing removes it', async ({
  app,
  community,
}) => {
  const song = createSong();
  const { uid } = await launchAsMember(community, { songs: [song] });
  const readTexts = async () =>
    (await readDocuments('arrangements', 'ownerId', uid)).map(({ chordPro }) => chordPro);
  await community.openSharePreview(song.title);
  await app.pressControl('Share publicly');
  await expect.poll(readTexts).toEqual([expect.stringMatching(/^[|[\] /A-Gb]+$/)]);

  await community.openSharePreview(song.title);
  await app.pressControl('With lyrics', 'radio');
  await app.pressControl('Update shared version');
  await expect.poll(readTexts).toEqual(['[F]Down by the [Bb]river[C]side']);

  await app.pressControl('Your profile');
  await app.pressControl(`Unshare ${song.title}`);
  await app.pressInSheet('Unshare');
  await expect(app.getText('You have shared nothing yet')).toBeVisible();
  await expect.poll(readTexts).toEqual([]);
});

test('search ignores case and accents, and pages to the oldest result', async ({
  app,
  community,
  page,
}) => {
  const [owner] = await storeProfiles([{ displayName: 'Ava' }]);
  const word = createUniqueWord();
  for (let index = 0; index <= PAGE_SIZE; index += 1)
    await storeArrangement(owner, { title: `Été ${word} ${index}`, createdAtMs: 1000 + index });
  await launchAsMember(community);
  await community.searchFor(`ETE ${word}`);
  await community.getCard(`${word} ${PAGE_SIZE}`).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(community.getCard(`${word} 0`)).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(app.getControl('Show more')).toBeHidden();
});

test('a malformed document is left out, and an unbuildable chart says why', async ({
  app,
  community,
}) => {
  const { owner, word, title } = await storeSharedSong({ chordPro: '[G]Again x9999' });
  await storeArrangement(owner, { title: `Broken ${word}`, chordPro: { text: 1 }, capo: 'two' });
  await launchAsMember(community);
  await community.searchFor(word);
  await expect(community.getTitles()).toHaveText([title]);
  await app.pressControl(title);
  await expect(app.getText('A part can repeat up to 32 times')).toBeVisible();
});

test('the stored feed opens offline, and a copy counts after reconnecting', async ({
  app,
  community,
}) => {
  const { owner, title } = await storeSharedSong();
  await storeFollow(await launchAsMember(community), owner);
  await community.selectSegment('Following');
  await expect(community.getTitles()).toHaveText([title], SERVER_TIMEOUT);

  await restartOffline(app);
  await community.openTab();
  await community.selectSegment('Following');
  await app.pressControl(`Copy to library: ${title}`);
  await expect(app.getText('1 change will be sent')).toBeVisible(SERVER_TIMEOUT);
  expect(await app.readRecords('songs')).toMatchObject([{ title }]);

  await restoreConnection(app);
  await expect(community.getCard(title)).toContainText('1 copy', SERVER_TIMEOUT);
  await expect(app.getText('You’re offline')).toBeHidden();
});

test('a report reaches the server', async ({ app, community }) => {
  const { word, title, reference } = await storeSharedSong();
  await launchAsMember(community);
  await community.searchFor(word);
  await expect(community.getTitles()).toHaveText([title]);
  await app.pressControl(title);
  await app.pressControl('Report this arrangement');
  await app.pressInSheet('Spam or advertising');
  await expect
    .poll(() => readDocuments('reports', 'targetId', reference.id), SERVER_TIMEOUT)
    .toMatchObject([{ reason: 'spam' }]);
});

test('blocking a player hides their arrangements', async ({ app, community }) => {
  const { owner, word, title } = await storeSharedSong();
  const { uid } = await launchAsMember(community);
  await community.searchFor(word);
  await expect(community.getTitles()).toHaveText([title]);
  await storeBlock({ uid }, owner);
  await expect(app.getText('Nothing matches')).toBeVisible();
});

test('an arrangement can be unshared from Settings after the plan has lapsed', async ({
  app,
  community,
}) => {
  const member = await createLapsedMemberLogin({ displayName: 'Maya' });
  await storeArrangement(member, { title: 'Old ballad' });
  await app.launch();
  await community.account.signInFromSettings(member);
  await app.pressControl('Your profile and shares');
  await app.pressControl('Unshare Old ballad');
  await app.pressInSheet('Unshare');
  await expect.poll(() => readDocuments('arrangements', 'ownerId', member.uid)).toEqual([]);
});

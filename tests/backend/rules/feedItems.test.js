import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { LOCKED_PLANS, PREMIUM_PLANS, setUpRules } from '../support/setUpRules';

const PATH = 'feedItems/ann_1';
const FEED_ITEM = { followerId: 'ann', ownerId: 'bob', arrangementId: '1' };

const rules = setUpRules();

const listFeedItems = (client) => client.list('feedItems', ['followerId', '==', 'ann']);

beforeEach(() =>
  Promise.all([
    rules.setPlan('ann', 'premium'),
    rules.setPlan('bob', 'premium'),
    rules.seedDocuments({ [PATH]: FEED_ITEM }),
  ]),
);

it.each(PREMIUM_PLANS)('allows the follower a list with plan %s', async (plan) => {
  await rules.setPlan('ann', plan);
  await assertSucceeds(listFeedItems(rules.ann));
});

it.each(LOCKED_PLANS)('denies the follower a list with plan %s', async (plan) => {
  await rules.setPlan('ann', plan);
  await assertFails(listFeedItems(rules.ann));
});

it('denies another user a list', () => assertFails(listFeedItems(rules.bob)));

it.each(['ann', 'bob'])('denies creation by %s', (name) =>
  assertFails(rules[name].set('feedItems/ann_2', FEED_ITEM)),
);

it.each(['ann', 'bob'])('denies deletion by %s', (name) => assertFails(rules[name].delete(PATH)));

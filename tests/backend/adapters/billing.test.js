import { createLogin, createStorePurchase } from '../../support/accountFixtures';
import {
  startDevice,
  startListeningDevice,
  startSignedInDevice,
  stopDevices,
  waitUntil,
} from './startDevice';

const waitForTier = (device, expectedTier) =>
  waitUntil(() => expect(device.getTier()).toBe(expectedTier));
const createOwnerOptions = () => ({
  controls: { storePurchases: [createStorePurchase('strumcue_pro_monthly')] },
});
const isPurchaseFinished = (device) => device.controls.getState().storePurchases[0].isFinished;

afterEach(stopDevices);

it('grants and finishes a purchase made without an account', async () => {
  const device = await startDevice();
  await device.purchaseTier('premium');
  expect([device.getTier(), isPurchaseFinished(device)]).toEqual(['premium', true]);
});

it('binds a signed-out purchase at sign-in and delivers it to another device', async () => {
  const login = await createLogin();
  const tablet = await startListeningDevice(login);
  await startSignedInDevice(login, createOwnerOptions());
  await waitForTier(tablet, 'pro');
});

it('drops the plan of an account at sign-out', async () => {
  const login = await createLogin();
  await startSignedInDevice(login, createOwnerOptions());
  const tablet = await startSignedInDevice(login);
  await waitForTier(tablet, 'pro');
  await tablet.signOut();
  expect(tablet.getTier()).toBe('free');
});

it('grants nothing to a second account for a bound purchase', async () => {
  const options = createOwnerOptions();
  await (await startSignedInDevice(await createLogin(), options)).restorePurchases();
  const device = await startSignedInDevice(await createLogin(), options);
  await expect(device.restorePurchases()).rejects.toMatchObject({ code: 'bound-elsewhere' });
  await waitForTier(device, 'free');
});

it.each(['refunded', 'expired'])('ends the plan once the purchase is %s', async (purchaseState) => {
  const device = await startDevice();
  await device.purchaseTier('pro');
  device.controls.setState({ purchaseState });
  await device.refreshEntitlement();
  expect(device.getTier()).toBe('free');
});

it('extends an expired plan at launch after a renewal', async () => {
  const entitlement = [{ id: 'current', value: { tier: 'pro', expiresAt: Date.now() - 1 } }];
  const device = await startDevice({ ...createOwnerOptions(), records: { entitlement } });
  expect(device.getTier()).toBe('pro');
});

it('leaves an unverified purchase unfinished and retries it on reconnection', async () => {
  const device = await startDevice({ controls: { purchaseState: 'unavailable' } });
  await expect(device.purchaseTier('pro')).rejects.toMatchObject({ code: 'verification-failed' });
  expect(isPurchaseFinished(device)).toBe(false);
  device.controls.setState({ purchaseState: 'active' });
  device.reconnect();
  await waitForTier(device, 'pro');
});

it('grants a pending purchase once the store approves it', async () => {
  const device = await startDevice({ controls: { purchaseOutcome: 'pending' } });
  expect(await device.purchaseTier('pro')).toBe('pending');
  device.controls.setState({ purchaseOutcome: 'purchased' });
  await waitForTier(device, 'pro');
});

it('keeps the stored plan if the store is unreachable', async () => {
  const device = await startDevice({ tier: 'pro', controls: { store: 'unreachable' } });
  expect(device.getTier()).toBe('pro');
});

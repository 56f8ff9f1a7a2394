import { z } from 'zod';
import { getQueryKey } from '../../../src/lib/remote/queries';
import { createLogin, createPremiumLogin } from '../../support/accountFixtures';
import { startSignedInDevice, stopDevices, waitUntil } from './startDevice';

const schema = z.object({ id: z.string(), blockedId: z.string(), createdAt: z.number() });
const getBlocksQuery = (device) => ({
  collection: 'blocks',
  schema,
  where: [['userId', '==', device.getAccount().uid]],
});

function enqueueBlock(device, blockedId, type = 'set') {
  const userId = device.getAccount().uid;
  const write = { type, collection: 'blocks', id: `${userId}_${blockedId}` };
  return device.stores.outbox.getState().enqueueChange({
    label: 'Block',
    writes: [{ ...write, initialFields: { userId, blockedId, createdAt: 1 } }],
  });
}

function observeQuery(device, query) {
  device.stores.queries.getState().observeQuery(query);
  return () => device.stores.queries.getState().resultsByKey.get(getQueryKey(query));
}

const getEntries = (device) => device.stores.outbox.getState().entries;
const waitUntilSent = (device) => waitUntil(() => expect(getEntries(device)).toEqual([]));
const readBlocks = async (device) =>
  (await device.stores.queries.getState().readQuery(getBlocksQuery(device))).documents;

afterEach(stopDevices);

it('delivers a write to the live query of another device, with the server time', async () => {
  const login = await createPremiumLogin();
  const [phone, tablet] = [await startSignedInDevice(login), await startSignedInDevice(login)];
  const getResult = observeQuery(tablet, getBlocksQuery(tablet));
  await waitUntil(() => expect(getResult().status).toBe('ready'));
  const startMs = Date.now();
  await enqueueBlock(phone, 'other');
  await waitUntil(() => expect(getResult().documents[0].createdAt).toBeGreaterThanOrEqual(startMs));
});

it('accepts a repeated set', async () => {
  const device = await startSignedInDevice(await createPremiumLogin());
  await enqueueBlock(device, 'other');
  await enqueueBlock(device, 'other');
  await waitUntilSent(device);
  expect(await readBlocks(device)).toHaveLength(1);
});

it('accepts a repeated delete', async () => {
  const device = await startSignedInDevice(await createPremiumLogin());
  for (const type of ['set', 'delete', 'delete']) await enqueueBlock(device, 'other', type);
  await waitUntilSent(device);
  expect(await readBlocks(device)).toEqual([]);
});

it('keeps a write that the rules refuse, with its message', async () => {
  const device = await startSignedInDevice(await createLogin());
  await enqueueBlock(device, 'other');
  await waitUntil(() => expect(getEntries(device)[0].errorMessage).toMatch('did not allow'));
});

it('fails a query that the rules refuse', async () => {
  const device = await startSignedInDevice(await createLogin());
  const getResult = observeQuery(device, { collection: 'profiles', schema });
  await waitUntil(() => expect(getResult().error?.code).toBe('not-allowed'));
});

import { z } from 'zod';
import { loadRemoteStores } from '../../../tests/support/loadRemoteStores';
import { getQueryKey } from '../../lib/remote/queries';

const QUERY = {
  collection: 'notes',
  schema: z.object({ id: z.string(), text: z.string() }),
  orderBy: ['text', 'asc'],
  cacheName: 'notes',
};
const NOTE = { id: 'a', text: 'first' };
const UNAVAILABLE = { code: 'unavailable' };
const DENIED = { code: 'permission-denied' };

let device;

const flushTasks = (durationMs = 1) => jest.advanceTimersByTimeAsync(durationMs);
const getResult = () => device.stores.queries.getState().resultsByKey.get(getQueryKey(QUERY));
const getEntries = () => device.stores.outbox.getState().entries;
const getListener = () =>
  device.server.observeQuery.mock.calls.findLast(([query]) => query === QUERY)[1];
const listCacheKeys = async () =>
  (await device.storage.getAllKeys()).filter((key) => key.includes('/notes/'));

async function observeNotes(documents) {
  device.stores.queries.getState().observeQuery(QUERY);
  if (documents) getListener().onChange(documents);
  await flushTasks();
}

async function enqueueNote({ id, ...fields }) {
  await device.stores.outbox
    .getState()
    .enqueueChange({ label: id, writes: [{ type: 'set', collection: 'notes', id, fields }] });
  await flushTasks();
}

async function restartDevice() {
  jest.clearAllTimers();
  device.stores = await device.restart();
  await flushTasks();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  device = await loadRemoteStores();
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('a live query', () => {
  it('omits a malformed document', async () => {
    await observeNotes([{ id: 'b', text: 7 }, NOTE]);
    expect(getResult().documents).toEqual([NOTE]);
  });

  it('sorts by orderBy', async () => {
    await observeNotes([NOTE, { id: 'b', text: 'earlier' }]);
    expect(getResult().documents.map(({ id }) => id)).toEqual(['b', 'a']);
  });

  it.each([[[NOTE]], [[]]])('shows the stored result %j after a restart', async (documents) => {
    await observeNotes([NOTE, { id: 'b', text: 'removed' }]);
    await observeNotes(documents);
    await restartDevice();
    await observeNotes();
    expect(getResult().documents).toEqual(documents);
  });

  it('keeps its documents while offline', async () => {
    await observeNotes([NOTE]);
    getListener().onOffline();
    expect(getResult()).toMatchObject({ status: 'offline', documents: [NOTE] });
  });

  it('restarts the connection at each reconnection while offline', async () => {
    await observeNotes([NOTE]);
    getListener().onOffline();
    device.reportConnection();
    device.reportConnection();
    expect(device.server.restartConnection).toHaveBeenCalledTimes(2);
  });

  it('removes its stored result when permission is denied', async () => {
    await observeNotes([NOTE]);
    getListener().onError(DENIED);
    await flushTasks();
    expect(await listCacheKeys()).toEqual([]);
  });

  it('removes its stored result at sign-out', async () => {
    await observeNotes([NOTE]);
    await device.stores.account.getState().signOut();
    await flushTasks();
    expect(await listCacheKeys()).toEqual([]);
  });
});

describe('the outbox', () => {
  it('shows a pending write in a query', async () => {
    device.server.sendWrite.mockRejectedValue(UNAVAILABLE);
    await observeNotes([]);
    await enqueueNote(NOTE);
    expect(getResult().documents).toEqual([NOTE]);
  });

  it('keeps an accepted write in a query until its snapshot', async () => {
    await observeNotes([]);
    await enqueueNote(NOTE);
    expect([getEntries(), getResult().documents]).toEqual([[], [NOTE]]);
  });

  it('hides a refused write from a query', async () => {
    device.server.sendWrite.mockRejectedValue(DENIED);
    await observeNotes([]);
    await enqueueNote(NOTE);
    expect(getResult().documents).toEqual([]);
  });

  it('sends pending entries in order after a restart', async () => {
    device.server.sendWrite.mockRejectedValue(UNAVAILABLE);
    for (const id of ['b', 'a']) await enqueueNote({ ...NOTE, id });
    device.server.sendWrite.mockReset();
    await restartDevice();
    expect(device.server.sendWrite.mock.calls.map(([{ id }]) => id)).toEqual(['b', 'a']);
  });

  it('sends a pending entry when the connection returns', async () => {
    device.server.sendWrite.mockRejectedValueOnce(UNAVAILABLE);
    await enqueueNote(NOTE);
    device.reportConnection();
    await flushTasks();
    expect(getEntries()).toEqual([]);
  });

  it('sends the entry behind a refused one', async () => {
    device.server.sendWrite.mockRejectedValueOnce(DENIED);
    for (const id of ['a', 'b']) await enqueueNote({ ...NOTE, id });
    expect(getEntries().map(({ label }) => label)).toEqual(['a']);
  });

  it('drops a refused write once its document is written again', async () => {
    device.server.sendWrite.mockRejectedValueOnce(DENIED);
    for (const text of ['old', 'new']) await enqueueNote({ ...NOTE, text });
    expect(getEntries()).toEqual([]);
  });

  it('keeps retrying while the server is unreachable', async () => {
    device.server.sendWrite.mockRejectedValue(UNAVAILABLE);
    await enqueueNote(NOTE);
    await flushTasks(3600000);
    expect(getEntries()[0].errorMessage).toBeNull();
  });

  it('refuses an entry that keeps failing while a query is live', async () => {
    device.server.sendWrite.mockRejectedValue(UNAVAILABLE);
    await observeNotes([]);
    await enqueueNote(NOTE);
    await flushTasks(60000);
    expect(getEntries()[0].errorMessage).toMatch('could not do that');
  });
});

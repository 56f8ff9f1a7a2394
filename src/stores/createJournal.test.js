import { createMemoryStorage } from '../../tests/support/createMemoryStorage';
import { createJournal } from './createJournal';

const LONG_JSON = JSON.stringify('x'.repeat(2000));
const SHORT_JSON = '"short"';

/** Returns a journal whose write of SHORT_JSON was committed just before the disk became full. */
async function createPendingWrite() {
  const storage = createMemoryStorage([['song', LONG_JSON]]);
  const journal = createJournal(storage, 'journal/');
  const { multiSet } = storage;
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(async (entries) => {
    await multiSet(entries);
    storage.maxTotalLength = 0;
  });
  await journal.writeEntries([{ key: 'song', json: SHORT_JSON, previousJson: LONG_JSON }]);
  return { storage, journal };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it('reads a committed value after a restart on a full disk', async () => {
  const { storage } = await createPendingWrite();
  const journal = createJournal(storage, 'journal/');
  await journal.recoverEntries();
  expect(await journal.readEntries(['song'])).toEqual([['song', SHORT_JSON]]);
});

it('leaves no pending value that could replace a later write', async () => {
  const { storage, journal } = await createPendingWrite();
  storage.maxTotalLength = Infinity;
  await journal.writeEntries([{ key: 'song', json: '"later"', previousJson: SHORT_JSON }]);
  expect([...storage.values]).toEqual([['song', '"later"']]);
});

it('removes a pending value with its key', async () => {
  const { storage, journal } = await createPendingWrite();
  await journal.removeKeys(['song']);
  expect(storage.values.size).toBe(0);
});

import { z } from 'zod';
import { createMemoryStorage } from '../../tests/support/createMemoryStorage';
import { createCollection } from './createCollection';
import { createDatabase } from './createDatabase';

const schema = z.object({ id: z.string(), value: z.number() });

function createFixture() {
  const storage = createMemoryStorage();
  const database = createDatabase({ storage });
  const onChange = jest.fn();
  const createSaver = (name) => {
    const collection = createCollection({ database, name, schema, onChange });
    return (id, value) => collection.saveRecords(() => [{ id, value }]);
  };
  return { storage, database, onChange, saveA: createSaver('a'), saveB: createSaver('b') };
}

const getStoredValues = (storage) =>
  Object.fromEntries(Array.from(storage.values, ([key, json]) => [key, JSON.parse(json).value]));

describe('runTransaction', () => {
  it('stores the writes to two collections', async () => {
    const { storage, database, saveA, saveB } = createFixture();
    await database.runTransaction([() => saveA('x', 1), () => saveB('y', 2)]);
    expect(getStoredValues(storage)).toEqual({ 'strumcue/a/x': 1, 'strumcue/b/y': 2 });
  });

  it('stores and publishes nothing when a later record is invalid', async () => {
    const { storage, database, onChange, saveA, saveB } = createFixture();
    await expect(
      database.runTransaction([() => saveA('x', 1), () => saveB('y', 'text')]),
    ).rejects.toThrow(z.ZodError);
    expect([storage.values.size, onChange.mock.calls.length]).toEqual([0, 0]);
  });

  it('stores nothing when an action rejects before it writes', async () => {
    const { storage, database, saveA } = createFixture();
    await expect(
      database.runTransaction([() => saveA('x', 1), () => Promise.reject(new Error('Invalid'))]),
    ).rejects.toThrow();
    expect(storage.values.size).toBe(0);
  });

  it('reverts a multiSet that failed after writing its entries', async () => {
    const { storage, database, saveA, saveB } = createFixture();
    await saveA('x', 1);
    const { multiSet } = storage;
    jest.spyOn(storage, 'multiSet').mockImplementationOnce(async (entries) => {
      await multiSet(entries);
      throw new Error('ENOSPC');
    });
    await expect(
      database.runTransaction([() => saveA('x', 2), () => saveB('y', 3)]),
    ).rejects.toMatchObject({ code: 'write-failed' });
    expect(getStoredValues(storage)).toEqual({ 'strumcue/a/x': 1 });
  });

  it('keeps a concurrent write out of a transaction that fails', async () => {
    const { storage, database, saveA, saveB } = createFixture();
    await Promise.allSettled([database.runTransaction([() => saveA('x', 'text')]), saveB('y', 2)]);
    expect(getStoredValues(storage)).toEqual({ 'strumcue/b/y': 2 });
  });
});

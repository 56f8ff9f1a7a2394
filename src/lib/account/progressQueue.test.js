import { createProgress } from '../../../tests/support/accountFixtures';
import { listQueuedProgress } from './progressQueue';

const indexById = (records) => new Map(records.map((record) => [record.id, record]));
const listQueuedIds = (local, acknowledged) =>
  listQueuedProgress(indexById(local), indexById(acknowledged)).map(({ id }) => id);

it('queues a record that the server has never acknowledged', () => {
  expect(listQueuedIds([createProgress('a', 50)], [])).toEqual(['a']);
});

it.each([
  [60, ['a']],
  [50, []],
  [40, []],
])('compares a local score of %i with an acknowledged 50', (score, expectedIds) => {
  expect(listQueuedIds([createProgress('a', score)], [createProgress('a', 50)])).toEqual(
    expectedIds,
  );
});

it('skips an id that Firestore cannot store', () => {
  expect(listQueuedIds([createProgress('a/b', 50)], [])).toEqual([]);
});

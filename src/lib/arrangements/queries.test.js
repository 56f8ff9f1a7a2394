import { findMissingIndex } from '../../../tests/support/findMissingIndex';
import * as queries from './queries';

const QUERY_ENTRIES = Object.entries(queries).filter(([name]) => name.endsWith('Query'));

it.each(QUERY_ENTRIES)('has the index for %s', (_, getQuery) => {
  expect(findMissingIndex(getQuery('argument'))).toBeNull();
});

it('searches handles without the @ sign and in lower case', () => {
  expect(queries.getHandleSearchQuery('@Ava_').where[0]).toEqual(['handle', '>=', 'ava_']);
});

it.each(['', '@', 'two words', 'é'])('searches no handle for "%s"', (searchText) => {
  expect(queries.getHandleSearchQuery(searchText)).toBeNull();
});

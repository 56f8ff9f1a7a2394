import { findMissingIndex } from '../../../tests/support/findMissingIndex';
import { listStudentQueries } from './queries';

it.each(listStudentQueries('uid'))('has the index for $cacheName', (query) => {
  expect(findMissingIndex(query)).toBeNull();
});

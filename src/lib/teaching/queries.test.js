import { findMissingIndex } from '../../../tests/support/findMissingIndex';
import * as queries from './queries';

it.each(Object.entries(queries))('%s has its index', (_, getQuery) => {
  expect(findMissingIndex(getQuery('uid'))).toBeNull();
});

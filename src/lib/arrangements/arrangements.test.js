import { z } from 'zod';
import { getArrangementId } from './arrangements';

it('derives an id in the form that the rules require', () => {
  expect(z.guid().safeParse(getArrangementId('ava', 'song')).success).toBe(true);
});

it('derives different ids for two owners of one song', () => {
  expect(getArrangementId('ava', 'song')).not.toBe(getArrangementId('theo', 'song'));
});

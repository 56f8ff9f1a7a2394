import { describeSyncStatus } from './describeSyncStatus';

const SYNCED_STATE = {
  isAllowed: true,
  status: 'idle',
  error: null,
  queuedCount: 0,
  lastSyncAt: 1,
};

it.each([
  ['synced', {}],
  ['queued', { queuedCount: 1 }],
  ['queued', { lastSyncAt: null }],
  ['syncing', { status: 'syncing', queuedCount: 1 }],
  ['offline', { status: 'offline', queuedCount: 1 }],
  ['revoked', { status: 'error', error: { code: 'drive-revoked' } }],
  ['paused', { isAllowed: false, status: 'offline' }],
])('returns kind "%s" for %j', (expectedKind, changes) => {
  expect(describeSyncStatus({ ...SYNCED_STATE, ...changes }).kind).toBe(expectedKind);
});

it('returns the message of a failure', () => {
  const error = { code: 'drive-full', message: 'Your drive is full.' };
  expect(describeSyncStatus({ ...SYNCED_STATE, status: 'error', error })).toMatchObject({
    kind: 'error',
    message: 'Your drive is full.',
  });
});

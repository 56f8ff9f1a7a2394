import { createStore } from 'zustand/vanilla';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createAccountError } from '../../lib/account/accountErrors';
import { createDatabase } from '../createDatabase';
import { createInviteStore } from './createInviteStore';

const CODE = 'K7M2QX9P';
const PREVIEW = { teacherName: 'Maya', studentName: 'Sam' };

async function loadInviteStore({ account = { uid: 'sam' }, services = createTestServices() } = {}) {
  const callFunction = jest.fn(async () => PREVIEW);
  const accountStore = createStore(() => ({
    account,
    requestServer: (runRequest) => runRequest({ callFunction }),
  }));
  const database = createDatabase(services);
  await database.open();
  const store = createInviteStore({ database, accountStore });
  await store.getState().loadState();
  return { ...store.getState(), getState: store.getState, callFunction, accountStore, services };
}

it('holds the preview of a submitted code', async () => {
  const { submitCode, getState } = await loadInviteStore();
  await submitCode(CODE);
  expect(getState()).toMatchObject({ preview: PREVIEW, isChecking: false });
});

it('holds the message of a refusal', async () => {
  const { submitCode, getState, callFunction } = await loadInviteStore();
  callFunction.mockRejectedValue(createAccountError('rate-limited'));
  await submitCode(CODE);
  expect(getState().errorMessage).toContain('Too many tries');
});

it('checks the code once, after the sign-in', async () => {
  const { submitCode, callFunction, accountStore } = await loadInviteStore({ account: null });
  await submitCode(CODE);
  accountStore.setState({ account: { uid: 'sam' } });
  expect(callFunction.mock.calls).toEqual([['previewInvite', { code: CODE }]]);
});

it('rejects a malformed link code without a request', async () => {
  const { receiveLinkCode, openInvite, callFunction } = await loadInviteStore();
  await receiveLinkCode('K7M');
  await openInvite();
  expect(callFunction).not.toHaveBeenCalled();
});

it('ignores a preview that arrives after the invite was discarded', async () => {
  const { submitCode, discardInvite, getState } = await loadInviteStore();
  await Promise.all([submitCode(CODE), discardInvite()]);
  expect(getState().preview).toBeNull();
});

it('reopens the code after a restart', async () => {
  const { submitCode, services } = await loadInviteStore();
  await submitCode(CODE);
  const { getState } = await loadInviteStore({ services });
  expect(getState()).toMatchObject({ code: CODE, shouldOpen: true });
});

it('does not reopen a discarded code after a restart', async () => {
  const { submitCode, discardInvite, services } = await loadInviteStore();
  await submitCode(CODE);
  await discardInvite();
  expect((await loadInviteStore({ services })).getState().shouldOpen).toBe(false);
});

import { deleteAccountData } from '../../../../functions/accounts/deleteAccountData';
import { fanOutArrangement } from '../../../../functions/arrangements/fanOut';
import { reportContent } from '../../../../functions/arrangements/reportContent';
import { createArrangementFixtures } from '../../support/createArrangementFixtures';
import { setUpServer } from '../../support/setUpServer';

const COLLECTIONS = ['arrangements', 'arrangementCopies', 'feedItems', 'reports'];

const server = setUpServer();
const {
  createMember,
  storeArrangement,
  deleteArrangement,
  storeFollow,
  requestCopy,
  readCopyCount,
  readPoints,
} = createArrangementFixtures(server);
let leaver;
let other;

const deleteLeaver = () => deleteAccountData(leaver, server.services);

async function shareFollowCopyAndReport(owner, reader) {
  await storeFollow(reader, owner);
  const arrangement = await storeArrangement(owner);
  await fanOutArrangement({ id: arrangement.id, after: arrangement }, server.services);
  await requestCopy(reader, arrangement);
  await server.call(reportContent, {
    caller: reader,
    data: { targetType: 'arrangement', targetId: arrangement.id, reason: 'spam' },
  });
}

beforeEach(async () => {
  [leaver, other] = await Promise.all([createMember(), createMember()]);
});

it('leaves no document that names the user', async () => {
  await shareFollowCopyAndReport(leaver, other);
  await shareFollowCopyAndReport(other, leaver);
  await deleteLeaver();
  expect(JSON.stringify(await Promise.all(COLLECTIONS.map(server.readCollection)))).not.toContain(
    leaver.uid,
  );
});

it('takes the user’s copy out of the owner’s copies and points once', async () => {
  const arrangement = await storeArrangement(other);
  await requestCopy(leaver, arrangement);
  await requestCopy(await createMember(), arrangement);
  await deleteLeaver();
  await deleteLeaver();
  expect([await readCopyCount(arrangement), await readPoints(other)]).toEqual([1, 5]);
});

it('keeps the copies of a later share, which never counted the user', async () => {
  const arrangement = await storeArrangement(other);
  await requestCopy(leaver, arrangement);
  await deleteArrangement(arrangement);
  await storeArrangement(other, { id: arrangement.id });
  await deleteLeaver();
  expect(await readCopyCount(arrangement)).toBe(0);
});

import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { writeDeletionMarker } from '../../../../functions/accounts/deletionMarker';
import { deleteArrangementData } from '../../../../functions/arrangements/deleteArrangementData';
import { reserveArrangementId } from '../../../../functions/arrangements/reserveArrangementId';
import { createArrangementFixtures } from '../../support/createArrangementFixtures';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const { storeArrangement, deleteArrangement } = createArrangementFixtures(server);
let owner;
let arrangement;

const createUser = () => ({ uid: randomUUID() });
const readReservation = () => server.readDocument(`arrangementIds/${arrangement.id}`);
const readArrangement = () => server.readDocument(`arrangements/${arrangement.id}`);
const sendShareEvent = (after) => reserveArrangementId({ id: after.id, after }, server.services);
const sendUnshareEvent = () =>
  reserveArrangementId({ id: arrangement.id, before: arrangement }, server.services);
const reuseId = (user) => storeArrangement(user, { id: arrangement.id });

beforeEach(async () => {
  owner = createUser();
  arrangement = await storeArrangement(owner, { createdAt: Timestamp.fromMillis(1000) });
});

it('reserves the id of a new arrangement', async () => {
  await sendShareEvent(arrangement);
  expect(await readReservation()).toEqual({ ownerId: owner.uid, sharedAt: arrangement.createdAt });
});

it('reserves the id at the unshare of an arrangement that has no reservation', async () => {
  await deleteArrangement(arrangement);
  await sendUnshareEvent();
  expect(await readReservation()).toMatchObject({ ownerId: owner.uid });
});

it('keeps an arrangement that its owner shared again', async () => {
  const secondShare = await reuseId(owner);
  await sendShareEvent(secondShare);
  await sendUnshareEvent();
  expect(await readArrangement()).toMatchObject({ ownerId: owner.uid });
});

describe('an arrangement that another user created before the reservation', () => {
  it('is deleted by the unshare event', async () => {
    await reuseId(createUser());
    await sendUnshareEvent();
    expect(await readArrangement()).toBeUndefined();
  });

  it('loses the id also if its own event arrives first', async () => {
    await sendShareEvent(await reuseId(createUser()));
    await sendUnshareEvent();
    expect(await readArrangement()).toBeUndefined();
    expect(await readReservation()).toMatchObject({ ownerId: owner.uid });
  });
});

describe('account deletion', () => {
  it('removes the reservation', async () => {
    await sendShareEvent(arrangement);
    await deleteArrangementData(owner.uid, server.services);
    expect(await readReservation()).toBeUndefined();
  });

  it('leaves no reservation after a late event', async () => {
    await writeDeletionMarker(owner.uid, server.services);
    await deleteArrangementData(owner.uid, server.services);
    await sendUnshareEvent();
    expect(await readReservation()).toBeUndefined();
  });
});

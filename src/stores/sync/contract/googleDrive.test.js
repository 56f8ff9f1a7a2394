import {
  setUpDriveFixture,
  startGoogleDriveFixture,
} from '../../../../tests/support/drives/driveFixtures';

const fixture = setUpDriveFixture(startGoogleDriveFixture);
const getDirectoryId = () => fixture.remote.getDirectoryIds()[0];
const getNames = ({ files }) => files.map(({ name }) => name).sort();

it('merges the files of a directory that another device created', async () => {
  await fixture.createFile('First.cho');
  const { id } = fixture.remote.createAppDirectory();
  fixture.remote.createFile({ name: 'Second.cho', text: '', parents: [id] });
  expect(getNames(await fixture.drive.list(fixture.cursor))).toEqual(['First.cho', 'Second.cho']);
});

it('creates files in the directory with the lowest id', async () => {
  fixture.remote.createAppDirectory();
  await fixture.drive.list(fixture.cursor);
  await fixture.createFile('Gate.cho');
  expect(fixture.server.requests.at(-1).body).toContain(fixture.remote.getDirectoryIds().sort()[0]);
});

it('finds the directory after the user renamed it', async () => {
  await fixture.createFile('Gate.cho');
  fixture.remote.updateFile(getDirectoryId(), { name: 'My charts' });
  expect(getNames(await fixture.createDrive().list(null))).toEqual(['Gate.cho']);
});

describe.each([
  ['trashed', (id) => fixture.remote.updateFile(id, { trashed: true })],
  ['deleted', (id) => fixture.remote.removeFile(id)],
])('after the user %s an item', (_, removeItem) => {
  it('answers with a complete listing if it was the directory', async () => {
    await fixture.createFile('Gate.cho');
    removeItem(getDirectoryId());
    expect(await fixture.drive.list(fixture.cursor)).toMatchObject({ files: [], isComplete: true });
  });

  it('uploads into a new directory if it was the directory', async () => {
    removeItem(getDirectoryId());
    await fixture.createFile('Gate.cho');
    expect(getNames(await fixture.drive.list(null))).toEqual(['Gate.cho']);
  });

  it('rejects an upload to it with drive-not-found', async () => {
    const { id, name } = await fixture.createFile('Gate.cho');
    removeItem(id);
    await expect(fixture.drive.upload({ id, name, text: '' })).rejects.toMatchObject({
      code: 'drive-not-found',
    });
  });
});

it.each([{ trashed: true }, { parents: ['root'] }])(
  'reports a file with %j as removed',
  async (changes) => {
    const { id } = await fixture.createFile('Gate.cho');
    fixture.remote.updateFile(id, changes);
    expect(await fixture.drive.list(fixture.cursor)).toMatchObject({ files: [], removedIds: [id] });
  },
);

it('keeps the revision of a renamed file', async () => {
  const { id, revision } = await fixture.createFile('Gate.cho');
  fixture.remote.updateFile(id, { name: 'Door.cho' });
  expect((await fixture.drive.list(fixture.cursor)).files).toMatchObject([
    { name: 'Door.cho', revision },
  ]);
});

it('restarts a listing whose page token is rejected', async () => {
  for (const name of ['a', 'b', 'c']) await fixture.createFile(name);
  // The requests are the start token, the directory search, page 1 and page 2.
  fixture.server.faults.push(null, null, null, { status: 400 });
  expect(getNames(await fixture.drive.list(null))).toEqual(['a', 'b', 'c']);
});

it.each([
  ['appNotAuthorizedToFile', 'drive-rejected'],
  ['dailyLimitExceeded', 'drive-limit'],
])('rejects a 403 for %s with %s', async (reason, code) => {
  fixture.server.faults.push({ status: 403, body: { error: { errors: [{ reason }] } } });
  await expect(fixture.createFile('Gate.cho')).rejects.toMatchObject({ code });
});

it('keeps the grant of the other devices on a disconnect', async () => {
  await fixture.drive.disconnect();
  expect(fixture.server.oauth.hasGrant()).toBe(true);
});

describe('when a computer saves between the revision check and the write', () => {
  async function createRacedFile(...texts) {
    const { id, name, revision } = await fixture.createFile('Gate.cho');
    for (const text of texts) fixture.remote.saveBeforeNextWrite(() => text);
    return { id, name, expectedRevision: revision };
  }

  it('rejects the upload and restores that save', async () => {
    const file = await createRacedFile('computer');
    await expect(fixture.drive.upload({ ...file, text: 'phone' })).rejects.toMatchObject({
      code: 'drive-changed',
    });
    expect(await fixture.drive.download(file.id)).toBe('computer');
  });

  it('restores a second save that races with the restore', async () => {
    const file = await createRacedFile('first', 'second');
    await expect(fixture.drive.upload({ ...file, text: 'phone' })).rejects.toMatchObject({
      code: 'drive-changed',
    });
    expect(await fixture.drive.download(file.id)).toBe('second');
  });

  it('rejects the removal and takes the file out of the trash', async () => {
    const file = await createRacedFile('computer');
    await expect(fixture.drive.remove(file)).rejects.toMatchObject({ code: 'drive-changed' });
    expect(getNames(await fixture.drive.list(null))).toEqual(['Gate.cho']);
  });
});

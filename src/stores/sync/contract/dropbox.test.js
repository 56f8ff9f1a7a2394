import {
  setUpDriveFixture,
  startDropboxFixture,
} from '../../../../tests/support/drives/driveFixtures';

const fixture = setUpDriveFixture(startDropboxFixture);

it('answers a reset cursor with a complete listing', async () => {
  const file = await fixture.createFile('Gate.cho');
  fixture.remote.resetCursors();
  expect(await fixture.drive.list(fixture.cursor)).toMatchObject({
    files: [file],
    isComplete: true,
  });
});

it('waits for retry_after in the body of a 429', async () => {
  fixture.server.faults.push(fixture.remote.rateLimitAnswer);
  await fixture.createFile('Gate.cho');
  expect(fixture.waitForDelay).toHaveBeenCalledWith(3000);
});

it.each(['Thumbs.db', 'Trailing space ', 'AC/DC.cho'])(
  'rejects the name %j with drive-rejected',
  async (name) => {
    await expect(fixture.createFile(name)).rejects.toMatchObject({ code: 'drive-rejected' });
  },
);

it('rejects the download of restricted content with drive-rejected', async () => {
  fixture.server.faults.push({
    status: 409,
    body: { error: { '.tag': 'path', path: { '.tag': 'restricted_content' } } },
  });
  await expect(fixture.drive.download('/gate.cho')).rejects.toMatchObject({
    code: 'drive-rejected',
  });
});

it('recreates a removed file with the case of its name', async () => {
  const { id, name } = await fixture.createFile('Gate.cho');
  fixture.remote.removeFile(id);
  expect(await fixture.drive.upload({ id, name, text: '' })).toMatchObject({
    id,
    name: 'Gate.cho',
  });
});

it('revokes the token on a disconnect', async () => {
  await fixture.drive.disconnect();
  expect(fixture.server.oauth.hasGrant()).toBe(false);
});

it('keeps the token of a connection that starts during a disconnect', async () => {
  fixture.server.faults.push({ status: 503 }, { status: 503 });
  await Promise.all([fixture.drive.disconnect(), fixture.drive.connect()]);
  await expect(fixture.drive.list(null)).resolves.toMatchObject({ isComplete: true });
});

// The adapters' tests live under src/stores because only the "logic" Jest project has Node's fetch.
import {
  createFakeFixture,
  setUpDriveFixture,
  startDropboxFixture,
  startGoogleDriveFixture,
} from '../../../../tests/support/drives/driveFixtures';

describe.each([
  ['the fake Dropbox', () => createFakeFixture({ hasUniqueNames: true }), true],
  ['the fake Google Drive', () => createFakeFixture({ hasUniqueNames: false }), false],
  ['Dropbox', startDropboxFixture, true],
  ['Google Drive', startGoogleDriveFixture, false],
])('DriveSync on %s', (_, startFixture, hasUniqueNames) => {
  const fixture = setUpDriveFixture(startFixture);
  const { createFile } = fixture;

  it('lists an empty directory as complete', async () => {
    expect(await fixture.drive.list(null)).toEqual({
      files: [],
      removedIds: [],
      isComplete: true,
      cursor: expect.any(String),
    });
  });

  it('describes an uploaded file with its size in bytes', async () => {
    expect(await createFile('Gate.cho', 'é♯')).toEqual({
      id: expect.any(String),
      name: 'Gate.cho',
      revision: expect.any(String),
      size: 5,
      modifiedAt: expect.closeTo(Date.now(), -5),
    });
  });

  it.each([
    ['complete', () => null],
    ['incremental', () => fixture.cursor],
  ])(
    'returns every page of a %s listing, as upload described the files',
    async (kind, getCursor) => {
      const expectedFiles = [];
      for (const name of ['a', 'b', 'c', 'd', 'e']) expectedFiles.push(await createFile(name));
      expect((await fixture.drive.list(getCursor())).files).toEqual(expectedFiles);
    },
  );

  it.each(['Für Élise 夜 🎸.cho', `It's "100%" & more #1 + {2}.cho`])(
    'preserves the name %s',
    async (name) => {
      await createFile(name);
      expect((await fixture.drive.list(null)).files).toMatchObject([{ name }]);
    },
  );

  it.each(['', '[F♯]Ночь 🎸\n', '\r\n\r\n--strumcue--\r\n'])(
    'preserves the text %j',
    async (text) => {
      const { id } = await createFile('Ночь.cho', text);
      expect(await fixture.drive.download(id)).toBe(text);
    },
  );

  it('replaces the content of a file under the same id', async () => {
    const { id, name } = await createFile('Gate.cho', 'old');
    await fixture.drive.upload({ id, name, text: 'new' });
    expect(await fixture.drive.download(id)).toBe('new');
  });

  it('replaces a file that has expectedRevision', async () => {
    const { id, name, revision } = await createFile('Gate.cho', 'old');
    await fixture.drive.upload({ id, name, text: 'new', expectedRevision: revision });
    expect(await fixture.drive.download(id)).toBe('new');
  });

  it('removes a file that has expectedRevision', async () => {
    const { id, revision } = await createFile('Gate.cho');
    await fixture.drive.remove({ id, expectedRevision: revision });
    expect(await fixture.drive.list(fixture.cursor)).toMatchObject({ files: [], removedIds: [id] });
  });

  it.each(['upload', 'remove'])(
    'rejects %s with drive-changed for a stale expectedRevision',
    async (method) => {
      const { id, name, revision } = await createFile('Gate.cho', 'old');
      fixture.remote.saveFile(name, 'computer');
      await expect(
        fixture.drive[method]({ id, name, text: 'new', expectedRevision: revision }),
      ).rejects.toMatchObject({ code: 'drive-changed' });
      expect(await fixture.drive.download(id)).toBe('computer');
    },
  );

  it('keeps a file of the same name when expectedRevision is null', async () => {
    const { id, name } = await createFile('Gate.cho', 'old');
    await Promise.allSettled([
      fixture.drive.upload({ id: null, name, text: 'new', expectedRevision: null }),
    ]);
    expect(await fixture.drive.download(id)).toBe('old');
  });

  it('rejects the removal of a removed file with drive-not-found', async () => {
    const { id, revision } = await createFile('Gate.cho');
    fixture.remote.removeFile(id);
    await expect(fixture.drive.remove({ id, expectedRevision: revision })).rejects.toMatchObject({
      code: 'drive-not-found',
    });
  });

  it('reports a file that changed twice once, with a new revision', async () => {
    const file = await createFile('Gate.cho', 'old');
    fixture.remote.saveFile('Gate.cho', 'new');
    const { files } = await fixture.drive.list(fixture.cursor);
    expect(files).toMatchObject([
      { id: file.id, revision: expect.not.stringMatching(`^${file.revision}$`) },
    ]);
  });

  it(`${hasUniqueNames ? 'replaces' : 'duplicates'} a file whose name exists`, async () => {
    await createFile('Gate.cho');
    await createFile('Gate.cho');
    expect((await fixture.drive.list(null)).files).toHaveLength(hasUniqueNames ? 1 : 2);
  });

  it('reports nothing after the latest cursor', async () => {
    await createFile('Gate.cho');
    const { cursor } = await fixture.drive.list(fixture.cursor);
    expect(await fixture.drive.list(cursor)).toMatchObject({
      files: [],
      removedIds: [],
      isComplete: false,
    });
  });

  it('reports a created and then removed file only as removed', async () => {
    const { id } = await createFile('Gate.cho');
    fixture.remote.removeFile(id);
    expect(await fixture.drive.list(fixture.cursor)).toMatchObject({ files: [], removedIds: [id] });
  });

  it('reports a removed and then recreated file as present', async () => {
    fixture.remote.removeFile((await createFile('Gate.cho')).id);
    const file = await createFile('Gate.cho');
    expect(await fixture.drive.list(fixture.cursor)).toMatchObject({
      files: [file],
      removedIds: expect.not.arrayContaining([file.id]),
    });
  });

  it('answers an invalid cursor with a complete listing', async () => {
    const file = await createFile('Gate.cho');
    expect(await fixture.drive.list('invalid')).toMatchObject({ files: [file], isComplete: true });
  });

  it('rejects the download of a removed file with drive-not-found', async () => {
    const { id } = await createFile('Gate.cho');
    fixture.remote.removeFile(id);
    await expect(fixture.drive.download(id)).rejects.toMatchObject({ code: 'drive-not-found' });
  });

  it('rejects an upload to a full drive with drive-full', async () => {
    fixture.remote.fillStorage();
    await expect(createFile('Gate.cho')).rejects.toMatchObject({ code: 'drive-full' });
  });

  describe.each([
    ['list', () => fixture.drive.list(fixture.cursor)],
    ['upload', () => createFile('Gate.cho')],
    ['download', () => fixture.drive.download('/gate.cho')],
  ])('%s', (method, callMethod) => {
    it('rejects with drive-offline without a connection', async () => {
      fixture.setOffline(true);
      await expect(callMethod()).rejects.toMatchObject({ code: 'drive-offline' });
    });

    it('rejects with drive-revoked after the user removed access', async () => {
      fixture.revokeAccess();
      await expect(callMethod()).rejects.toMatchObject({ code: 'drive-revoked' });
    });
  });

  it('rejects with drive-revoked after revoke', async () => {
    await fixture.drive.revoke();
    await expect(fixture.drive.list(null)).rejects.toMatchObject({ code: 'drive-revoked' });
  });

  it('deletes the token on a disconnect while offline', async () => {
    fixture.setOffline(true);
    await fixture.drive.disconnect();
    fixture.setOffline(false);
    await expect(fixture.drive.list(null)).rejects.toMatchObject({ code: 'drive-revoked' });
  });

  it('keeps the files across a disconnect', async () => {
    const file = await createFile('Gate.cho');
    await fixture.drive.disconnect();
    await fixture.drive.connect();
    expect((await fixture.drive.list(null)).files).toEqual([file]);
  });

  it('works again after a revoked drive is reconnected', async () => {
    fixture.revokeAccess();
    expect(await fixture.drive.connect()).toBe(true);
    await expect(createFile('Gate.cho')).resolves.toMatchObject({ name: 'Gate.cho' });
  });

  it('resolves connect to false when the user cancels', async () => {
    fixture.cancelConsent();
    expect(await fixture.drive.connect()).toBe(false);
  });
});

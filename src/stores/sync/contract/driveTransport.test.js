import {
  setUpDriveFixture,
  startDropboxFixture,
  startGoogleDriveFixture,
} from '../../../../tests/support/drives/driveFixtures';
import {
  CODE_VERIFIER,
  TOKEN_LIFETIME_SECONDS,
} from '../../../../tests/support/drives/startProviderServer';

const SERVER_ERROR = { status: 503, body: 'Service Unavailable' };

describe.each([
  ['Dropbox', startDropboxFixture],
  ['Google Drive', startGoogleDriveFixture],
])('HTTP transport of %s', (_, startFixture) => {
  const fixture = setUpDriveFixture(startFixture);
  const listChanges = (drive = fixture.drive) => drive.list(fixture.cursor);
  const getRequestKinds = () =>
    fixture.server.requests.map(({ path }) => (path === '/token' ? 'token' : 'api'));
  const getDelaysMs = () => fixture.waitForDelay.mock.calls.flat();

  it('lists no changes with one request', async () => {
    await listChanges();
    expect(getRequestKinds()).toEqual(['api']);
  });

  it('uploads with one request', async () => {
    await fixture.createFile('Gate.cho');
    expect(getRequestKinds()).toEqual(['api']);
  });

  it('adds only a token refresh after a restart', async () => {
    const drive = fixture.createDrive();
    await listChanges(drive);
    await drive.upload({ id: null, name: 'Gate.cho', text: '' });
    expect(getRequestKinds()).toEqual(['token', 'api', 'api']);
  });

  it('refreshes an access token before it expires', async () => {
    fixture.clock.getTimestampMs.mockReturnValue((TOKEN_LIFETIME_SECONDS - 1) * 1000);
    await listChanges();
    expect(getRequestKinds()).toEqual(['token', 'api']);
  });

  it('refreshes the token and repeats the request after a 401', async () => {
    fixture.server.oauth.expireAccessTokens();
    await listChanges();
    expect(getRequestKinds()).toEqual(['api', 'token', 'api']);
  });

  it('rejects with drive-revoked after a second 401', async () => {
    fixture.server.faults.push({ status: 401 }, null, { status: 401 });
    await expect(listChanges()).rejects.toMatchObject({ code: 'drive-revoked' });
  });

  it('does not treat an outage of the token endpoint as a revocation', async () => {
    fixture.server.faults.push(SERVER_ERROR);
    await expect(listChanges(fixture.createDrive())).rejects.toMatchObject({
      code: 'drive-unavailable',
    });
  });

  it('retries a rate-limited upload', async () => {
    fixture.server.faults.push(fixture.remote.rateLimitAnswer);
    await expect(fixture.createFile('Gate.cho')).resolves.toMatchObject({ name: 'Gate.cho' });
  });

  it('waits for Retry-After', async () => {
    fixture.server.faults.push({ status: 429, headers: { 'Retry-After': '7' } });
    await listChanges();
    expect(getDelaysMs()).toEqual([7000]);
  });

  it('rejects with drive-unavailable when Retry-After exceeds a minute', async () => {
    fixture.server.faults.push({ status: 429, headers: { 'Retry-After': '300' } });
    await expect(listChanges()).rejects.toMatchObject({ code: 'drive-unavailable' });
  });

  it('backs off exponentially four times before it rejects a 5xx', async () => {
    fixture.server.faults.push(...Array(5).fill(SERVER_ERROR));
    await expect(listChanges()).rejects.toMatchObject({ code: 'drive-unavailable' });
    expect(getDelaysMs().map((delayMs) => Math.floor(delayMs / 1000))).toEqual([1, 2, 4, 8]);
  });

  it('rejects a 200 that is not a listing with drive-unavailable', async () => {
    fixture.server.faults.push({ status: 200, body: '<html>Sign in to the hotel network</html>' });
    await expect(listChanges()).rejects.toMatchObject({ code: 'drive-unavailable' });
  });

  it('rejects with drive-offline when the body exceeds the timeout', async () => {
    fixture.server.faults.push('stall');
    await expect(listChanges(fixture.createDrive({ timeoutMs: 100 }))).rejects.toMatchObject({
      code: 'drive-offline',
    });
  });

  it('does not repeat an upload whose response was lost', async () => {
    fixture.server.faults.push('drop');
    await expect(fixture.createFile('Gate.cho')).rejects.toMatchObject({ code: 'drive-offline' });
    expect((await listChanges()).files).toHaveLength(1);
  });

  it('omits subdirectories', async () => {
    fixture.remote.createSubdirectory('Old');
    expect([(await listChanges()).files, (await fixture.drive.list(null)).files]).toEqual([[], []]);
  });

  it('invalidates the grant on revoke, also with an expired access token', async () => {
    fixture.server.oauth.expireAccessTokens();
    await fixture.drive.revoke();
    expect(fixture.server.oauth.hasGrant()).toBe(false);
  });

  it('rejects a connection whose code exchange is refused', async () => {
    fixture.requestAuthorization.mockResolvedValue({
      code: 'unknown',
      codeVerifier: CODE_VERIFIER,
    });
    await expect(fixture.drive.connect()).rejects.toMatchObject({ code: 'drive-sign-in' });
  });

  it('rejects a connection without the required scopes', async () => {
    const code = fixture.server.oauth.issueCode({ ...fixture.config, scopes: ['openid'] });
    fixture.requestAuthorization.mockResolvedValue({ code, codeVerifier: CODE_VERIFIER });
    await expect(fixture.drive.connect()).rejects.toMatchObject({ code: 'drive-scope' });
  });
});

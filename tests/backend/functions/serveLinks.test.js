import { FUNCTIONS_URL } from '../../../dev/backend/backendClient';
import { createDevelopmentConfig } from '../../../dev/functions/developmentConfig';
import { serveLinks } from '../../../functions/links/serveLinks';

const CONFIG = createDevelopmentConfig({ smtpPort: 25 });
const { ios, android } = CONFIG.links;
const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const INVITE_PATH = '/join/K7MQ4XRD';

// The services have no Firestore, so a response cannot depend on an invite.
function requestPath(path, { method = 'GET', config = CONFIG } = {}) {
  let result;
  const response = {
    writeHead: (status, headers) => ({
      end(body) {
        result = { status, headers, body };
      },
    }),
  };
  serveLinks({ method, path }, response, { config });
  return result;
}

describe('the invite page', () => {
  it('is served by the deployed function', async () => {
    const response = await fetch(`${FUNCTIONS_URL}/serveLinks${INVITE_PATH}?source=chat`);
    expect(await response.text()).toContain('href="strumcue://join/K7MQ4XRD"');
  });

  it.each(['/join/k7mq4xrd', '/join/K7MQ4XRD/'])('shows the code of %s', (path) => {
    expect(requestPath(path).body).toContain('<span>K7MQ</span><span>4XRD</span>');
  });

  it.each([ios.storeUrl, android.storeUrl])('links to %s', (storeUrl) => {
    expect(requestPath(INVITE_PATH).body).toContain(`href="${storeUrl}"`);
  });

  it('escapes a store URL', () => {
    const config = { links: { ios: { ...ios, storeUrl: 'https://strumcue.test/?a="><b>' } } };
    expect(requestPath(INVITE_PATH, { config }).body).not.toContain('<b>');
  });

  it('works without a links section', () => {
    expect(requestPath(INVITE_PATH, { config: {} }).status).toBe(200);
  });

  it('keeps its URL out of caches, referrers and search engines', () => {
    expect(requestPath(INVITE_PATH).headers).toMatchObject({
      'Cache-Control': 'no-store',
      'Referrer-Policy': 'no-referrer',
      'X-Robots-Tag': 'noindex',
    });
  });

  it.each(['/', '/join/', '/join/K7MQ', '/join/<script>', '/join/%E0%A4%A', '/join/K7MQ4XRD/more'])(
    'answers %s with the fixed 404 page',
    (path) => {
      expect(requestPath(path)).toMatchObject({ status: 404, body: requestPath('/other').body });
    },
  );

  it('refuses a POST', () => {
    expect(requestPath(INVITE_PATH, { method: 'POST' }).status).toBe(405);
  });
});

describe('the association files', () => {
  it('name the iOS app for links and passkeys', () => {
    expect(JSON.parse(requestPath(APPLE_PATH).body)).toEqual({
      applinks: { details: [{ appIDs: [ios.appId], components: [{ '/': '/join/*' }] }] },
      webcredentials: { apps: [ios.appId] },
    });
  });

  it('name the Android app for links and passkeys', () => {
    expect(JSON.parse(requestPath(ANDROID_PATH).body)).toEqual([
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: 'com.strumcue.app',
          sha256_cert_fingerprints: android.certificateFingerprints,
        },
      },
    ]);
  });

  it.each([APPLE_PATH, ANDROID_PATH])('serve %s as JSON', (path) => {
    expect(requestPath(path)).toMatchObject({
      status: 200,
      headers: { 'Content-Type': 'application/json' },
    });
  });

  it.each([APPLE_PATH, ANDROID_PATH])('omit %s without a links section', (path) => {
    expect(requestPath(path, { config: {} }).status).toBe(404);
  });
});

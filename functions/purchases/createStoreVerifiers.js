import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { GoogleAuth } from 'google-auth-library';
import { createAppStoreVerifier } from './createAppStoreVerifier.js';
import { createGooglePlayVerifier } from './createGooglePlayVerifier.js';

const GOOGLE_PLAY_URL = 'https://androidpublisher.googleapis.com';
const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

function connectAppStore(appStore) {
  const { privateKey, keyId, issuerId, bundleId } = appStore;
  return createAppStoreVerifier({
    ...appStore,
    createApiClient: (environment) =>
      new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, environment),
  });
}

function connectGooglePlay({ packageName }) {
  const googleAuth = new GoogleAuth({ scopes: [GOOGLE_PLAY_SCOPE] });
  return createGooglePlayVerifier({
    packageName,
    baseUrl: GOOGLE_PLAY_URL,
    getAccessToken: () => googleAuth.getAccessToken(),
  });
}

// An unconfigured store reports "unavailable", so the app keeps the purchase and submits it again.
const createUnconfiguredVerifier = (sectionName) => async () => {
  throw new Error(`SERVER_CONFIG has no ${sectionName} section`);
};

export function createStoreVerifiers({ appStore, googlePlay }) {
  return new Map([
    ['app-store', appStore ? connectAppStore(appStore) : createUnconfiguredVerifier('appStore')],
    [
      'google-play',
      googlePlay ? connectGooglePlay(googlePlay) : createUnconfiguredVerifier('googlePlay'),
    ],
  ]);
}

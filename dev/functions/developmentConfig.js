import { serverConfigSchema } from '../../functions/serverConfig.js';

const METRO_PORT = 8081;
const DEFAULT_PREVIEW_PORT = 8090;

export function createDevelopmentConfig({ smtpPort, previewPort = DEFAULT_PREVIEW_PORT }) {
  return serverConfigSchema.parse({
    hashKey: 'development-hash-key-that-is-not-a-secret',
    smtp: {
      host: '127.0.0.1',
      port: smtpPort,
      from: 'Strumcue <sign-in@strumcue.test>',
      requireTls: false,
    },
    sms: { addressTemplate: '{digits}@sms.strumcue.test', countryCodes: ['+1', '+44', '+49'] },
    links: {
      ios: { appId: 'DEVELOPER1.com.strumcue.app', storeUrl: 'https://app-store.strumcue.test/' },
      android: {
        packageName: 'com.strumcue.app',
        certificateFingerprints: [Array(32).fill('00').join(':')],
        storeUrl: 'https://google-play.strumcue.test/',
      },
    },
    passkeys: {
      domain: 'localhost',
      origins: [METRO_PORT, previewPort].map((port) => `http://localhost:${port}`),
    },
  });
}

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
    passkeys: {
      domain: 'localhost',
      origins: [METRO_PORT, previewPort].map((port) => `http://localhost:${port}`),
    },
  });
}

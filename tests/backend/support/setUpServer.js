import { randomUUID } from 'node:crypto';
import { BACKEND_PORTS } from '../../../dev/backend/settings';
import { createDevelopmentConfig } from '../../../dev/functions/developmentConfig';
import { verifyFakeProof } from '../../../dev/functions/verifyFakeProof';
import { createServices } from '../../../functions/createServices';
import { createEmail } from './serverFixtures';

/**
 * Runs handlers in the test's own process against the emulators, which allows a movable clock and
 * parallel calls. Each test file has its own project, and each test its own rate limit counters.
 */
export function setUpServer() {
  process.env.GCLOUD_PROJECT = `demo-${randomUUID().slice(0, 8)}`;
  const baseServices = createServices({
    config: createDevelopmentConfig({ smtpPort: BACKEND_PORTS.smtp }),
    storeVerifiers: null,
  });
  let nowMs;

  const server = {
    services: null,
    advanceClock(durationMs) {
      nowMs += durationMs;
    },
    call: async (handleCall, { data = null, caller = null, ipAddress = '192.0.2.1' } = {}) =>
      handleCall({ data, caller, ipAddress }, server.services),

    /** Creates an account, and returns the claims of an ID token issued for it now. */
    async createCaller(properties = { email: createEmail(), emailVerified: true }) {
      const user = await server.services.auth.createUser(properties);
      return {
        uid: user.uid,
        email: user.email,
        email_verified: user.emailVerified,
        phone_number: user.phoneNumber,
        auth_time: Math.ceil(Date.now() / 1000),
      };
    },
    async readDocument(path) {
      return (await server.services.firestore.doc(path).get()).data();
    },
    async readCollection(name) {
      const { docs } = await server.services.firestore.collection(name).get();
      return docs.map((snapshot) => snapshot.data());
    },
  };

  beforeEach(() => {
    nowMs = Date.now();
    server.services = {
      ...baseServices,
      config: { ...baseServices.config, hashKey: randomUUID() },
      rateLimits: { ...baseServices.rateLimits },
      storeVerifiers: new Map([['fake', verifyFakeProof]]),
      getNowMs: () => nowMs,
    };
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => baseServices.firestore.terminate());
  return server;
}

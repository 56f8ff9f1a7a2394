import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createMailer } from './codes/createMailer.js';
import { RATE_LIMITS } from './shared/rateLimits.js';

/** Returns the second argument of every handler. `storeVerifiers` maps a store's name to its verifier. */
export function createServices({ config, storeVerifiers, rateLimits = RATE_LIMITS }) {
  const app = initializeApp();
  return {
    config,
    storeVerifiers,
    rateLimits,
    auth: getAuth(app),
    firestore: getFirestore(app),
    mailer: createMailer(config.smtp),
    getNowMs: Date.now,
  };
}

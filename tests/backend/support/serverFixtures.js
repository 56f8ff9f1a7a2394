import { randomInt, randomUUID } from 'node:crypto';

export const PRO = 'strumcue_pro_monthly';
export const PREMIUM = 'strumcue_premium_monthly';
export const LIFETIME = 'strumcue_lifetime';

export const createEmail = () => `${randomUUID()}@strumcue.test`;

export const createPhoneNumber = () => `+1555${randomInt(1_000_000, 10_000_000)}`;

export const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

export const createProgress = (userId, overrides) => ({
  userId,
  lessonId: 'lesson-01',
  bestScore: 80,
  attempts: 1,
  completedAt: 1000,
  pageIndex: 0,
  updatedAt: 1000,
  ...overrides,
});

export function createFakeProof({
  productId = LIFETIME,
  purchaseId = randomUUID(),
  status = 'active',
  expiresAt = null,
} = {}) {
  return { store: 'fake', productId, token: JSON.stringify({ purchaseId, status, expiresAt }) };
}

/** Resolves with the reason of the refusal of `call`, or with "accepted". Any other error rejects. */
export const getOutcome = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.details?.reason ?? Promise.reject(error),
  );

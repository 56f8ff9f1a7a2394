import { z } from 'zod';

const stateSchema = z.object({
  purchaseId: z.string().min(1),
  status: z.enum(['active', 'refunded', 'pending', 'unavailable']),
  expiresAt: z.number().nullable(),
});

function parseToken(token) {
  try {
    return stateSchema.parse(JSON.parse(token));
  } catch {
    return { status: 'invalid' };
  }
}

/** The verifier of the store "fake", whose `token` is the purchase's state as JSON. */
export async function verifyFakeProof({ productId, token }) {
  const state = parseToken(token);
  if (state.status === 'unavailable') throw new Error('The fake token has status "unavailable"');
  return { ...state, productId };
}

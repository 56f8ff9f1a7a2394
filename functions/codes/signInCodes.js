import { randomInt, timingSafeEqual } from 'node:crypto';
import { computeKeyedHash } from '../shared/hashes.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPT_COUNT = 5;

export const generateCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

/** The hash is keyed because an unkeyed hash of six digits is reversed by enumeration. */
export const computeCodeHash = ({ challengeId, destination, code }, hashKey) =>
  computeKeyedHash(hashKey, ['sign-in-code', destination, challengeId, code]);

export const areHashesEqual = (hash, otherHash) =>
  timingSafeEqual(Buffer.from(hash, 'hex'), Buffer.from(otherHash, 'hex'));

import { createHash, createHmac } from 'node:crypto';

/** Returns the hexadecimal HMAC-SHA-256 of `parts`. JSON keeps their boundaries unambiguous. */
export const computeKeyedHash = (hashKey, parts) =>
  createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('hex');

/** Returns a valid document id for strings of any length and content. */
export const computeDocumentId = (...parts) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex');

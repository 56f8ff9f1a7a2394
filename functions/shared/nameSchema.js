import { z } from 'zod';

/** Accepts what `isName` in firestore.rules accepts, after trimming. */
export const createNameSchema = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^[^\p{Cc}\u2028-\u202E\u2066-\u2069]+$/u);

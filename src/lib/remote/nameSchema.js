import { z } from 'zod';

const HIDDEN_CHARACTER_PATTERN = /[\p{Cc}\u2028-\u202E\u2066-\u2069]+/gu;

/** Returns `text` as `isName` in firestore.rules expects it: one trimmed line without controls. */
export const normalizeName = (text) => text.replace(HIDDEN_CHARACTER_PATTERN, ' ').trim();

/** A name that other users see. `emptyMessage` is the form's error for a blank one. */
export const createNameSchema = (maxLength, emptyMessage) =>
  z
    .string()
    .transform(normalizeName)
    .pipe(z.string().min(1, emptyMessage).max(maxLength, `Use ${maxLength} characters or fewer`));

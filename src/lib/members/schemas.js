import { z } from 'zod';
import { createNameSchema } from '../remote/nameSchema';

const MIN_HANDLE_LENGTH = 3;
const MAX_HANDLE_LENGTH = 20;
export const MAX_BIO_LENGTH = 160;
const MAX_DISPLAY_NAME_LENGTH = 40;

const countSchema = z.int().nonnegative();
const displayNameSchema = createNameSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter the name to show');

/** Returns typed `text` in the stored form: lower case and without a leading "@". */
export const normalizeHandle = (text) => text.trim().replace(/^@/, '').toLowerCase();

const handleSchema = z
  .string()
  .transform(normalizeHandle)
  .pipe(
    z
      .string()
      .regex(/^[a-z0-9_]*$/, 'Use only the letters a to z, numbers and _')
      .min(MIN_HANDLE_LENGTH, `Use at least ${MIN_HANDLE_LENGTH} characters`)
      .max(MAX_HANDLE_LENGTH, `Use ${MAX_HANDLE_LENGTH} characters or fewer`)
      .regex(/^(?!__.*__$)/, 'Use fewer underscores at the start or the end'),
  );

// Line breaks would let a bio push the rest of a profile off the screen.
const normalizeBio = (text) => text.replace(/\s+/g, ' ').trim();

/** Returns the length that MAX_BIO_LENGTH limits: the code points of `text` in the stored form. */
export const getBioLength = (text) => Array.from(normalizeBio(text)).length;

const bioSchema = z
  .string()
  .transform(normalizeBio)
  .pipe(z.string().max(MAX_BIO_LENGTH, `Use ${MAX_BIO_LENGTH} characters or fewer`));

export const handleFormSchema = z.object({ handle: handleSchema, displayName: displayNameSchema });

export const profileFormSchema = z.object({ displayName: displayNameSchema, bio: bioSchema });

/** A document of `profiles`. Its `id` is the user's uid. */
export const profileSchema = z.object({
  id: z.string(),
  handle: handleSchema,
  displayName: displayNameSchema,
  bio: bioSchema.catch(''),
  points: countSchema.default(0),
  followers: countSchema.default(0),
});

export const followSchema = z.object({
  id: z.string(),
  followeeId: z.string(),
  createdAt: z.number(),
});

export const blockSchema = z.object({
  id: z.string(),
  blockedId: z.string(),
  createdAt: z.number(),
});

import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { isSongTextWithinLimit } from '../chart/chartLimits';
import { chartFieldsSchema } from '../library/songSchema';
import { profileSchema } from '../members/schemas';
import { createNameSchema } from '../remote/nameSchema';

const { originalKey, capo, bpm, timeSig } = chartFieldsSchema.shape;
const nameSchema = createNameSchema(MAX_TITLE_LENGTH, 'The name is blank');

/** `chordPro` holds the shapes that are played with `capo`, and `key` is the key of those shapes. */
export const arrangementSchema = z.object({
  id: z.string(),
  ownerId: z.string().min(1),
  title: nameSchema,
  artist: nameSchema.nullable(),
  chordPro: z.string().min(1).refine(isSongTextWithinLimit),
  key: originalKey,
  capo,
  bpm,
  timeSig,
  hasLyrics: z.boolean(),
  copies: z.int().min(0).default(0),
  createdAt: z.number(),
});

export const feedItemSchema = z.object({
  id: z.string(),
  arrangementId: z.string(),
  createdAt: z.number(),
});

/** An arrangement in a feed, with its owner's profile. */
export const feedEntrySchema = arrangementSchema.extend({ owner: profileSchema });

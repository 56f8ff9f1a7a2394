import { z } from 'zod';
import { chartFieldsSchema } from '../library/songSchema';

export const MAX_SETLIST_NAME_LENGTH = 80;
export const MAX_ENTRY_NOTES_LENGTH = 160;
export const MAX_ENTRY_COUNT = 500;

export const setlistNameSchema = z
  .string()
  .trim()
  .min(1, 'Give the setlist a name.')
  .max(MAX_SETLIST_NAME_LENGTH, `Use at most ${MAX_SETLIST_NAME_LENGTH} characters.`);

const entryNotesSchema = z
  .string()
  .trim()
  .max(MAX_ENTRY_NOTES_LENGTH, `Use at most ${MAX_ENTRY_NOTES_LENGTH} characters.`);

/** An override replaces the song's `transpose` or `capo` for this entry; null follows the song. */
const setlistEntrySchema = z.object({
  id: z.string(),
  songId: z.string(),
  keyOverride: chartFieldsSchema.shape.transpose.nullable(),
  capoOverride: chartFieldsSchema.shape.capo.nullable(),
  notes: entryNotesSchema.nullable(),
});

const hasUniqueIds = (entries) => new Set(entries.map(({ id }) => id)).size === entries.length;

/** An entry's position is its index. An entry outlives its song, so a restored song returns to it. */
export const setlistSchema = z.object({
  id: z.string(),
  name: setlistNameSchema,
  entries: z.array(setlistEntrySchema).max(MAX_ENTRY_COUNT).refine(hasUniqueIds),
  createdAt: z.number(),
  updatedAt: z.number(),
  deleted: z.boolean(),
});

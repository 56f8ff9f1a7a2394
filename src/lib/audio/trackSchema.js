import { z } from 'zod';

/** A track id names a directory, so it must not hold a path separator or a dot. */
export const trackIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/** `localUri` is relative to the document directory, whose path changes between iOS updates. */
export const trackSchema = z.object({
  id: trackIdSchema,
  fileName: z.string().min(1),
  localUri: z.string(),
  durationMs: z.int().positive(),
  driveFileId: z.string().nullable().default(null),
  detectedBpm: z.number().positive().nullable().default(null),
});

import { z } from 'zod';
import { partVersionSchema } from './parts';

export const connectionSchema = z.object({
  deviceId: z.string().nullable(),
  provider: z.enum(['none', 'dropbox', 'gdrive']),
  cursor: z.string().nullable(),
  lastSyncAt: z.number().nullable(),
});

export const NO_CONNECTION = { deviceId: null, provider: 'none', cursor: null, lastSyncAt: null };

/**
 * `localHash` is the hash of the library's value when the part was stored; a different one is a
 * local edit. `value` is present only if the library holds a variant of it (see applyPairing).
 */
const storedPartSchema = partVersionSchema.extend({
  hash: z.string(),
  fingerprint: z.string(),
  localHash: z.string(),
  value: z.unknown().optional(),
});

/** The versions of one document; `id` is its key. It outlives the record, as its tombstone. */
export const documentStateSchema = z.object({
  id: z.string(),
  kind: z.enum(['song', 'setlist']),
  recordId: z.string(),
  parts: z.record(z.string(), storedPartSchema),
  erasedAt: z.number().nullable(),
});

/** A DriveFile and what it holds. `fingerprints`, by part name, is null until it has been read. */
export const indexedFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  revision: z.string(),
  size: z.number(),
  modifiedAt: z.number(),
  key: z.string().nullable(),
  role: z.enum(['chart', 'sidecar']).nullable(),
  fingerprints: z.record(z.string(), z.string()).nullable(),
  problem: z.string().nullable(),
});

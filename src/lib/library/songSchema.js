import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import {
  MAX_BPM,
  MAX_CAPO,
  MAX_SPEED,
  MAX_TRANSPOSE,
  MIN_BPM,
  MIN_SPEED,
} from '../../constants/music';
import { parseTimeSignature } from '../music/tempo';

const capoSchema = z.int().min(0).max(MAX_CAPO);
const transposeSchema = z.int().min(-MAX_TRANSPOSE).max(MAX_TRANSPOSE);

/** The fields of a song draft: everything that a `.cho` file holds. */
export const chartFieldsSchema = z.object({
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  artist: z.string().max(MAX_TITLE_LENGTH).nullable(),
  chordPro: z.string(),
  originalKey: z.string().regex(/^[A-G][#b]?m?$/),
  bpm: z.number().min(MIN_BPM).max(MAX_BPM).nullable(),
  timeSig: z.string().refine((timeSig) => parseTimeSignature(timeSig) === timeSig),
  capo: capoSchema,
  writtenCapo: capoSchema,
  transpose: transposeSchema,
});

/** Timestamps are milliseconds since the Unix epoch. A deleted song's `updatedAt` is its deletion. */
export const songSchema = chartFieldsSchema.extend({
  id: z.string(),
  backingTrackId: z.string().nullable(),
  trackOffsetMs: z.int(),
  trackKeyOffset: transposeSchema,
  createdAt: z.number(),
  updatedAt: z.number(),
  deleted: z.boolean(),
});

/** The studio settings of one song; `id` is the song's id. Bar numbers start at 1. */
export const practiceSchema = z.object({
  id: z.string(),
  loop: z.object({ startBar: z.int().min(1), endBar: z.int().min(2) }).nullable(),
  speed: z.number().min(MIN_SPEED).max(MAX_SPEED),
  updatedAt: z.number(),
});

export const DEFAULT_PRACTICE = { loop: null, speed: 1 };

import { z } from 'zod';
import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import { chartFieldsSchema, songSchema } from '../library/songSchema';
import { setlistSchema } from '../stage/setlistSchema';
import {
  createDamagedExportError,
  createForeignZipError,
  createNewerFormatError,
} from './archiveErrors';
import { mapSections, RECORD_SECTIONS } from './recordSections';

export const MANIFEST_PATH = 'manifest.json';
export const SETLISTS_PATH = 'setlists.json';
export const FORMAT_NAME = 'strumcue-export';
export const FORMAT_VERSION = 1;

// Android cannot read back a stored value over 2 MB, which would stop the app from starting.
const MAX_RECORD_LENGTH = BYTES_PER_MEGABYTE / 2;
const CHART_FIELDS_MASK = Object.fromEntries(
  Object.keys(chartFieldsSchema.shape).map((name) => [name, true]),
);

const createListSchema = (recordSchema) =>
  z
    .array(recordSchema.refine((record) => JSON.stringify(record).length <= MAX_RECORD_LENGTH))
    .refine((records) => new Set(records.map(({ id }) => id)).size === records.length);

/** The fields of a song that its `.cho` file does not hold, and the path of that file. */
export const manifestSongSchema = songSchema
  .omit({ ...CHART_FIELDS_MASK, deleted: true })
  .extend({ path: z.string() });

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: z.iso.datetime(),
  scope: z.enum(['library', 'setlist']),
  part: z.object({ number: z.int().min(1), count: z.int().min(1) }),
  songs: createListSchema(manifestSongSchema),
  audio: createListSchema(z.object({ id: z.string(), path: z.string().regex(/\.[a-z0-9]{1,5}$/) })),
  records: z.object(mapSections(({ schema }) => createListSchema(schema).default([]))),
});

function parseJson(text, path) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw createDamagedExportError(path, cause);
  }
}

function validateValue(value, schema, path) {
  const { data, error } = schema.safeParse(value);
  if (error) throw createDamagedExportError(path, error);
  return data;
}

const isKnownSection = (sectionName) => RECORD_SECTIONS.some(({ name }) => name === sectionName);

/** Throws a UserFacingError unless `text` is a valid manifest that this version can restore in full. */
export function parseManifest(text) {
  const value = parseJson(text, MANIFEST_PATH);
  if (value?.format !== FORMAT_NAME) throw createForeignZipError();
  if (value.formatVersion > FORMAT_VERSION) throw createNewerFormatError();
  const manifest = validateValue(value, manifestSchema, MANIFEST_PATH);
  if (!Object.keys(value.records).every(isKnownSection)) throw createNewerFormatError();
  return manifest;
}

export const parseSetlists = (text) =>
  validateValue(
    parseJson(text, SETLISTS_PATH),
    createListSchema(setlistSchema),
    SETLISTS_PATH,
  ).filter(({ deleted }) => !deleted);

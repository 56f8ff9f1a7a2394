import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { MAX_BPM, MIN_BPM } from '../../constants/music';
import { buildChart } from '../chart/buildChart';
import { importSong } from '../chart/import/importSong';
import { hasSongBoundary, normalizeText } from '../chart/import/normalizeText';
import { captureUserError } from '../errors';
import { parseBpm } from '../music/tempo';
import { BLANK_DRAFT } from './songs';

const BPM_TEXT_PATTERN = /^\d+(?:[.,]\d+)?$/;

const cleanName = (text) => normalizeText(text).replace(/\s+/g, ' ').trim();

const nameSchema = z
  .string()
  .transform(cleanName)
  .pipe(z.string().max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`));

function findChartTextError(chordPro) {
  if (hasSongBoundary(chordPro))
    return 'This text holds more than one song. Use Import to add them all.';
  return buildFormChart({ chordPro }).error?.message;
}

/** Validates typed tempo text and converts it to a number, or to null if it is empty. */
const bpmFieldSchema = z
  .string()
  .trim()
  .refine(
    (text) => text === '' || (BPM_TEXT_PATTERN.test(text) && parseBpm(text) !== null),
    `Enter a tempo from ${MIN_BPM} to ${MAX_BPM}.`,
  )
  .transform(parseBpm);

/** Validates form values (see getSongFormValues) and converts them to a draft without its text. */
export const songDetailsSchema = z.object({
  title: nameSchema.refine(Boolean, 'Give the song a title.'),
  artist: nameSchema.transform((artist) => artist || null),
  originalKey: z.string(),
  bpm: bpmFieldSchema,
  timeSig: z.string(),
  capo: z.number(),
  writtenCapo: z.number(),
});

export const songFormSchema = songDetailsSchema.extend({
  chordPro: z
    .string()
    .transform(normalizeText)
    .superRefine((chordPro, context) => {
      const message = findChartTextError(chordPro);
      if (message) context.addIssue({ code: 'custom', message });
    }),
});

export function getSongFormValues({
  title,
  artist,
  chordPro,
  originalKey,
  bpm,
  timeSig,
  capo,
  writtenCapo,
}) {
  return {
    title,
    artist: artist ?? '',
    chordPro,
    originalKey,
    bpm: bpm === null ? '' : String(bpm),
    timeSig,
    capo,
    writtenCapo,
  };
}

/** Builds the chart of form `values` that may be incomplete. Returns `{ value, error }`. */
export function buildFormChart(values) {
  return captureUserError(() => buildChart({ ...BLANK_DRAFT, ...values, bpm: null }));
}

/**
 * Returns the form values after converting their text as Import would. A header in the text fills
 * the fields that it names; the other fields keep their values.
 */
export function convertFormText(values) {
  const { draft, statedFields } = importSong(normalizeText(values.chordPro));
  const converted = getSongFormValues(draft);
  return {
    ...values,
    chordPro: converted.chordPro,
    title: statedFields.includes('title') || !values.title ? converted.title : values.title,
    artist: converted.artist || values.artist,
    bpm: converted.bpm || values.bpm,
    ...(statedFields.includes('time') && { timeSig: converted.timeSig }),
    ...(statedFields.includes('capo') && {
      capo: converted.capo,
      writtenCapo: converted.writtenCapo,
    }),
    ...((statedFields.includes('key') || values.originalKey === BLANK_DRAFT.originalKey) && {
      originalKey: converted.originalKey,
    }),
  };
}

/** Returns valid `fields` with the key that Import finds for their text, if theirs is the default. */
export function replaceDefaultKey(fields) {
  if (fields.originalKey !== BLANK_DRAFT.originalKey) return fields;
  const { value: imported } = captureUserError(() => importSong(fields.chordPro));
  return imported ? { ...fields, originalKey: imported.draft.originalKey } : fields;
}

/** Returns the entries of `fields` whose value differs from that in `song`. */
export function getChangedFields(song, fields) {
  return Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== song[name]));
}

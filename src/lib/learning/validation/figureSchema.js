import { Note } from 'tonal';
import { z } from 'zod';
import { MAX_BPM, MIN_BPM } from '../../../constants/music';
import { getFingerings } from '../../music/fingerings';
import { MAX_FRET, STRING_NUMBERS } from '../fretboard';
import { isValidPattern, METERS } from '../rhythm';
import { splitWords } from '../text';

const hasFingering = (symbol) => getFingerings(symbol).length > 0;
const isPitchedNote = (name) => Note.get(name).midi > 0;

const labelSchema = z.string().max(60, 'Use 60 characters or fewer');

const rhythmSchema = z
  .object({
    timeSignature: z.enum(Object.keys(METERS)),
    bpm: z.int().min(MIN_BPM).max(MAX_BPM),
    pattern: z.string().max(40),
  })
  .refine(({ pattern, timeSignature }) => isValidPattern(pattern, timeSignature), {
    path: ['pattern'],
    message: 'Fill every bar of the rhythm',
  });

const soundSchema = z.object({
  label: labelSchema.min(1, 'Add a label'),
  notes: z
    .string()
    .trim()
    .max(200)
    .refine(
      (text) => text.split(/[\s+]+/).every(isPitchedNote),
      'Write notes with their octave, such as E2 A2',
    )
    .optional(),
  chords: z
    .string()
    .max(200)
    .refine((text) => splitWords(text).every(hasFingering), 'Use chords that have a diagram')
    .optional(),
  rhythm: rhythmSchema.optional(),
});

const markerSchema = z.object({
  string: z.int().min(1).max(STRING_NUMBERS.length),
  fret: z.int().min(0).max(MAX_FRET),
  label: z.string().max(3, 'Use 3 characters or fewer'),
  isRoot: z.boolean().optional(),
});

const chartRowSchema = z.object({
  label: labelSchema.optional(),
  bars: z.array(labelSchema).min(1).max(4),
  lyrics: z.array(labelSchema).max(4).optional(),
});

export const figureSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('fretboard'),
    markers: z
      .array(markerSchema)
      .min(1, 'Mark at least one note on the diagram')
      .max(STRING_NUMBERS.length * (MAX_FRET + 1)),
    hidesStringNames: z.boolean().optional(),
  }),
  z.object({
    kind: z.literal('chords'),
    symbols: z
      .array(
        z
          .string()
          .refine(hasFingering, { error: ({ input }) => `There is no diagram for “${input}”` }),
      )
      .min(1, 'Add at least one chord')
      .max(8, 'Use 8 chords or fewer'),
    hidesNames: z.boolean().optional(),
  }),
  z.object({
    kind: z.literal('sounds'),
    sounds: z
      .array(
        soundSchema.refine(
          ({ notes, chords, rhythm }) => notes || chords || rhythm,
          'Add something to hear',
        ),
      )
      .min(1)
      .max(6),
  }),
  z.object({
    kind: z.literal('row'),
    items: z
      .array(soundSchema.extend({ caption: labelSchema.optional() }))
      .min(1)
      .max(13),
  }),
  rhythmSchema.safeExtend({ kind: z.literal('rhythm') }),
  z.object({ kind: z.literal('chart'), rows: z.array(chartRowSchema).min(1).max(6) }),
]);

import { z } from 'zod';
import { DOCUMENT_KINDS, FORMAT_VERSION, getDocumentKey } from './documents';
import { hashValue } from './hashText';
import { parseJson } from './parseJson';
import { partVersionSchema } from './parts';

const createPartSchema = (valueSchema) =>
  partVersionSchema
    .extend({ hash: z.string(), value: valueSchema })
    .refine(({ hash, value }) => hash === hashValue(value));

function createSidecarSchema([kind, { valueSchemas }]) {
  const partSchemas = Object.entries(valueSchemas).map(([name, valueSchema]) => {
    const schema = createPartSchema(valueSchema);
    return [name, name === 'content' ? schema : schema.optional()];
  });
  return z.object({
    formatVersion: z.literal(FORMAT_VERSION),
    kind: z.literal(kind),
    id: z.string(),
    createdAt: z.number(),
    parts: z.object(Object.fromEntries(partSchemas)),
  });
}

const sidecarSchema = z.discriminatedUnion(
  'kind',
  Object.entries(DOCUMENT_KINDS).map(createSidecarSchema),
);

export const formatSidecar = ({ kind, recordId }, { createdAt, parts }) =>
  `${JSON.stringify({ formatVersion: FORMAT_VERSION, kind, id: recordId, createdAt, parts }, null, 2)}\n`;

/** Returns `{ kind, recordId, createdAt, parts }` for the sidecar `file`, or `{ problem }`. */
export function parseSidecar(text, file) {
  const json = parseJson(text);
  if (json?.formatVersion > FORMAT_VERSION) return { problem: 'newer-format' };
  const { data } = sidecarSchema.safeParse(json);
  if (!data || getDocumentKey(data.kind, data.id) !== file.key)
    return { problem: 'corrupt-sidecar' };
  return { kind: data.kind, recordId: data.id, createdAt: data.createdAt, parts: data.parts };
}

import { z } from 'zod';
import { createCollection } from './createCollection';

const RECORD_ID = 'current';

/** Keeps a collection that holds one record. `onChange` receives it, or `defaultValue`. */
export function createSingleRecord({ database, name, schema, defaultValue, onChange }) {
  const getValue = (recordsById) => recordsById.get(RECORD_ID)?.value ?? defaultValue;
  const collection = createCollection({
    database,
    name,
    schema: z.object({ id: z.literal(RECORD_ID), value: schema }),
    onChange: (recordsById) => onChange(getValue(recordsById)),
  });
  return {
    loadValue: collection.loadRecords,
    /** Stores `getNextValue(currentValue)` once earlier writes have finished. */
    saveValue: (getNextValue) =>
      collection.saveRecords((recordsById) => [
        { id: RECORD_ID, value: getNextValue(getValue(recordsById)) },
      ]),
  };
}

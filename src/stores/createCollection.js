/**
 * Keeps one collection of `database` as a Map by id. State changes only after the write succeeded,
 * so a failed write leaves it as it was. `onChange` receives each new Map.
 */
export function createCollection({ database, name, schema, onChange }) {
  let recordsById = new Map();

  function publishRecords(nextRecordsById) {
    recordsById = nextRecordsById;
    onChange(recordsById);
  }

  function publishSavedRecords(records) {
    if (records.length === 0) return;
    const nextRecordsById = new Map(recordsById);
    for (const record of records) nextRecordsById.set(record.id, record);
    publishRecords(nextRecordsById);
  }

  return {
    async loadRecords() {
      const records = await database.readRecords(name, schema);
      publishRecords(new Map(records.map((record) => [record.id, record])));
    },

    /**
     * Calls `getRecords(recordsById)` once earlier writes have finished, then validates, stores and
     * returns the records that it returns. `getRecords` may throw to cancel the write.
     */
    saveRecords(getRecords) {
      return database.saveChange(() => {
        const records = getRecords(recordsById).map((record) => schema.parse(record));
        return {
          collection: name,
          records,
          previousRecordsById: recordsById,
          onCommitted: () => publishSavedRecords(records),
        };
      });
    },

    removeRecords(ids) {
      return database.enqueueTask(async () => {
        if (ids.length === 0) return;
        await database.removeRecords(name, ids);
        const nextRecordsById = new Map(recordsById);
        for (const id of ids) nextRecordsById.delete(id);
        publishRecords(nextRecordsById);
      });
    },
  };
}

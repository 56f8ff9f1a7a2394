const TOKEN_PATTERN = /edit\d+/g;

const readTokens = (text) => text.match(TOKEN_PATTERN) ?? [];

/** Returns the text of a song or setlist that holds the tokens of its edits. */
export const getRecordText = (record) =>
  record.chordPro ?? record.entries.map(({ songId }) => songId).join(' ');

/**
 * The simulation's oracle, which knows nothing of versions. Every edit appends a unique token to
 * the text that its author saw, and every deletion records the text that its author saw.
 */
export function createEditHistory() {
  const tokens = [];
  const deletions = [];
  return {
    createToken() {
      tokens.push(`edit${tokens.length}`);
      return tokens.at(-1);
    },

    recordDeletion: (record) =>
      deletions.push({ id: record.id, tokens: readTokens(getRecordText(record)) }),

    /** Returns the tokens that are in none of `records`, although no user deleted them. */
    findLostTokens(records) {
      const keptTokens = new Set([
        ...records.map(getRecordText).flatMap(readTokens),
        ...deletions.flatMap((deletion) => deletion.tokens),
      ]);
      return tokens.filter((token) => !keptTokens.has(token));
    },

    /** Returns those of `records` that were deleted and hold no edit that the deletion missed. */
    findReturnedRecords: (records) =>
      records.filter((record) =>
        deletions.some(
          (deletion) =>
            deletion.id === record.id &&
            readTokens(getRecordText(record)).every((token) => deletion.tokens.includes(token)),
        ),
      ),
  };
}

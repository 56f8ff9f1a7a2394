const STRING_COUNT = 6;
const MAX_FRET = 24;
const DEFINITION_PATTERN = /^\[?([^\s\]:]+)\]?:?\s/;
const BASE_FRET_PATTERN = /\bbase(?:[-_]fret)?\s+(\d{1,2})\b/;

function readValues(definition, keyword) {
  const words = definition.split(/\s+/);
  const keywordIndex = words.indexOf(keyword);
  if (keywordIndex < 0) return [];
  const values = words.slice(keywordIndex + 1, keywordIndex + 1 + STRING_COUNT);
  return values.filter((value) => /^(?:-?\d{1,2}|[xXN-])$/.test(value));
}

/**
 * Reads the value of `{define}` into `{ symbol, fingering }`, or null unless it has six frets.
 * In `fingering`, `frets` run from the low E string, relative to `baseFret`; -1 is muted.
 */
export function parseChordDefinition(definition) {
  const symbol = DEFINITION_PATTERN.exec(definition)?.[1];
  const frets = readValues(definition, 'frets').map((value) =>
    /^\d/.test(value) ? Number(value) : -1,
  );
  if (!symbol || frets.length !== STRING_COUNT || Math.max(...frets) > MAX_FRET) return null;
  const fingers = readValues(definition, 'fingers').map((value) => Math.max(Number(value) || 0, 0));
  const baseFret = Math.max(Number(BASE_FRET_PATTERN.exec(definition)?.[1] ?? 1), 1);
  return { symbol, fingering: { frets, fingers, baseFret, barres: [] } };
}

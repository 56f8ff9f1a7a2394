import { DEFAULT_BPM } from '../../constants/music';
import { parseLabel } from '../chart/parse/headings';

const DIRECTIVE_NAMES_BY_FIELD = { shapeKey: 'key', bpm: 'tempo', timeSig: 'time' };

/** Returns a function that lists the directives for whatever changes at each given lyric line. */
export function createChangeFormatter(chart, { bpm, timeSig }) {
  let previousLine = { shapeKey: chart.shapeKey, bpm: bpm ?? DEFAULT_BPM, timeSig };
  return function formatChanges(line) {
    const directives = Object.entries(DIRECTIVE_NAMES_BY_FIELD)
      .filter(([field]) => line[field] !== previousLine[field])
      .map(([field, name]) => `{${name}: ${line[field]}}`);
    previousLine = line;
    return directives;
  };
}

/** Returns the type of a chart section, or "part" if that type is the author's own text. */
export const getSectionType = ({ type }) =>
  parseLabel(type).id === type && parseLabel(type).isKnownType ? type : 'part';

/** Joins `rows` into a section of `type`, or into a paragraph if `label` is null. */
export const formatSection = ({ type, label, rows }) =>
  (label === null ? rows : [`{start_of_${type}: ${label}}`, ...rows, `{end_of_${type}}`]).join(
    '\n',
  );

import { memoize } from '../memoize';
import { normalizeNoteName } from './notes';

const MAX_SYMBOL_LENGTH = 24;

const NOTE = '[A-H][#b♯♭]?';
const QUALITY = 'min|Min|mi|m|-|dim|Dim|°|º|o|0|ø|Ø|h';
const DEGREE = '(?:13|11|[245679])';
const MAJOR = '(?:maj|Maj|MAJ|ma|M|Δ|∆|△|\\^)';
const MODIFIER = [
  DEGREE,
  MAJOR,
  '[sS]us|[aA]ug|dim|alt|\\+',
  `(?:[aA]dd)?[#b♯♭]${DEGREE}`,
  `(?:[aA]dd|-b?)${DEGREE}`,
  '(?:no|omit)[35]',
].join('|');
const MODIFIER_GROUP = `\\((?:(?:${MODIFIER}),?){1,4}\\)`;
const SLASHED_MODIFIER = `/(?:${MAJOR}|add|[#b])?${DEGREE}`;
const SUFFIX = `(?:${QUALITY})?(?:${MODIFIER}|${MODIFIER_GROUP}|${SLASHED_MODIFIER}){0,6}`;
const CHORD_PATTERN = new RegExp(`^(${NOTE})(${SUFFIX})(?:/(${NOTE}))?$`);

function getTriadQuality(suffix) {
  if (/^(?:[dD]im|[°ºo0øØh])|^(?:min|mi|m|-)7\(?[b♭-]5/.test(suffix)) return 'diminished';
  if (/^(?:m(?!a[j\d]|a$)|Min|-)/.test(suffix)) return 'minor';
  if (/^(?:\d*[sS]us|[45]$)/.test(suffix)) return 'suspended';
  return 'major';
}

/**
 * Parses a chord symbol with a strict grammar, so that "Chorus" and "Bad" return null.
 * parseChord('F♯m7/E') returns { root: 'F#', suffix: 'm7', bass: 'E', quality: 'minor' }.
 */
export const parseChord = memoize((symbol) => {
  const match = symbol.length <= MAX_SYMBOL_LENGTH && CHORD_PATTERN.exec(symbol);
  if (!match) return null;
  const [, root, suffix, bass] = match;
  return {
    root: normalizeNoteName(root),
    suffix,
    bass: bass ? normalizeNoteName(bass) : null,
    quality: getTriadQuality(suffix),
  };
});

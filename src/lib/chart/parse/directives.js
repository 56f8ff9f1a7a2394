import { memoize } from '../../memoize';

const DIRECTIVE_PATTERN = /^\{\s*(\+?[A-Za-z][\w.]*)(?:-(!?)(\w+)(!?))?(?:\s*:|\s|(?=\}$))/;
const ATTRIBUTE_PATTERN = /^\w+=["']/;
const LABEL_ATTRIBUTE_PATTERN = /\blabel=(?:"([^"]*)"|'([^']*)')/;
const INSTRUMENT_SELECTOR = 'guitar';

const LONG_NAMES = new Map(
  Object.entries({
    t: 'title',
    st: 'subtitle',
    ns: 'new_song',
    c: 'comment',
    ci: 'comment',
    cb: 'comment',
    gc: 'comment',
    comment_italic: 'comment',
    comment_box: 'comment',
    guitar_comment: 'comment',
    highlight: 'comment',
    soc: 'start_of_chorus',
    eoc: 'end_of_chorus',
    sov: 'start_of_verse',
    eov: 'end_of_verse',
    sob: 'start_of_bridge',
    eob: 'end_of_bridge',
    sot: 'start_of_tab',
    eot: 'end_of_tab',
    sog: 'start_of_grid',
    eog: 'end_of_grid',
    metronome: 'tempo',
    bpm: 'tempo',
  }),
);

/** Environments whose content is another language and is not displayed. */
export const DELEGATED_ENVIRONMENTS = ['abc', 'ly', 'svg'];
/** Environments in which only the matching end directive is interpreted. */
export const LITERAL_ENVIRONMENTS = ['tab', 'textblock', ...DELEGATED_ENVIRONMENTS];

function readMetaDirective(value) {
  const [, name = '', metaValue = ''] = /^([^\s:]+):?\s*(.*)$/.exec(value) ?? [];
  return { name: name.toLowerCase(), value: metaValue };
}

/**
 * Parses a trimmed line of the form `{name-selector: value}`; returns null for any other line.
 * `name` is the long lower-case form, and `{meta: key C}` equals `{key: C}`. `isSelected` is false
 * if the selector excludes a guitar. `opens` and `closes` name an environment, or are null.
 */
export const parseDirective = memoize((line) => {
  const match = line.endsWith('}') && DIRECTIVE_PATTERN.exec(line);
  if (!match) return null;
  const [prefix, writtenName, leadingNegation, selector, trailingNegation] = match;
  const lowerCaseName = writtenName.toLowerCase();
  const writtenValue = line.slice(prefix.length, -1).trim();
  const { name, value } =
    lowerCaseName === 'meta'
      ? readMetaDirective(writtenValue)
      : { name: LONG_NAMES.get(lowerCaseName) ?? lowerCaseName, value: writtenValue };
  const isNegated = Boolean(leadingNegation || trailingNegation);
  return {
    name,
    value,
    isSelected: !selector || (selector.toLowerCase() === INSTRUMENT_SELECTOR) !== isNegated,
    opens: name.startsWith('start_of_') ? name.slice('start_of_'.length) : null,
    closes: name.startsWith('end_of_') ? name.slice('end_of_'.length) : null,
  };
});

/** Returns the label in a section directive's `value`: plain text or a `label` attribute. */
export function getDirectiveLabel(value) {
  if (!ATTRIBUTE_PATTERN.test(value)) return value;
  const [, doubleQuoted, singleQuoted] = LABEL_ATTRIBUTE_PATTERN.exec(value) ?? [];
  return doubleQuoted ?? singleQuoted ?? '';
}

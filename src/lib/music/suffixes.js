import { memoize } from '../memoize';

// Applied in order.
const SUFFIX_REWRITES = [
  [/♭/g, 'b'],
  [/♯/g, '#'],
  [/\((\d+)\)$/, 'add$1'],
  [/[(),/]/g, ''],
  [/^(?:[Mm]in|mi|-)/, 'm'],
  [/(?:[Δ∆△^])(?!\d)/, 'maj7'],
  [/Maj|MAJ|ma(?![jd])|M|[Δ∆△^]/, 'maj'],
  [/^maj$/, ''],
  [/^(m?)7maj$/, '$1maj7'],
  [/^m[+#]7$/, 'mmaj7'],
  [/^m9maj7$/, 'mmaj9'],
  [/^(?:Dim|[°ºo0])/, 'dim'],
  [/^[øØh]7?/, 'm7b5'],
  [/-b?(?=\d)/g, 'b'],
  [/\+(?=[59])/g, '#'],
  [/^(\d*)(?:\+|[aA]ug)$/, 'aug$1'],
  [/^\+/, 'aug'],
  [/Sus/, 'sus'],
  [/Add/, 'add'],
  [/sus$|^4$/, 'sus4'],
  [/^(?:sus7|74)$/, '7sus4'],
  [/^2(?:no3)?$/, 'sus2'],
  [/^m2$/, 'madd9'],
  [/6add9$/, '69'],
  [/^(?:no|omit)3$/, '5'],
];

/** Rewrites a written chord suffix in one spelling: "Δ7" is "maj7", "sus" and "4" are "sus4". */
export const normalizeSuffix = memoize((suffix) =>
  SUFFIX_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    suffix,
  ),
);

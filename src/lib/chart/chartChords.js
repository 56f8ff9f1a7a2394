/** Returns the displayed text of a mark's token, including decoration such as "(Am)". */
export const getTokenText = (token) =>
  token.symbol ? token.prefix + token.symbol + token.suffix : token.text;

/** Returns the symbols of the chords among `marks`. */
export const getMarkSymbols = (marks) =>
  marks.filter(({ token }) => token.kind === 'chord').map(({ token }) => token.symbol);

/** Returns every displayed chord symbol of `chart` in order, with duplicates. */
export function listChordSymbols(chart) {
  const symbols = [];
  for (const line of chart.lines) {
    for (const { token } of line.marks) if (token.kind === 'chord') symbols.push(token.symbol);
  }
  return symbols;
}

/** Returns the distinct chord symbols of `chart` in order of first appearance. */
export const listDistinctChordSymbols = (chart) => [...new Set(listChordSymbols(chart))];

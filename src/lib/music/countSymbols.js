/** Returns the number of occurrences of each of `symbols`, in order of first appearance. */
export function countSymbols(symbols) {
  const countsBySymbol = new Map();
  for (const symbol of symbols) countsBySymbol.set(symbol, (countsBySymbol.get(symbol) ?? 0) + 1);
  return countsBySymbol;
}

import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../../constants/tokens';

const CELL_INSET = spacingScale.xs;
// The first entry whose `maxLength` fits the longest label applies. It holds on the smallest phone.
const COLUMN_LIMITS = [
  { maxLength: 3, columnCount: 5 },
  { maxLength: 5, columnCount: 4 },
  { maxLength: 8, columnCount: 3 },
  { maxLength: 14, columnCount: 2 },
  { maxLength: Infinity, columnCount: 1 },
];

/** Returns how many tiles with `labels` fit in one row. */
export function getMaxColumnCount(labels) {
  const labelLength = Math.max(...labels.map((label) => label.length));
  return COLUMN_LIMITS.find(({ maxLength }) => labelLength <= maxLength).columnCount;
}

/** Lays out tiles of equal width in rows that are filled as evenly as `maxColumnCount` allows. */
export function TileGrid({ maxColumnCount, children }) {
  const tileCount = Children.count(children);
  const columnCount = Math.ceil(tileCount / Math.ceil(tileCount / maxColumnCount));
  const width = `${Math.floor(10000 / columnCount) / 100}%`;
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_INSET },
  cell: { padding: CELL_INSET },
});

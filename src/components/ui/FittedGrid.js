import { Children, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';

const CELL_INSET = spacingScale.xs;

/** Fills its width with as many equal columns of at least `minColumnWidth` as fit. */
export function FittedGrid({ minColumnWidth, children }) {
  const [width, setWidth] = useState(0);
  const minCellWidth = minColumnWidth + 2 * CELL_INSET;
  const columnCount = Math.floor(width / minCellWidth);
  // The percentage is rounded down, because an excess of any size wraps the last column.
  const cellWidth = columnCount > 0 ? `${Math.floor(10000 / columnCount) / 100}%` : minCellWidth;
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {Children.map(children, (child) => (
        <View style={{ width: cellWidth, padding: CELL_INSET }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_INSET },
});

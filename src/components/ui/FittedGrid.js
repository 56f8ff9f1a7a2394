import { Children, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';

const GAP = spacingScale.sm;

/** Fills its width with as many equal columns of at least `minColumnWidth` as fit. */
export function FittedGrid({ minColumnWidth, children }) {
  const [width, setWidth] = useState(0);
  const columnCount = Math.floor((width + GAP) / (minColumnWidth + GAP));
  const columnWidth =
    columnCount > 0 ? Math.floor((width + GAP) / columnCount) - GAP : minColumnWidth;
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {Children.map(children, (child) => (
        <View style={{ width: columnWidth }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });

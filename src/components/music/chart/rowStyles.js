import { StyleSheet } from 'react-native';

// ChartLine and CurrentBar must position rows and cells identically.

export const getRowStyle = (row, left) => [styles.row, { top: row.top, height: row.height, left }];

export const getCellStyle = (cell, fontSize) => [
  styles.cell,
  { minWidth: cell.minWidth * fontSize, marginLeft: cell.gap * fontSize },
];

const styles = StyleSheet.create({
  row: { position: 'absolute', right: 0, flexDirection: 'row' },
  cell: { flexDirection: 'row', alignItems: 'center' },
});

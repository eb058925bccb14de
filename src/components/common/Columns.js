import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';

/** Lays children out in `count` equal columns. A child that needs more width wraps the row. */
const Columns = ({ count, gap = SPACING.inline, children }) => {
  const cellStyle = { minWidth: `${Math.floor(100 / count)}%`, padding: gap / 2 };
  return (
    <View style={[styles.row, { margin: -gap / 2 }]}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, cellStyle]}>{child}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, maxWidth: '100%' },
});

export default Columns;

import { StyleSheet } from 'react-native';

import Card from './Card';
import ListRow from './ListRow';

/** Related rows in one card. Each item of `rows` holds the props of a ListRow. */
const ListGroup = ({ rows }) => (
  <Card style={styles.group}>
    {rows.map((rowProps, index) => (
      <ListRow key={index} style={[styles.row, index > 0 && styles.divider]} {...rowProps} />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
  row: { backgroundColor: 'transparent', borderWidth: 0, borderRadius: 0 },
  divider: { borderTopWidth: 1 },
});

export default ListGroup;

import { useNavigation } from '@react-navigation/native';

import { useFormat } from '../../hooks/useFormat';
import { openRecord } from '../../navigation/recordLinks';
import ListRow from '../common/ListRow';
import SyncPill from '../sync/SyncPill';

/** A list row that opens its record and shows whether it is synced. */
const RecordRow = ({ collection, record, amount, children, ...rowProps }) => {
  const navigation = useNavigation();
  const { formatMoney } = useFormat();

  return (
    <ListRow
      value={amount !== undefined && formatMoney(amount)}
      onPress={() => openRecord(navigation, collection, record)}
      {...rowProps}
    >
      {children}
      <SyncPill record={record} />
    </ListRow>
  );
};

export default RecordRow;

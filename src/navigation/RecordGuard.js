import { useState } from 'react';
import { useSelector } from 'react-redux';

import NotFoundScreen from '../components/common/NotFoundScreen';
import { selectRecord } from '../store/booksSelectors';
import { LINK_BY_COLLECTION } from './recordLinks';

// These screens hold nothing that the user typed.
const LIST_ROUTE_NAMES = [
  'HouseDetail',
  'OtherIncomes',
  'RecurringRules',
  'ReportLines',
  'Tenancy',
];

const selectHasAllRecords = (state, params = {}) =>
  Object.entries(LINK_BY_COLLECTION).every(
    ([collection, { paramName }]) =>
      !params[paramName] || selectRecord(state, collection, params[paramName]),
  );

/**
 * Shows a screen only once the records that its parameters name exist. Unless it is a list, it
 * then stays, so that a deletion on another device does not take a half-filled form with it.
 */
const RecordGuard = ({ route, navigation, children }) => {
  const [wasFound, setWasFound] = useState(false);
  const isFound = useSelector((state) => wasFound || selectHasAllRecords(state, route.params));
  if (isFound && !wasFound && !LIST_ROUTE_NAMES.includes(route.name)) setWasFound(true);

  if (isFound) return children;
  return <NotFoundScreen navigation={navigation} />;
};

export default RecordGuard;

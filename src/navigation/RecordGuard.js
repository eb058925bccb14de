import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import { selectRecord } from '../store/booksSelectors';
import { LINK_BY_COLLECTION } from './recordLinks';

const selectHasAllRecords = (state, params = {}) =>
  Object.entries(LINK_BY_COLLECTION).every(
    ([collection, { paramName }]) =>
      !params[paramName] || selectRecord(state, collection, params[paramName]),
  );

/**
 * Shows a screen only once the records that its parameters name exist. The screen then stays, so
 * that a deletion on another device does not take a half-filled form with it.
 */
const RecordGuard = ({ route, navigation, children }) => {
  const { t } = useTranslation();
  const [wasFound, setWasFound] = useState(false);
  const isFound = useSelector((state) => wasFound || selectHasAllRecords(state, route.params));
  if (isFound && !wasFound) setWasFound(true);

  if (isFound) return children;
  return (
    <Screen>
      <EmptyState
        icon="search-outline"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{
          label: t('common.goToHouses'),
          onPress: () => navigation.popTo('Main', { screen: 'Houses' }),
        }}
      />
    </Screen>
  );
};

export default RecordGuard;

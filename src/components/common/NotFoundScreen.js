import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';
import Screen from './Screen';

const NotFoundScreen = ({ navigation }) => {
  const { t } = useTranslation();

  // The replaced screen may have added a button for its record.
  useLayoutEffect(() => navigation.setOptions({ headerRight: undefined }), [navigation]);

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

export default NotFoundScreen;

import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

/** The empty state of a list whose search or filters hide every item. */
const NoMatchesState = ({ title, onClearFilters }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={title}
      message={t('common.noMatchMessage')}
      action={{ label: t('common.clearFilters'), variant: 'secondary', onPress: onClearFilters }}
    />
  );
};

export default NoMatchesState;

import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/common/EmptyState';
import ListScreen from '../../components/common/ListScreen';
import { ICON_BY_CATEGORY } from '../../components/records/categoryIcons';
import RecordRow from '../../components/records/RecordRow';
import { useHouseRecords } from '../../hooks/useBooks';
import { useNextDueText } from '../../hooks/useNextDueText';

const RecurringRulesScreen = ({ route }) => {
  const { t } = useTranslation();
  const getNextDueText = useNextDueText();
  const rules = useHouseRecords('recurringRules', route.params.houseId, 'startDate');

  const renderRule = (rule) => (
    <RecordRow
      collection="recurringRules"
      record={rule}
      icon={ICON_BY_CATEGORY[rule.template.category]}
      title={rule.template.supplier}
      subtitle={`${t(`frequencies.${rule.frequency}`)} · ${getNextDueText(rule)}`}
      amount={rule.template.amount}
    />
  );

  return (
    <ListScreen
      items={rules}
      renderItem={renderRule}
      emptyState={
        <EmptyState
          icon="repeat"
          title={t('recurring.emptyTitle')}
          message={t('recurring.emptyMessage')}
        />
      }
    />
  );
};

export default RecurringRulesScreen;

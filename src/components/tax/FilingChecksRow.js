import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectTaxReturn } from '../../store/taxSelectors';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';

const FilingChecksRow = ({ year }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSelector((state) => selectTaxReturn(state, year).checks.length);

  return (
    <ListRow
      icon="checkmark-done-outline"
      title={t('filingChecks.title')}
      onPress={() => navigation.navigate('FilingChecks', { year })}
    >
      <Pill tone={count > 0 ? 'warning' : 'success'} label={t('filingChecks.summary', { count })} />
    </ListRow>
  );
};

export default FilingChecksRow;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentYear } from '../../hooks/useBooks';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ListScreen from '../common/ListScreen';
import Row from '../common/Row';
import HouseFigures from './HouseFigures';

/** A tab of House detail: the year's totals, then `children`, then the records. */
const HouseRecordList = ({ houseId, children, ...listProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const year = useCurrentYear();

  const header = (
    <>
      <Card onPress={() => navigation.navigate('ReportLines', { year, houseId })}>
        <Row isSpread>
          <AppText variant="label" color="primary">
            {t('houses.yearTotals', { year })}
          </AppText>
          <Icon name="chevron-forward" size={16} color="muted" />
        </Row>
        <HouseFigures houseId={houseId} />
      </Card>
      {children}
    </>
  );

  return <ListScreen header={header} {...listProps} />;
};

export default HouseRecordList;

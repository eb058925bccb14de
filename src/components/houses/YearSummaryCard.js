import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentYear, useYearReport } from '../../hooks/useBooks';
import { RAISED } from '../../theme/tokens';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Row from '../common/Row';

const YearSummaryCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const year = useCurrentYear();
  const { net, taxDue } = useYearReport({ year });

  return (
    <Card style={RAISED} onPress={() => navigation.navigate('Finances', { year })}>
      <Row>
        <Figure
          variant="figure"
          label={t('houses.yearNet', { year })}
          amount={net}
          testID="year-net"
        />
        <Figure
          variant="figure"
          color="accent"
          label={t('houses.taxToSetAside')}
          amount={taxDue}
          testID="year-tax"
        />
      </Row>
    </Card>
  );
};

export default YearSummaryCard;

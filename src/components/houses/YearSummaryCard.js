import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentYear, useYearReport } from '../../hooks/useBooks';
import { RAISED } from '../../theme/tokens';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Figure from '../common/Figure';

const YearSummaryCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const year = useCurrentYear();
  const { net, taxDue } = useYearReport({ year });

  return (
    <Card style={RAISED} onPress={() => navigation.navigate('Finances', { year })}>
      <Columns count={2}>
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
      </Columns>
    </Card>
  );
};

export default YearSummaryCard;

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { explainHouseTax, explainTaxDue, hasFigures } from '../../../domain/tax/explanation';
import { useFormat } from '../../hooks/useFormat';
import { useLocale } from '../../hooks/useLocale';
import { selectHouses } from '../../store/booksSelectors';
import Icon from '../common/Icon';
import FigureCard from './FigureCard';
import FigureRow from './FigureRow';

const HouseExplanation = ({ year, house, houseReport }) => {
  const locale = useLocale();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const openLines = (filters) =>
    navigation.navigate('ReportLines', { year, houseId: house.id, ...filters });

  return (
    <FigureCard title={house.name} subtitle={locale.t(`houseUses.${houseReport.use}`)}>
      {explainHouseTax(houseReport, locale).map(({ key, amount, lineFilters, ...rowProps }) => (
        <FigureRow
          key={key}
          value={formatMoney(amount)}
          onPress={lineFilters && (() => openLines(lineFilters))}
          testID={`explanation-${key}`}
          {...rowProps}
        >
          <View style={styles.chevron}>
            {lineFilters && <Icon name="chevron-forward" size={16} color="muted" />}
          </View>
        </FigureRow>
      ))}
    </FigureCard>
  );
};

/** The steps from each house's rent to the tax of `report`, a year report. */
const TaxExplanation = ({ year, report }) => {
  const locale = useLocale();
  const { formatMoney } = useFormat();
  const houses = useSelector(selectHouses);
  const { label, caption, amount } = explainTaxDue(report, locale);

  const renderHouse = (house) => {
    const houseReport = report.houses.find(({ houseId }) => houseId === house.id);
    if (!houseReport || !hasFigures(houseReport)) return null;
    return <HouseExplanation key={house.id} year={year} house={house} houseReport={houseReport} />;
  };

  return (
    <>
      {houses.map(renderHouse)}
      <FigureCard title={locale.t('explanation.totalTitle', { year })}>
        <FigureRow
          isTotal
          label={label}
          caption={caption}
          value={formatMoney(amount)}
          testID="explanation-taxDue"
        >
          <View style={styles.chevron} />
        </FigureRow>
      </FigureCard>
    </>
  );
};

const styles = StyleSheet.create({ chevron: { width: 20, alignItems: 'flex-end' } });

export default TaxExplanation;

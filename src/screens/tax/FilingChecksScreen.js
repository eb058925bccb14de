import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import SectionTitle from '../../components/common/SectionTitle';
import ContractRow from '../../components/contracts/ContractRow';
import { useBooks } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';
import { selectHouses } from '../../store/booksSelectors';
import { selectTaxReturn } from '../../store/taxSelectors';

// The other checks are about contracts, which are listed below the check.
const LINE_FILTERS_BY_CHECK = {
  expensesWithoutReceipt: { kind: 'expense', receipt: 'missing' },
  repairsPaidByDeposit: { kind: 'expense' },
  costsNeedDocumentation: { kind: 'expense' },
  commonCostsHigh: { category: 'common_costs' },
  insuranceHigh: { category: 'insurance' },
  depreciationRateHigh: { kind: 'depreciation' },
};

const FilingCheck = ({
  year,
  check: { code, houseId, recordIds = [], amount, limit, percent },
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatPercent } = useFormat();
  const contracts = useBooks().contracts.filter(({ id }) => recordIds.includes(id));
  const lineFilters = LINE_FILTERS_BY_CHECK[code];

  return (
    <>
      <Banner
        tone="warning"
        message={t(`filingChecks.${code}`, {
          count: recordIds.length,
          amount: amount && formatMoney(amount),
          limit: limit && formatMoney(limit),
          percent: percent && formatPercent(percent),
        })}
        action={
          lineFilters && {
            label: t('filingChecks.showRows'),
            onPress: () => navigation.navigate('ReportLines', { year, houseId, ...lineFilters }),
          }
        }
      />
      {contracts.map((contract) => (
        <ContractRow key={contract.id} contract={contract} />
      ))}
    </>
  );
};

const FilingChecksScreen = ({ route }) => {
  const { t } = useTranslation();
  const { year } = route.params;
  const houses = useSelector(selectHouses);
  const { checks } = useSelector((state) => selectTaxReturn(state, year));

  const renderHouse = ({ id, name }) => {
    const houseChecks = checks.filter(({ houseId }) => houseId === id);
    if (houseChecks.length === 0) return null;
    return (
      <Fragment key={id}>
        <SectionTitle title={name} />
        {houseChecks.map((check) => (
          <FilingCheck key={check.code} year={year} check={check} />
        ))}
      </Fragment>
    );
  };

  return (
    <Screen>
      {checks.length === 0 ? (
        <EmptyState
          icon="checkmark-done-outline"
          title={t('filingChecks.emptyTitle', { year })}
          message={t('filingChecks.emptyMessage')}
        />
      ) : (
        <AppText color="secondary">{t('filingChecks.introduction', { year })}</AppText>
      )}
      {houses.map(renderHouse)}
    </Screen>
  );
};

export default FilingChecksScreen;

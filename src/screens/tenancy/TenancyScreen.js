import { useTranslation } from 'react-i18next';

import { sortBy } from '../../../domain/sortBy';
import { isSigned } from '../../../domain/tenancy/terms';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ExpandableSection from '../../components/tenancy/ExpandableSection';
import MonthRow from '../../components/tenancy/MonthRow';
import PaymentRow from '../../components/tenancy/PaymentRow';
import RentCard from '../../components/tenancy/RentCard';
import TermsCard from '../../components/tenancy/TermsCard';
import Timeline from '../../components/tenancy/Timeline';
import { useTenancy } from '../../hooks/useTenancy';

const TenancyScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const tenancy = useTenancy(route.params.contractId);
  const { contract, books, ledger } = tenancy;
  const openRoute = (routeName, params) =>
    navigation.navigate(routeName, {
      houseId: contract.houseId,
      contractId: contract.id,
      ...params,
    });

  // Paper signing can be undone on the contract, which returns here.
  if (!isSigned(contract)) {
    return (
      <Screen>
        <EmptyState
          icon="document-text-outline"
          title={t('tenancy.unsignedTitle')}
          message={t('tenancy.unsignedMessage')}
          action={{ label: t('tenancy.viewContract'), onPress: () => openRoute('ContractForm') }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <TermsCard tenancy={tenancy} onOpen={openRoute} />
      <RentCard tenancy={tenancy} onOpen={openRoute} />
      <Timeline tenancy={tenancy} onOpen={openRoute} />
      <ExpandableSection
        title={t('tenancy.months')}
        expandLabel={t('tenancy.allMonths', { count: ledger.months.length })}
        items={[...ledger.months].reverse()}
        renderItem={(month) => (
          <MonthRow key={month.month} month={month} hasPayments={ledger.hasPayments} />
        )}
      />
      <ExpandableSection
        title={t('payments.title')}
        expandLabel={t('payments.all', { count: books.payments.length })}
        items={sortBy(books.payments, 'date', 'id').reverse()}
        renderItem={(payment) => <PaymentRow key={payment.id} payment={payment} />}
      />
    </Screen>
  );
};

export default TenancyScreen;

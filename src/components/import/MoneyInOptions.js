import { useTranslation } from 'react-i18next';

import { sortBy } from '../../../domain/sortBy';
import { isSigned } from '../../../domain/tenancy/terms';
import { useBooks } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';
import OptionGroup from '../common/OptionGroup';

/** `value` is a contract's id or 'otherIncome'. `onChange` receives a choice for applyChoice. */
const MoneyInOptions = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { contracts, houses } = useBooks();

  const createPaymentOption = (contract) => ({
    value: contract.id,
    label: t('import.paymentFrom', { name: contract.tenantName }),
    description: t('import.tenancy', {
      house: houses.find(({ id }) => id === contract.houseId).name,
      day: formatDay(contract.startDate),
    }),
    choice: { action: 'setPayment', contract },
  });

  const options = [
    ...sortBy(contracts.filter(isSigned), 'startDate').reverse().map(createPaymentOption),
    {
      value: 'otherIncome',
      label: t('import.otherIncome'),
      description: t('import.otherIncomeHint'),
      choice: { action: 'setOtherIncome' },
    },
  ];

  return (
    <OptionGroup
      label={label}
      options={options}
      value={value}
      onChange={(newValue) => onChange(options.find((option) => option.value === newValue).choice)}
    />
  );
};

export default MoneyInOptions;

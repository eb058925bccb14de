import { useTranslation } from 'react-i18next';

import { formatAccountNumber } from '../../../domain/format';
import { useFormat } from '../../hooks/useFormat';
import { capitalize } from '../../utils/capitalize';
import Card from '../common/Card';
import DetailRow from '../common/DetailRow';
import Row from '../common/Row';
import ContractStatusPills from './ContractStatusPills';

/** The form's main fields, read-only and as agreed: no tenancy change is applied. */
const LockedContractFields = ({ contract }) => {
  const { t } = useTranslation();
  const { formatLongDay, formatMoney } = useFormat();
  const { endDate, deposit, depositAccount, signedOn } = contract;

  const rows = [
    ['contracts.tenantName', contract.tenantName],
    ['contracts.tenantEmail', contract.tenantEmail],
    ['fields.startDate', formatLongDay(contract.startDate)],
    ['fields.endDate', endDate ? formatLongDay(endDate) : capitalize(t('contracts.noEndDate'))],
    ['fields.monthlyRent', formatMoney(contract.monthlyRent)],
    ['fields.deposit', formatMoney(deposit)],
    ['contracts.depositType', deposit > 0 && t(`depositTypes.${contract.depositType}`)],
    ['contracts.depositAccount', depositAccount && formatAccountNumber(depositAccount)],
    [`signingMethods.${contract.signingMethod}`, signedOn && formatLongDay(signedOn)],
  ].filter(([, value]) => value);

  return (
    <Card>
      <Row>
        <ContractStatusPills contract={contract} />
      </Row>
      {rows.map(([labelKey, value]) => (
        <DetailRow key={labelKey} label={t(labelKey)} value={value} />
      ))}
    </Card>
  );
};

export default LockedContractFields;

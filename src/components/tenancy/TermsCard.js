import { useTranslation } from 'react-i18next';

import { DEFAULT_DUE_DAY, getContractTerms } from '../../../domain/schemas/contract';
import { getCurrentRent } from '../../../domain/tenancy/terms';
import { useContractPeriodText } from '../../hooks/useContractPeriodText';
import { useFormat } from '../../hooks/useFormat';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import DetailRow from '../common/DetailRow';
import Row from '../common/Row';

const TermsCard = ({ tenancy: { contract, house, terms, today }, onOpen }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const period = useContractPeriodText(contract);

  return (
    <Card>
      <AppText variant="section">{contract.tenantName}</AppText>
      <DetailRow label={t('tenancy.period')} value={period} testID="tenancy-period" />
      <DetailRow
        label={t('tenancy.rentOnDueDay', { day: contract.dueDay ?? DEFAULT_DUE_DAY })}
        value={formatMoney(getCurrentRent(terms, today))}
        testID="tenancy-rent"
      />
      {contract.deposit > 0 && (
        <DetailRow label={t('fields.deposit')} value={formatMoney(contract.deposit)} />
      )}
      <DetailRow
        label={t('tenancy.noticePeriod')}
        value={t('tenancy.monthCount', { count: getContractTerms(contract).noticeMonths })}
      />
      <Row isSpread>
        <AppText variant="meta" color="secondary">
          {house.name}
        </AppText>
        <Button
          variant="text"
          icon="document-lock-outline"
          label={t('tenancy.viewContract')}
          onPress={() => onOpen('ContractForm')}
        />
      </Row>
    </Card>
  );
};

export default TermsCard;

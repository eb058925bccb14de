import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getMissingField } from '../../../domain/import/proposal';
import { useFormat } from '../../hooks/useFormat';
import { selectHouses, selectRecord } from '../../store/booksSelectors';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';

/** One row of the file and the record that it becomes. */
const ProposalCard = ({ proposal, onPress }) => {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormat();
  const { line, row, type, name, date, amount, category, houseId, contractId, reason } = proposal;
  const houses = useSelector(selectHouses);
  const contract = useSelector((state) => selectRecord(state, 'contracts', contractId));
  const missingField = getMissingField(proposal);

  const details = [
    type === 'stay' ? `${formatDay(date)} – ${formatDay(row.endDate)}` : formatDay(date),
    type === 'expense' && t(`categories.${category}`),
    type === 'otherIncome' && t('import.otherIncome'),
    contract && t('import.paymentFrom', { name: contract.tenantName }),
    row.fee > 0 &&
      t(proposal.feeDuplicateOf ? 'import.recordedFee' : 'import.fee', {
        amount: formatMoney(row.fee),
      }),
    houses.length > 1 && (houses.find(({ id }) => id === houseId)?.name ?? row.house),
  ];

  return (
    <ListRow
      title={name.trim() || t('import.line', { line })}
      subtitle={details.filter(Boolean).join(' · ')}
      value={type === 'expense' ? formatMoney(-amount) : `+${formatMoney(amount)}`}
      onPress={onPress}
    >
      {reason && (
        <Pill
          tone={reason === 'alreadyImported' ? 'neutral' : 'warning'}
          label={t(`import.reasons.${reason}`)}
        />
      )}
      {missingField && <Pill tone="error" label={t(`import.missingField.${missingField}`)} />}
    </ListRow>
  );
};

export default ProposalCard;

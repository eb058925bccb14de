import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isBelowMinTerm, listContractNotes } from '../../../domain/contracts/contractNotes';
import { DEPOSIT_TYPES } from '../../../domain/schemas/contract';
import { useOptions } from '../../hooks/useOptions';
import ChipGroup from '../common/ChipGroup';
import DateBox from '../form/DateBox';
import DigitsBox, { ACCOUNT_NUMBER_GROUPS } from '../form/DigitsBox';
import EmailBox from '../form/EmailBox';
import Field from '../form/Field';
import MoneyBox from '../form/MoneyBox';
import TextBox from '../form/TextBox';
import ContractNote from './ContractNote';

/** The fields that every contract needs, with the notes on term and deposit. */
const ContractFields = ({ isNew }) => {
  const { t } = useTranslation();
  const depositTypeOptions = useOptions('depositTypes', DEPOSIT_TYPES);
  const values = useWatch();
  const notes = listContractNotes(values);
  const findNote = (fieldName) => notes.find(({ field }) => field === fieldName);

  return (
    <>
      <Field
        name="tenantName"
        label={t('contracts.tenantName')}
        Input={TextBox}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isNew}
      />
      <Field name="tenantEmail" label={t('contracts.tenantEmail')} Input={EmailBox} />
      <Field name="startDate" label={t('fields.startDate')} Input={DateBox} />
      <Field
        name="endDate"
        label={t('fields.endDate')}
        hint={t('contracts.endDateHint')}
        Input={DateBox}
        isClearable
      />
      {(isBelowMinTerm(values) || Boolean(values.terms.shortTermReason)) && (
        <Field name="terms.shortTermReason" label={t('terms.shortTermReason')} Input={TextBox} />
      )}
      <ContractNote note={findNote('endDate')} />
      <Field name="monthlyRent" label={t('fields.monthlyRent')} Input={MoneyBox} />
      <Field
        name="deposit"
        label={t('fields.deposit')}
        hint={t('fields.depositHint')}
        Input={MoneyBox}
      />
      <ContractNote note={findNote('deposit')} />
      <Field
        name="depositType"
        label={t('contracts.depositType')}
        Input={ChipGroup}
        options={depositTypeOptions}
      />
      <ContractNote note={findNote('depositType')} />
      {values.depositType === 'account' && (
        <Field
          name="depositAccount"
          label={t('contracts.depositAccount')}
          hint={t('contracts.depositAccountHint')}
          Input={DigitsBox}
          groupLengths={ACCOUNT_NUMBER_GROUPS}
        />
      )}
    </>
  );
};

export default ContractFields;

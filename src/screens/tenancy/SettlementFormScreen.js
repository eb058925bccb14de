import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createSettlementSchema } from '../../../domain/tenancy/formSchemas';
import { listPayments } from '../../../domain/tenancy/ledger';
import { findSettlement, suggestArrears } from '../../../domain/tenancy/settlement';
import Banner from '../../components/common/Banner';
import DateBox from '../../components/form/DateBox';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import MoneyBox from '../../components/form/MoneyBox';
import TextBox from '../../components/form/TextBox';
import DeleteRecordButton from '../../components/records/DeleteRecordButton';
import SettlementSummary from '../../components/tenancy/SettlementSummary';
import ViewLetterButton from '../../components/tenancy/ViewLetterButton';
import { useServices } from '../../context/ServicesContext';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useTenancy } from '../../hooks/useTenancy';

/** A tenancy has one settlement, so the form edits it if it exists. */
const SettlementFormScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { tenancies } = useServices();
  const { houseId, contractId } = params;
  const { contract, books, terms, today } = useTenancy(contractId);
  const [settlement] = useState(findSettlement(contract, books.tenancyChanges));
  const [depositPayment] = useState(listPayments(contract, books.payments, 'from_deposit')[0]);
  const savedRecord = settlement ?? depositPayment;
  const isRunning = terms.endDate === null || terms.endDate > today;

  const form = useEditorForm({
    schema: createSettlementSchema(contract, books, today),
    defaultValues: {
      arrears: (settlement?.arrears ?? suggestArrears(contract, books, today)) || '',
      damage: settlement?.damage || '',
      damageNote: settlement?.damageNote ?? '',
      date: savedRecord?.date ?? today,
    },
    onSave: async (fields) => {
      const changeId = await tenancies.settleDeposit(contract, fields);
      return () => navigation.replace('TenancyLetter', { houseId, contractId, changeId });
    },
  });

  return (
    <FormScreen form={form} submitLabel={t('tenancy.saveAndViewLetter')}>
      {isRunning && <Banner tone="warning" message={t('settlement.stillRunning')} />}
      <Field
        name="arrears"
        label={t('settlement.arrears')}
        hint={t('settlement.arrearsHint')}
        Input={MoneyBox}
      />
      <Field
        name="damage"
        label={t('settlement.damage')}
        hint={t('settlement.damageHint')}
        Input={MoneyBox}
      />
      <Field name="damageNote" label={t('settlement.damageNote')} Input={TextBox} multiline />
      <Field name="date" label={t('fields.date')} Input={DateBox} />
      <SettlementSummary deposit={contract.deposit} />
      {settlement && <ViewLetterButton change={settlement} />}
      {savedRecord && (
        <DeleteRecordButton
          record={savedRecord}
          name={t('settlement.thisSettlement')}
          message={t('settlement.deleteMessage')}
          label={t('settlement.delete')}
          form={form}
          onDelete={() => tenancies.deleteSettlement(contract)}
        />
      )}
    </FormScreen>
  );
};

export default SettlementFormScreen;

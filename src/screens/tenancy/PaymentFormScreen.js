import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createPaymentSchema } from '../../../domain/tenancy/formSchemas';
import { isLate, listUnpaidMonths } from '../../../domain/tenancy/ledger';
import ChipGroup from '../../components/common/ChipGroup';
import DateBox from '../../components/form/DateBox';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import MoneyBox from '../../components/form/MoneyBox';
import DeleteRecordButton from '../../components/records/DeleteRecordButton';
import WriteOffNote from '../../components/tenancy/WriteOffNote';
import { useServices } from '../../context/ServicesContext';
import { useRecord, useRecordId } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useFormat } from '../../hooks/useFormat';
import { useOptions } from '../../hooks/useOptions';
import { useTenancy } from '../../hooks/useTenancy';

// A payment from the deposit is edited through its settlement.
const EDITABLE_KINDS = ['payment', 'write_off'];

const PaymentFormScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { tenancies } = useServices();
  const kindOptions = useOptions('paymentKinds', EDITABLE_KINDS);
  const { contract, books, ledger, today } = useTenancy(params.contractId);
  const payment = useRecord('payments', params.paymentId);
  const id = useRecordId(payment?.id);

  const form = useEditorForm({
    schema: createPaymentSchema(contract, books, today, id),
    defaultValues: {
      kind: params.kind === 'write_off' ? 'write_off' : 'payment',
      amount: listUnpaidMonths(ledger)[0]?.amount ?? '',
      date: today,
      ...payment,
    },
    isStoredRecord: Boolean(payment),
    onSave: (fields) => tenancies.savePayment(contract, { ...payment, ...fields, id }),
  });
  const isWriteOff = useWatch({ control: form.control, name: 'kind' }) === 'write_off';
  const owedHint = t('payments.owedHint', {
    name: contract.tenantName,
    amount: formatMoney(ledger.owed),
  });

  return (
    <FormScreen form={form} submitLabel={t('common.save')}>
      <Field
        name="kind"
        label={t('payments.kind')}
        hint={t(isWriteOff ? 'payments.writeOffHint' : 'payments.paymentHint')}
        Input={ChipGroup}
        options={kindOptions}
      />
      <Field
        name="amount"
        label={t('fields.amount')}
        hint={isLate(ledger) && owedHint}
        Input={MoneyBox}
      />
      <Field name="date" label={t('fields.date')} Input={DateBox} />
      {!isWriteOff && <WriteOffNote ledger={ledger} />}
      {payment && (
        <DeleteRecordButton
          collection="payments"
          record={payment}
          name={formatMoney(payment.amount)}
          message={t('payments.deleteMessage')}
          label={t('payments.delete')}
          onDelete={() => tenancies.deletePayments([payment])}
          form={form}
        />
      )}
    </FormScreen>
  );
};

export default PaymentFormScreen;

import { useTranslation } from 'react-i18next';

import { otherIncomeSchema } from '../../../domain/schemas/tenancy';
import DateBox from '../../components/form/DateBox';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import MoneyBox from '../../components/form/MoneyBox';
import TextBox from '../../components/form/TextBox';
import DeleteRecordButton from '../../components/records/DeleteRecordButton';
import { useServices } from '../../context/ServicesContext';
import { useRecord, useRecordId, useToday } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';

const OtherIncomeFormScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { records } = useServices();
  const today = useToday();
  const otherIncome = useRecord('otherIncomes', params.otherIncomeId);
  const id = useRecordId(otherIncome?.id);

  const form = useEditorForm({
    schema: otherIncomeSchema,
    defaultValues: { houseId: params.houseId, amount: '', text: '', date: today, ...otherIncome },
    isStoredRecord: Boolean(otherIncome),
    onSave: (fields) => records.saveRecord('otherIncomes', { ...fields, id }),
  });

  return (
    <FormScreen form={form} submitLabel={t('common.save')}>
      <Field name="amount" label={t('fields.amount')} Input={MoneyBox} autoFocus={!otherIncome} />
      <Field
        name="text"
        label={t('otherIncome.text')}
        hint={t('otherIncome.examples')}
        Input={TextBox}
      />
      <Field name="date" label={t('fields.date')} Input={DateBox} />
      {otherIncome && (
        <DeleteRecordButton
          collection="otherIncomes"
          record={otherIncome}
          name={otherIncome.text}
          label={t('otherIncome.delete')}
          form={form}
        />
      )}
    </FormScreen>
  );
};

export default OtherIncomeFormScreen;

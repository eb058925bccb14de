import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/common/Banner';
import ChipGroup from '../../components/common/ChipGroup';
import DateBox from '../../components/form/DateBox';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import MoneyBox from '../../components/form/MoneyBox';
import TextBox from '../../components/form/TextBox';
import DeleteRecordButton from '../../components/records/DeleteRecordButton';
import { useServices } from '../../context/ServicesContext';
import { getStayFormValues, previewStayIncome, stayFormSchema } from '../../forms/stayForm';
import { useRecord, useRecordId } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useFormat } from '../../hooks/useFormat';

const StayFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { records } = useServices();
  const stay = useRecord('shortTermRentals', route.params.stayId);
  const id = useRecordId(stay?.id);

  const form = useEditorForm({
    schema: stayFormSchema,
    defaultValues: getStayFormValues(stay, route.params.houseId),
    isStoredRecord: Boolean(stay),
    onSave: (fields) => records.saveRecord('shortTermRentals', { ...fields, id }),
  });
  const values = useWatch({ control: form.control });
  const income = previewStayIncome(values);
  const priceLabels = { monthlyRent: t('fields.monthlyRent'), totalPrice: t('stays.totalPrice') };
  const priceOptions = Object.entries(priceLabels).map(([value, label]) => ({ value, label }));

  return (
    <FormScreen form={form} submitLabel={t('common.save')}>
      <Field
        name="guestName"
        label={t('stays.guestName')}
        Input={TextBox}
        autoCapitalize="words"
        autoFocus={!stay}
      />
      <Field name="startDate" label={t('fields.startDate')} Input={DateBox} />
      <Field name="endDate" label={t('fields.endDate')} Input={DateBox} />
      <Field
        name="priceField"
        label={t('stays.pricing')}
        Input={ChipGroup}
        options={priceOptions}
      />
      <Field
        key={values.priceField}
        name={values.priceField}
        label={priceLabels[values.priceField]}
        hint={values.priceField === 'totalPrice' && t('stays.totalPriceHint')}
        Input={MoneyBox}
      />
      {income !== undefined && (
        <Banner message={t('stays.income', { amount: formatMoney(income) })} />
      )}
      <Field
        name="deposit"
        label={t('fields.deposit')}
        hint={t('fields.depositHint')}
        Input={MoneyBox}
      />
      {stay && (
        <DeleteRecordButton
          collection="shortTermRentals"
          record={stay}
          name={stay.guestName}
          label={t('stays.delete')}
          form={form}
        />
      )}
    </FormScreen>
  );
};

export default StayFormScreen;

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { dayField } from '../../../domain/schemas/fields';
import { createIndexRiseSchema, previewMaxRent } from '../../../domain/tenancy/formSchemas';
import {
  getBaseRent,
  getEarliestRiseDate,
  suggestRiseDate,
} from '../../../domain/tenancy/indexRise';
import Banner from '../../components/common/Banner';
import DateBox from '../../components/form/DateBox';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import MoneyBox from '../../components/form/MoneyBox';
import NumberBox from '../../components/form/NumberBox';
import UndoChangeButton from '../../components/tenancy/UndoChangeButton';
import ViewLetterButton from '../../components/tenancy/ViewLetterButton';
import { useServices } from '../../context/ServicesContext';
import { useRecord, useRecordId } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useFormat } from '../../hooks/useFormat';
import { useTenancy } from '../../hooks/useTenancy';

const IndexRiseFormScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { formatLongDay, formatMoney, formatMonth } = useFormat();
  const { tenancies } = useServices();
  const { contract, terms, today } = useTenancy(params.contractId);
  const id = useRecordId(params.changeId);
  const change = useRecord('tenancyChanges', id);
  const baseRent = getBaseRent(terms, change?.date);

  const form = useEditorForm({
    schema: createIndexRiseSchema(terms, baseRent),
    defaultValues: {
      oldIndex: '',
      newIndex: '',
      noticeDate: today,
      ...change?.indexRise,
      monthlyRent: change?.monthlyRent ?? '',
      date: change?.date ?? suggestRiseDate(baseRent, today),
    },
    onSave: async (fields) => {
      await tenancies.saveChange(contract, { ...fields, id, kind: 'rent' });
      return () => navigation.replace('TenancyLetter', { ...params, changeId: id });
    },
  });
  const values = useWatch({ control: form.control });
  const maxRent = previewMaxRent(baseRent, values);
  const noticeDate = dayField.safeParse(values.noticeDate).data ?? today;
  const earliestDate = getEarliestRiseDate(baseRent, noticeDate);

  return (
    <FormScreen form={form} submitLabel={t('tenancy.saveAndViewLetter')}>
      <Banner
        title={t('indexRise.baseRent', {
          amount: formatMoney(baseRent.monthlyRent),
          day: formatLongDay(baseRent.date),
        })}
        message={t('indexRise.source')}
      />
      <Field
        name="oldIndex"
        label={t('indexRise.oldIndex')}
        hint={t('indexRise.oldIndexHint', { month: formatMonth(baseRent.date) })}
        Input={NumberBox}
      />
      <Field name="newIndex" label={t('indexRise.newIndex')} Input={NumberBox} />
      {maxRent > baseRent.monthlyRent && (
        <Banner tone="success" message={t('indexRise.maxRent', { amount: formatMoney(maxRent) })} />
      )}
      <Field
        name="monthlyRent"
        label={t('common.optional', { label: t('rentChange.newRent') })}
        hint={t('indexRise.rentHint')}
        Input={MoneyBox}
      />
      <Field name="noticeDate" label={t('tenancy.noticeDate')} Input={DateBox} />
      <Banner message={t('indexRise.earliestDate', { day: formatLongDay(earliestDate) })} />
      <Field name="date" label={t('rentChange.date')} Input={DateBox} />
      {Boolean(params.changeId) && (
        <>
          <ViewLetterButton change={change} />
          <UndoChangeButton change={change} form={form} />
        </>
      )}
    </FormScreen>
  );
};

export default IndexRiseFormScreen;

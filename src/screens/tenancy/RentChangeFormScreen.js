import { useTranslation } from 'react-i18next';

import { createRentChangeSchema } from '../../../domain/tenancy/formSchemas';
import { getCurrentRent } from '../../../domain/tenancy/terms';
import DateBox from '../../components/form/DateBox';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import MoneyBox from '../../components/form/MoneyBox';
import UndoChangeButton from '../../components/tenancy/UndoChangeButton';
import WriteOffNote from '../../components/tenancy/WriteOffNote';
import { useServices } from '../../context/ServicesContext';
import { useRecord, useRecordId } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useFormat } from '../../hooks/useFormat';
import { useTenancy } from '../../hooks/useTenancy';

const RentChangeFormScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { tenancies } = useServices();
  const { contract, terms, ledger, today } = useTenancy(params.contractId);
  const change = useRecord('tenancyChanges', params.changeId);
  const id = useRecordId(change?.id);

  const form = useEditorForm({
    schema: createRentChangeSchema(terms),
    defaultValues: { monthlyRent: '', date: '', ...change },
    isStoredRecord: Boolean(change),
    onSave: (fields) => tenancies.saveChange(contract, { ...fields, id, kind: 'rent' }),
  });

  return (
    <FormScreen form={form} submitLabel={t('common.save')}>
      <Field
        name="monthlyRent"
        label={t('rentChange.newRent')}
        hint={t('rentChange.currentRent', { amount: formatMoney(getCurrentRent(terms, today)) })}
        Input={MoneyBox}
        autoFocus={!change}
      />
      <Field
        name="date"
        label={t('rentChange.date')}
        hint={t('rentChange.dateHint')}
        Input={DateBox}
      />
      <WriteOffNote ledger={ledger} />
      {change && <UndoChangeButton change={change} form={form} />}
    </FormScreen>
  );
};

export default RentChangeFormScreen;

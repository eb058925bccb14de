import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createEndChangeSchema } from '../../../domain/tenancy/formSchemas';
import { getEndDateAfterNotice } from '../../../domain/tenancy/notice';
import DateBox from '../../components/form/DateBox';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import SwitchField from '../../components/form/SwitchField';
import NoticeDateField from '../../components/tenancy/NoticeDateField';
import UndoChangeButton from '../../components/tenancy/UndoChangeButton';
import WriteOffNote from '../../components/tenancy/WriteOffNote';
import { useServices } from '../../context/ServicesContext';
import { useRecord, useRecordId } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useFormat } from '../../hooks/useFormat';
import { useTenancy } from '../../hooks/useTenancy';

/** Ends a tenancy or, as the route ExtensionForm, extends it. With `changeId` it edits either. */
const EndChangeFormScreen = ({ route: { name, params } }) => {
  const { t } = useTranslation();
  const { formatLongDay } = useFormat();
  const { tenancies } = useServices();
  const { contract, terms: liveTerms, ledger, today } = useTenancy(params.contractId);
  // The save changes the terms, which must not change the form while it closes.
  const [terms] = useState(liveTerms);
  const change = useRecord('tenancyChanges', params.changeId);
  const id = useRecordId(change?.id);
  const mustExtend = name === 'ExtensionForm' && terms.endDate !== null;
  const isNotice = !change && !mustExtend;

  const form = useEditorForm({
    schema: createEndChangeSchema(terms, { mustExtend }),
    defaultValues: {
      noticeDate: today,
      date: isNotice ? getEndDateAfterNotice(contract, terms, today) : (change?.date ?? ''),
      isOpenEnded: change?.date === null,
    },
    onSave: (fields) => tenancies.saveChange(contract, { ...fields, id, kind: 'end' }),
  });
  const isOpenEnded = useWatch({ control: form.control, name: 'isOpenEnded' });
  const dateHint = mustExtend
    ? t('endChange.currentEnd', { day: formatLongDay(terms.endDate) })
    : t('endChange.dateHint');

  return (
    <FormScreen form={form} submitLabel={t('common.save')}>
      {isNotice ? (
        <NoticeDateField contract={contract} terms={terms} />
      ) : (
        <SwitchField
          name="isOpenEnded"
          label={t('endChange.openEnded')}
          hint={t('endChange.openEndedHint')}
        />
      )}
      {!isOpenEnded && (
        <Field name="date" label={t('endChange.date')} hint={dateHint} Input={DateBox} />
      )}
      <WriteOffNote ledger={ledger} />
      {change && <UndoChangeButton change={change} form={form} />}
    </FormScreen>
  );
};

export default EndChangeFormScreen;

import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getContractTerms } from '../../../domain/schemas/contract';
import { dayField } from '../../../domain/schemas/fields';
import { getEndDateAfterNotice } from '../../../domain/tenancy/notice';
import DateBox from '../form/DateBox';
import Field from '../form/Field';

/** Asks for `noticeDate`, and sets the form's `date` to the last day that follows from it. */
const NoticeDateField = ({ contract, terms }) => {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { canEndEarly, noticeMonths } = getContractTerms(contract);

  const setNoticeDate = (noticeDate) => {
    setValue('noticeDate', noticeDate);
    if (!dayField.safeParse(noticeDate).success) return;
    const endDate = getEndDateAfterNotice(contract, terms, noticeDate);
    setValue('date', endDate, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <Field
      name="noticeDate"
      label={t('tenancy.noticeDate')}
      hint={
        canEndEarly || !contract.endDate
          ? t('endChange.noticeHint', { count: noticeMonths })
          : t('endChange.bindingTermHint')
      }
      Input={DateBox}
      onChange={setNoticeDate}
    />
  );
};

export default NoticeDateField;

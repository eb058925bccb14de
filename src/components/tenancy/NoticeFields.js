import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getContractTerms } from '../../../domain/schemas/contract';
import { dayField } from '../../../domain/schemas/fields';
import { getEndDateAfterNotice } from '../../../domain/tenancy/notice';
import { useFormat } from '../../hooks/useFormat';
import Banner from '../common/Banner';
import DateBox from '../form/DateBox';
import Field from '../form/Field';

/** Asks for `noticeDate`, and offers the resulting last day as the form's `date`. */
const NoticeFields = ({ contract, terms }) => {
  const { t } = useTranslation();
  const { formatLongDay } = useFormat();
  const { setValue } = useFormContext();
  const { noticeDate, date } = useWatch();
  const { canEndEarly, noticeMonths } = getContractTerms(contract);
  const suggestedDate =
    dayField.safeParse(noticeDate).success && getEndDateAfterNotice(contract, terms, noticeDate);
  const applySuggestion = {
    label: t('endChange.useSuggestion'),
    onPress: () => setValue('date', suggestedDate, { shouldDirty: true, shouldValidate: true }),
  };

  return (
    <>
      <Field
        name="noticeDate"
        label={t('tenancy.noticeDate')}
        hint={
          canEndEarly || !contract.endDate
            ? t('endChange.noticeHint', { count: noticeMonths })
            : t('endChange.bindingTermHint')
        }
        Input={DateBox}
      />
      {suggestedDate && (
        <Banner
          message={t('endChange.suggestion', { day: formatLongDay(suggestedDate) })}
          action={suggestedDate === date ? undefined : applySuggestion}
        />
      )}
    </>
  );
};

export default NoticeFields;

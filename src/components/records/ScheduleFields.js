import { useTranslation } from 'react-i18next';

import { FREQUENCIES } from '../../../domain/schemas/recurringRule';
import { useOptions } from '../../hooks/useOptions';
import ChipGroup from '../common/ChipGroup';
import DateBox from '../form/DateBox';
import Field from '../form/Field';

/** How often a recurring expense repeats, and until when. */
const ScheduleFields = () => {
  const { t } = useTranslation();
  const frequencyOptions = useOptions('frequencies', FREQUENCIES);
  return (
    <>
      <Field
        name="frequency"
        label={t('recurring.frequency')}
        Input={ChipGroup}
        options={frequencyOptions}
      />
      <Field
        name="endDate"
        label={t('common.optional', { label: t('fields.endDate') })}
        Input={DateBox}
        isClearable
      />
    </>
  );
};

export default ScheduleFields;

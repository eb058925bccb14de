import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../../domain/format';
import { INCLUDED_ITEMS, UPKEEP_OPTIONS } from '../../../domain/schemas/contract';
import { useOptions } from '../../hooks/useOptions';
import CheckboxChips from '../common/CheckboxChips';
import ChipGroup from '../common/ChipGroup';
import DigitsBox, { ACCOUNT_NUMBER_GROUPS } from '../form/DigitsBox';
import Field from '../form/Field';
import NumberBox from '../form/NumberBox';
import SwitchField from '../form/SwitchField';
import TextBox from '../form/TextBox';

const TermFields = () => {
  const { t } = useTranslation();
  const languageOptions = useOptions('leaseLanguages', LANGUAGES);
  const includedOptions = useOptions('includedItems', INCLUDED_ITEMS);
  const upkeepOptions = useOptions('upkeepOptions', UPKEEP_OPTIONS);
  const hasEndDate = Boolean(useWatch({ name: 'endDate' }));
  const getTermProps = (term) => ({ name: `terms.${term}`, label: t(`terms.${term}`) });

  return (
    <>
      <Field {...getTermProps('language')} Input={ChipGroup} options={languageOptions} />
      <Field name="dueDay" label={t('terms.dueDay')} Input={NumberBox} inputMode="numeric" />
      <Field
        {...getTermProps('rentAccount')}
        Input={DigitsBox}
        groupLengths={ACCOUNT_NUMBER_GROUPS}
      />
      <Field {...getTermProps('included')} Input={CheckboxChips} options={includedOptions} />
      <SwitchField {...getTermProps('hasIndexRises')} hint={t('terms.hasIndexRisesHint')} />
      {hasEndDate && (
        <>
          <SwitchField
            {...getTermProps('landlordLivesInHouse')}
            hint={t('terms.landlordLivesInHouseHint')}
          />
          <SwitchField {...getTermProps('canEndEarly')} hint={t('terms.canEndEarlyHint')} />
        </>
      )}
      <Field {...getTermProps('noticeMonths')} Input={NumberBox} inputMode="numeric" />
      <Field
        {...getTermProps('upkeep')}
        hint={t('terms.upkeepHint')}
        Input={ChipGroup}
        options={upkeepOptions}
      />
      <Field {...getTermProps('homeDescription')} Input={TextBox} multiline />
      <Field
        {...getTermProps('ownTerms')}
        hint={t('terms.ownTermsHint')}
        Input={TextBox}
        multiline
      />
      <Field {...getTermProps('landlordAddress')} Input={TextBox} autoComplete="street-address" />
      <Field
        {...getTermProps('landlordPhone')}
        Input={TextBox}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
};

export default TermFields;

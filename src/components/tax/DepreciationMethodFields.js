import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DEPRECIATION_METHODS } from '../../forms/houseForm';
import { useOptions } from '../../hooks/useOptions';
import ChipGroup from '../common/ChipGroup';
import Field from '../form/Field';
import FromYearField from './FromYearField';

const DepreciationMethodFields = () => {
  const { t } = useTranslation();
  const method = useWatch({ name: 'depreciationMethod' });
  const options = useOptions('depreciationMethods', DEPRECIATION_METHODS);

  return (
    <>
      <Field
        name="depreciationMethod"
        label={t('taxSettings.depreciationMethod')}
        hint={t(`depreciationMethodHints.${method}`)}
        Input={ChipGroup}
        options={options}
      />
      {method === 'decliningBalance' && (
        <FromYearField
          name="decliningFromYear"
          label={t('taxSettings.decliningFromYear')}
          hasAllYearsOption
        />
      )}
    </>
  );
};

export default DepreciationMethodFields;

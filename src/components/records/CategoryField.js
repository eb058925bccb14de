import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCategoryOptions } from '../../hooks/useOptions';
import Field from '../form/Field';
import SelectBox from '../form/SelectBox';

const CategoryField = ({ name }) => {
  const { t } = useTranslation();
  const category = useWatch({ name });
  const options = useCategoryOptions();

  return (
    <Field
      name={name}
      label={t('expenses.category')}
      hint={options.find(({ value }) => value === category)?.description}
      Input={SelectBox}
      options={options}
    />
  );
};

export default CategoryField;

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EXPENSE_CATEGORIES } from '../../../domain/schemas/expense';
import { useOptions } from '../../hooks/useOptions';
import Field from '../form/Field';
import SelectBox from '../form/SelectBox';

const CategoryField = ({ name }) => {
  const { t } = useTranslation();
  const category = useWatch({ name });
  const hints = t('categoryHints', { returnObjects: true });
  const options = useOptions('categories', EXPENSE_CATEGORIES).map((option) => ({
    ...option,
    description: hints[option.value],
  }));

  return (
    <Field
      name={name}
      label={t('expenses.category')}
      hint={hints[category]}
      Input={SelectBox}
      options={options}
    />
  );
};

export default CategoryField;

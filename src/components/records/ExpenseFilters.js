import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EXPENSE_CATEGORIES } from '../../../domain/schemas/expense';
import { useOptions } from '../../hooks/useOptions';
import { selectReportYears } from '../../store/booksSelectors';
import Chip from '../common/Chip';
import ChipScroller from '../common/ChipScroller';
import SelectChip from '../common/SelectChip';
import SearchBox from '../form/SearchBox';

const ExpenseFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const yearOptions = useSelector(selectReportYears).map((year) => ({
    value: year,
    label: String(year),
  }));
  const categoryOptions = useOptions('categories', EXPENSE_CATEGORIES);
  const updateFilters = (changes) => onChange({ ...filters, ...changes });

  return (
    <>
      <SearchBox
        label={t('expenses.search')}
        value={filters.query}
        onChange={(query) => updateFilters({ query })}
      />
      <ChipScroller>
        <SelectChip
          label={t('fields.year')}
          options={[{ value: null, label: t('expenses.allYears') }, ...yearOptions]}
          value={filters.year}
          onChange={(year) => updateFilters({ year })}
        />
        <SelectChip
          label={t('expenses.category')}
          options={[{ value: null, label: t('expenses.allCategories') }, ...categoryOptions]}
          value={filters.category}
          onChange={(category) => updateFilters({ category })}
        />
        <Chip
          role="checkbox"
          label={t('expenses.noReceipt')}
          isSelected={filters.isMissingReceipt}
          onPress={() => updateFilters({ isMissingReceipt: !filters.isMissingReceipt })}
        />
      </ChipScroller>
    </>
  );
};

export default ExpenseFilters;

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { EXPENSE_CATEGORIES } from '../../../domain/schemas/expense';
import { useOptions } from '../../hooks/useOptions';
import { selectReportYears } from '../../store/booksSelectors';
import Chip from '../common/Chip';
import SelectChip from '../common/SelectChip';
import TextBox from '../form/TextBox';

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
      <TextBox
        role="searchbox"
        label={t('expenses.search')}
        placeholder={t('expenses.search')}
        inputMode="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        value={filters.query}
        onChange={(query) => updateFilters({ query })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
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
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({ chips: { gap: 6 } });

export default ExpenseFilters;

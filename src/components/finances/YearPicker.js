import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { MAX_YEAR, MIN_YEAR } from '../../../domain/days';
import { selectReportYears } from '../../store/booksSelectors';
import IconButton from '../common/IconButton';
import SelectChip from '../common/SelectChip';

const YearPicker = ({ year, onChange }) => {
  const { t } = useTranslation();
  const recordedYears = useSelector(selectReportYears);
  const options = [...new Set([year, ...recordedYears])]
    .sort()
    .reverse()
    .map((value) => ({ value, label: String(value) }));

  return (
    <View style={styles.picker}>
      <IconButton
        icon="chevron-back"
        label={t('finances.previousYear')}
        disabled={year <= MIN_YEAR}
        onPress={() => onChange(year - 1)}
      />
      <SelectChip label={t('fields.year')} options={options} value={year} onChange={onChange} />
      <IconButton
        icon="chevron-forward"
        label={t('finances.nextYear')}
        disabled={year >= MAX_YEAR}
        onPress={() => onChange(year + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // The margin aligns the first arrow, not its touch target, with the content below.
  picker: { flexDirection: 'row', alignItems: 'center', marginLeft: -12 },
});

export default YearPicker;

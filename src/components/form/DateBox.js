import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { convertDateToDay, convertDayToDate } from '../../../domain/days';
import { useToday } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../theme/themedStyles';
import Button from '../common/Button';
import Row from '../common/Row';
import PickerButton from './PickerButton';

const DateBox = ({ label, value, onChange, hasError, isClearable = false }) => {
  const { t } = useTranslation();
  const { formatLongDay, language } = useFormat();
  const colors = useColors();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const pickerProps = {
    mode: 'date',
    value: convertDayToDate(value || today),
    onValueChange: (event, date) => onChange(convertDateToDay(date)),
  };

  // As a component, Android's dialog would reset its selection on every render of the form.
  const openAndroidDialog = () => DateTimePickerAndroid.open(pickerProps);

  const toggleIosCalendar = () => {
    // The calendar sends no event for the day that it opens on.
    if (!value) onChange(today);
    setIsCalendarOpen(!isCalendarOpen);
  };

  const clearDate = () => {
    setIsCalendarOpen(false);
    onChange('');
  };

  return (
    <>
      <PickerButton
        label={label}
        valueLabel={value ? formatLongDay(value) : undefined}
        icon="calendar-outline"
        hasError={hasError}
        onPress={Platform.OS === 'ios' ? toggleIosCalendar : openAndroidDialog}
      />
      {isCalendarOpen && (
        <DateTimePicker
          display="inline"
          locale={language}
          accentColor={colors.primary}
          {...pickerProps}
        />
      )}
      {isClearable && Boolean(value) && (
        <Row>
          <Button variant="text" label={t('common.clearDate')} onPress={clearDate} />
        </Row>
      )}
    </>
  );
};

export default DateBox;

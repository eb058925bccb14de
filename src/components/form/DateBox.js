import DateTimePicker from '@react-native-community/datetimepicker';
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
  const [isOpen, setIsOpen] = useState(false);
  // iOS shows a calendar in the form and reports every step. Android's dialog reports the result.
  const isInline = Platform.OS === 'ios';

  const togglePicker = () => {
    // The inline calendar sends no event for the day that it opens on.
    if (isInline && !value) onChange(today);
    setIsOpen(!isOpen);
  };

  const handleValueChange = (event, date) => {
    setIsOpen(isInline);
    onChange(convertDateToDay(date));
  };

  const clearDate = () => {
    setIsOpen(false);
    onChange('');
  };

  return (
    <>
      <PickerButton
        label={label}
        valueLabel={value ? formatLongDay(value) : undefined}
        icon="calendar-outline"
        hasError={hasError}
        onPress={togglePicker}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={isInline ? 'inline' : 'default'}
          locale={language}
          accentColor={colors.primary}
          value={convertDayToDate(value || today)}
          onValueChange={handleValueChange}
          onDismiss={() => setIsOpen(false)}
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

import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import { useControlStyles } from './controlStyles';

/** Looks like a text box, and opens a picker. */
const PickerButton = ({ label, valueLabel, icon, hasError, onPress }) => {
  const { t } = useTranslation();
  const styles = useControlStyles();
  const text = valueLabel ?? t('common.choose');

  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={handlePress}
      style={[styles.box, styles.picker, hasError && styles.invalid]}
    >
      <AppText variant="field" color={valueLabel ? 'ink' : 'muted'} style={styles.pickerText}>
        {text}
      </AppText>
      <Icon name={icon} color="muted" />
    </Touchable>
  );
};

export default PickerButton;

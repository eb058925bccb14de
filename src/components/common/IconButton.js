import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, onPress, color = 'primary', disabled }) => (
  <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
    <Icon name={icon} size={22} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

export default IconButton;

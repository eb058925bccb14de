import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

// On iOS a Modal is a view controller. It cannot be presented while another Modal is open, and a
// share sheet or picker that opens as it closes is dismissed instead of it.
const DialogLayer = ({ onRequestClose, children }) => (
  <FullWindowOverlay>
    <View
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onRequestClose}
    >
      {children}
    </View>
  </FullWindowOverlay>
);

export default DialogLayer;

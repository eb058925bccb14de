import { Modal } from 'react-native';

/** Shows its children above the whole app. */
const DialogLayer = ({ label, onRequestClose, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    onRequestClose={onRequestClose}
  >
    {children}
  </Modal>
);

export default DialogLayer;

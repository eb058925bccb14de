/** React Native Web lets Space press only a button, but it must also check a radio or a checkbox. */
export const getKeyboardProps = ({ role, disabled, onPress }) => ({
  onKeyDown: (event) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress(event);
  },
});

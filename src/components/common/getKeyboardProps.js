// On a phone, the system activates the focused control.
export const getKeyboardProps = () => ({});

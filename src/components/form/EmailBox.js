import TextBox from './TextBox';

const EmailBox = (props) => (
  <TextBox inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
);

export default EmailBox;

import MaskInput from 'react-native-mask-input';

import TextBox from './TextBox';

export const TAX_ID_GROUPS = [6, 5];
export const ACCOUNT_NUMBER_GROUPS = [4, 2, 5];

// One surplus digit is kept, so that a number that is too long gets an error and is not truncated.
const createMask = (groupLengths) => [
  ...groupLengths.flatMap((length) => [' ', ...Array(length).fill(/\d/)]).slice(1),
  /\d/,
];

const DigitsBox = ({ groupLengths, ...props }) => (
  <TextBox
    Component={MaskInput}
    mask={createMask(groupLengths)}
    placeholder=""
    inputMode="numeric"
    {...props}
  />
);

export default DigitsBox;

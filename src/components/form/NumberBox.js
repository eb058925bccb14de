import BigNumber from 'bignumber.js';

import { useFormat } from '../../hooks/useFormat';
import ParsedTextBox from './ParsedTextBox';

const NUMBER_PATTERN = /^\s*(\d+(?:[.,]\d+)?)\s*%?\s*$/;

/** With `scale` = 100 the user types a percentage and the value is a fraction. */
const NumberBox = ({ scale = 1, ...props }) => {
  const { formatDecimal } = useFormat();

  const parseText = (text) => {
    const digits = text.match(NUMBER_PATTERN)?.[1];
    return digits && new BigNumber(digits.replace(',', '.')).dividedBy(scale).toNumber();
  };
  const formatValue = (number) => formatDecimal(new BigNumber(number).times(scale).toNumber());

  return <ParsedTextBox parseText={parseText} formatValue={formatValue} {...props} />;
};

export default NumberBox;

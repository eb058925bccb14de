import { formatAmountForInput } from '../../../domain/format';
import { parseAmount } from '../../../domain/parseAmount';
import { useFormat } from '../../hooks/useFormat';
import ParsedTextBox from './ParsedTextBox';

/** The user types kroner; the value is øre. */
const MoneyBox = (props) => {
  const { language } = useFormat();
  return (
    <ParsedTextBox
      placeholder="kr"
      parseText={(text) => parseAmount(text).amount}
      formatValue={(amount) => formatAmountForInput(amount, language)}
      {...props}
    />
  );
};

export default MoneyBox;

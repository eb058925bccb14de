import { formatAmountForInput } from '../../../domain/format';
import { parseAmount } from '../../../domain/parseAmount';
import { useFormat } from '../../hooks/useFormat';
import ParsedTextBox from './ParsedTextBox';

// In English the app itself prints "3,000 kr", so there the comma separates thousands.
const parseTypedAmount = (text, language) => {
  const { amount, errorCode } = parseAmount(text);
  const hasThousandsComma = errorCode === 'amountAmbiguous' && language === 'en';
  return hasThousandsComma ? parseAmount(text.replace(',', '')).amount : amount;
};

/** The user types kroner; the value is øre. */
const MoneyBox = (props) => {
  const { language } = useFormat();
  return (
    <ParsedTextBox
      placeholder="kr"
      parseText={(text) => parseTypedAmount(text, language)}
      formatValue={(amount) => formatAmountForInput(amount, language)}
      {...props}
    />
  );
};

export default MoneyBox;

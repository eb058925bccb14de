import { useFormat } from '../../hooks/useFormat';
import AppText from './AppText';

const SUFFIX_PATTERN = /([.,]\d{2})?\skr$/;

/** A headline amount. Its øre and currency are smaller, so that the kroner stand out and fit. */
const LargeAmount = ({ amount, color = 'ink', testID }) => {
  const text = useFormat().formatMoney(amount);
  const suffixIndex = text.search(SUFFIX_PATTERN);
  const textColor = amount < 0 ? 'danger' : color;
  // The accent colour has enough contrast for large text only.
  const suffixColor = textColor === 'accent' ? 'primary' : textColor;

  return (
    <AppText variant="figure" color={textColor} testID={testID}>
      {text.slice(0, suffixIndex)}
      <AppText variant="label" color={suffixColor}>
        {text.slice(suffixIndex)}
      </AppText>
    </AppText>
  );
};

export default LargeAmount;

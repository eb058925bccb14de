import { StyleSheet, View } from 'react-native';

import { explainCeiling } from '../../../domain/tax/explanation';
import { useRecord } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import Banner from '../common/Banner';
import OptionRow from '../common/OptionRow';

/** Offers the declining balance for a house whose straight line is above the legal ceiling. */
const CeilingChoice = ({ year, ceilingSwitch, isSwitched, onChange }) => {
  const locale = useLocale();
  const { t } = locale;
  const { formatMoney } = useFormat();
  const { houseId, straightLine, ceiling } = ceilingSwitch;
  const { name } = useRecord('houses', houseId);

  return (
    <View role="radiogroup" aria-label={name} style={styles.choice}>
      <Banner tone="warning" title={name} message={explainCeiling(ceilingSwitch, locale)} />
      <OptionRow
        label={t('ceiling.switch', { year })}
        description={t('ceiling.switchHint', { amount: formatMoney(ceiling) })}
        isSelected={isSwitched}
        onPress={() => onChange(true)}
      />
      <OptionRow
        label={t('ceiling.keep')}
        description={t('ceiling.keepHint', { amount: formatMoney(straightLine) })}
        isSelected={!isSwitched}
        onPress={() => onChange(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({ choice: { gap: SPACING.inline } });

export default CeilingChoice;

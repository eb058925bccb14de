import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import LargeAmount from '../common/LargeAmount';
import Row from '../common/Row';

const FigureTile = ({ label, icon, amount, amountSoFar, color, onPress, testID, children }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row isSpread>
        <AppText variant="meta" color="muted">
          {label}
        </AppText>
        <Icon name={icon} size={18} />
      </Row>
      <LargeAmount amount={amount} color={color} testID={testID} />
      {amountSoFar !== undefined && (
        <AppText variant="meta" color="secondary">
          {t('finances.soFar', { amount: formatMoney(amountSoFar) })}
        </AppText>
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 2 } });

export default FigureTile;

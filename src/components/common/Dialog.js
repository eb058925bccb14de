import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '../../theme/themedStyles';
import { RAISED } from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import DialogLayer from './DialogLayer';

const Dialog = ({ title, message, options, cancelLabel, onAnswer }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancel = () => onAnswer(null);

  return (
    <DialogLayer label={title} onRequestClose={cancel}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.center}>
        <Card style={styles.dialog}>
          <AppText role="heading" aria-level={2} variant="section">
            {title}
          </AppText>
          {Boolean(message) && <AppText color="secondary">{message}</AppText>}
          {options.map(({ value, label, variant }) => (
            <Button key={label} label={label} variant={variant} onPress={() => onAnswer(value)} />
          ))}
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={cancel} />
        </Card>
      </ScrollView>
    </DialogLayer>
  );
};

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: { ...RAISED, width: '100%', maxWidth: 400, gap: 12, padding: 20, paddingBottom: 10 },
}));

export default Dialog;

import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import TermFields from './TermFields';

const MoreTerms = () => {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const [isExpanded, setIsExpanded] = useState(false);
  // A collapsed section would hide the error that blocks the save.
  if (!isExpanded && (errors.terms || errors.dueDay)) setIsExpanded(true);

  return (
    <>
      <Card
        aria-label={t('terms.title')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.texts}>
          <AppText variant="cardTitle">{t('terms.title')}</AppText>
          <AppText variant="meta" color="secondary">
            {t('terms.summary')}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Card>
      {isExpanded && <TermFields />}
    </>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});

export default MoreTerms;

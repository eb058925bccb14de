import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useSyncSummary } from '../../hooks/useSyncSummary';
import { selectProfile } from '../../store/booksSelectors';
import { useColors } from '../../theme/themedStyles';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

// An ordinary save syncs sooner than this, and should not make the screen jump.
const SYNCING_DELAY_MS = 2000;

const Delayed = ({ children }) => {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SYNCING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible ? children : null;
};

const SyncBar = () => {
  const navigation = useNavigation();
  const colors = useColors();
  const summary = useSyncSummary();
  const hasProfile = Boolean(useSelector(selectProfile));
  if (!summary) return null;

  const { fill, border, text } = colors.banners[summary.tone];
  const Container = hasProfile ? Touchable : View;
  const bar = (
    <Container
      onPress={() => navigation.navigate('SyncStatus')}
      style={[styles.bar, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={summary.icon} size={18} color={text} />
      <AppText variant="label" style={[styles.text, { color: text }]}>
        {summary.text}
      </AppText>
    </Container>
  );
  return summary.tone === 'info' ? <Delayed>{bar}</Delayed> : bar;
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.inline,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.page,
    borderTopWidth: 1,
  },
  text: { flexShrink: 1 },
});

export default SyncBar;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectHouses } from '../../store/booksSelectors';
import Banner from '../common/Banner';

/** Renders nothing unless a house is only partly restored. */
const IncompleteRestoreBanner = ({ hasAction = true }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useFormat();
  const house = useSelector(selectHouses).find(({ isRestoring }) => isRestoring);
  if (!house) return null;

  const action = { label: t('restore.resume'), onPress: () => navigation.navigate('Restore') };
  return (
    <Banner
      tone="warning"
      title={t('restore.incompleteTitle')}
      message={t('restore.incompleteMessage', {
        time: formatInstant(house.restoredFrom.backupCreatedAt),
      })}
      action={hasAction ? action : undefined}
    />
  );
};

export default IncompleteRestoreBanner;

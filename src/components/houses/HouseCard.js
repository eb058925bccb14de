import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconBadge from '../common/IconBadge';
import Pill from '../common/Pill';
import SyncPill from '../sync/SyncPill';
import HouseFigures from './HouseFigures';

const ICON_BY_UNIT_TYPE = {
  apartment: 'business-outline',
  house: 'home-outline',
  room: 'bed-outline',
  cabin: 'bonfire-outline',
};

const HouseCard = ({ house }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('HouseDetail', { houseId: house.id })}>
      <View style={styles.heading}>
        <IconBadge name={ICON_BY_UNIT_TYPE[house.unitType]} />
        <View style={styles.names}>
          <AppText variant="cardTitle">{house.name}</AppText>
          <AppText variant="meta" color="secondary">
            {house.address || t(`unitTypes.${house.unitType}`)}
          </AppText>
          <SyncPill record={house} />
          {house.isRestoring && <Pill tone="warning" label={t('restore.incomplete')} />}
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
      <HouseFigures houseId={house.id} />
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  names: { flex: 1, gap: 2 },
});

export default HouseCard;

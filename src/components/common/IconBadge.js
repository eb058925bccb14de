import { View } from 'react-native';

import { createThemedStyles } from '../../theme/themedStyles';
import Icon from './Icon';

const IconBadge = ({ name, size = 40 }) => {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size / 4 }]}>
      <Icon name={name} size={size / 2} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  badge: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
}));

export default IconBadge;

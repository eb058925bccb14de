import { Ionicons } from '../../theme/iconSet';
import { useColors } from '../../theme/themedStyles';

/** A decorative icon. `color` is a key of the theme's colours or a colour value. */
const Icon = ({ name, size = 20, color = 'accent' }) => {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color] ?? color} aria-hidden />;
};

export default Icon;

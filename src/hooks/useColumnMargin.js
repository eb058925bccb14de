import { useWindowDimensions } from 'react-native';

import { COLUMN } from '../theme/tokens';

/** The width on each side of the content column. It is 0 on a phone. */
export const useColumnMargin = () =>
  Math.max(0, (useWindowDimensions().width - COLUMN.maxWidth) / 2);

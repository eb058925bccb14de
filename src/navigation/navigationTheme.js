import { DarkTheme, DefaultTheme } from '@react-navigation/native';

import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';
import { TYPOGRAPHY } from '../theme/tokens';

const createTheme = (baseTheme, { primary, page, card, ink, border }) => ({
  ...baseTheme,
  colors: { ...baseTheme.colors, primary, background: page, card, text: ink, border },
});

export const LIGHT_NAVIGATION_THEME = createTheme(DefaultTheme, LIGHT_COLORS);
export const DARK_NAVIGATION_THEME = createTheme(DarkTheme, DARK_COLORS);

export const HEADER_OPTIONS = {
  headerTitleAlign: 'center',
  headerTitleStyle: TYPOGRAPHY.section,
  headerBackButtonDisplayMode: 'minimal',
};

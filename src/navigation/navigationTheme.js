import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { Platform } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';
import { TYPOGRAPHY } from '../theme/tokens';

// React Navigation's web font stack differs from the one that React Native gives all other text.
const FONTS = Object.fromEntries(
  Object.entries(DefaultTheme.fonts).map(([name, font]) => [
    name,
    Platform.OS === 'web' ? { ...font, fontFamily: 'System' } : font,
  ]),
);

const createTheme = (baseTheme, { primary, page, card, ink, border }) => ({
  ...baseTheme,
  fonts: FONTS,
  colors: { ...baseTheme.colors, primary, background: page, card, text: ink, border },
});

export const LIGHT_NAVIGATION_THEME = createTheme(DefaultTheme, LIGHT_COLORS);
export const DARK_NAVIGATION_THEME = createTheme(DarkTheme, DARK_COLORS);

export const HEADER_OPTIONS = {
  headerTitleAlign: 'center',
  headerTitleStyle: TYPOGRAPHY.section,
  headerBackButtonDisplayMode: 'minimal',
};

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

export const DarkModeContext = createContext(false);

export const useIsDarkMode = () => useContext(DarkModeContext);

export const useColors = () => (useIsDarkMode() ? DARK_COLORS : LIGHT_COLORS);

/** Like StyleSheet.create for styles with colours. Returns a hook that gives the current sheet. */
export const createThemedStyles = (createStyles) => {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  const useStyles = () => (useIsDarkMode() ? darkStyles : lightStyles);
  return useStyles;
};

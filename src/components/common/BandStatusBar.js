import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Light status bar text over the band. As a component of its own, it alone renders on focus. */
const BandStatusBar = () => (useIsFocused() ? <StatusBar style="light" /> : null);

export default BandStatusBar;

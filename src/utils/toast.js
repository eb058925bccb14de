import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { success: 2000, info: 5000, error: 5000 };

export const showToast = (message, type = 'success') => {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
};

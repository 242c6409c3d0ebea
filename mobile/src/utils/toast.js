import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/**
 * @param {string} message
 * @param {{ tone?: 'good' | 'danger', action?: { label: string, onPress: () => void } }} [options]
 */
export function showToast(message, { tone = 'good', action } = {}) {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { tone, action },
    visibilityTime: tone === 'good' ? 2500 : 8000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

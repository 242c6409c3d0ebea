import Toast from 'react-native-toast-message';
import { announce } from './announce';

/**
 * @param {string} message
 * @param {{ tone?: 'good' | 'neutral' | 'danger', action?: { label: string, onPress: () => void } }} [options]
 */
export function showToast(message, { tone = 'good', action } = {}) {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { tone, action },
    visibilityTime: tone === 'danger' ? 8000 : 2500,
  });
  announce(message);
}

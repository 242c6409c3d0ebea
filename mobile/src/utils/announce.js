import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader say `message`. VoiceOver must be told to finish what it is saying first. */
export function announce(message) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}

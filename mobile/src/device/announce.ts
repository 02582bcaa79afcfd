import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say what just happened. */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibility(message);

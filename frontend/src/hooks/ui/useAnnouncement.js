import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a screen reader say `message` when it appears. Spread the result on the view that shows it. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions?.(message, { queue: true });
  }, [message]);
  // Browsers have no call for it, and announce an alert instead.
  return message && Platform.OS === 'web' ? { role: 'alert' } : {};
}

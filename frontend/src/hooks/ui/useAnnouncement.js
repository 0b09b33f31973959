import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { InFront } from '../../context/inView';

const AT_REST_MS = 500;

const announce = (message) =>
  AccessibilityInfo.announceForAccessibilityWithOptions?.(message, { queue: true });

/** Has a screen reader say `message` when it appears. Spread the result on the view that shows it. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
  // Browsers have no call for it, and announce an alert instead.
  return message && Platform.OS === 'web' ? { role: 'alert' } : {};
}

/** A live region for phones: `status` is said once it stops changing, if it is on the screen or sheet in front. */
export function useSpokenStatus(status) {
  const inFront = useContext(InFront);
  const navigation = useContext(NavigationContext);
  const speak = useEffectEvent(() => inFront && (navigation?.isFocused() ?? true) && announce(status));
  useEffect(() => {
    if (!status) return undefined;
    const timer = setTimeout(() => speak(), AT_REST_MS);
    return () => clearTimeout(timer);
  }, [status]);
}

import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';

/**
 * Makes a panel behave as a dialog while it is `open`: the keyboard goes away, a screen reader moves to its
 * heading, and the back button or VoiceOver's escape closes it. Spread `panel` and `heading` on those views.
 */
export function useDialog({ open, settled, onClose }) {
  const heading = useRef(null);
  const close = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (!open) return undefined;
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => close());
    return () => back.remove();
  }, [open]);
  useEffect(() => {
    if (settled) AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
  }, [settled]);
  return { panel: { onAccessibilityEscape: onClose }, heading: { ref: heading } };
}

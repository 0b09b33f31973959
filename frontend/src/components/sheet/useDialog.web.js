import { useEffect, useEffectEvent, useRef } from 'react';

/** In a browser, Escape closes the dialog, and focus moves into it and afterwards back to what opened it. */
export function useDialog({ open, settled, title, onClose }) {
  const panel = useRef(null);
  const closeOnEscape = useEffectEvent(({ key }) => key === 'Escape' && onClose());
  useEffect(() => {
    if (!open) return undefined;
    const opener = document.activeElement;
    const listener = (event) => closeOnEscape(event);
    document.addEventListener('keyup', listener);
    return () => {
      document.removeEventListener('keyup', listener);
      opener?.focus({ preventScroll: true });
    };
  }, [open]);
  useEffect(() => {
    if (settled && !panel.current.contains(document.activeElement)) panel.current.focus();
  }, [settled]);
  return { panel: { ref: panel, role: 'dialog', 'aria-modal': true, 'aria-label': title, tabIndex: -1 } };
}

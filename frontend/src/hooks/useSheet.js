import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** Whether a screen's sheet is open. It closes when the screen is left, so it never covers another. */
export function useSheet() {
  const [isOpen, setOpen] = useState(false);
  const open = useCallback(() => setOpen(true), []);
  const close = useCallback(() => setOpen(false), []);
  useFocusEffect(useCallback(() => close, [close]));
  return { isOpen, open, close };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { createStore } from 'zustand';

function createSheet() {
  const isOpen = createStore(() => false);
  return { isOpen, open: () => isOpen.setState(true), close: () => isOpen.setState(false) };
}

/** Courier or which centre: one sheet, drawn beside the tabs, that any of their screens can open. */
export const fulfilmentSheet = createSheet();

/**
 * Opens and closes a screen's own sheet, or a `shared` one. A SheetSlot renders it, so the screen behind is not
 * drawn again. It closes when the screen is left, so it never covers another.
 */
export function useSheet(shared) {
  const [sheet] = useState(shared ?? createSheet);
  useFocusEffect(useCallback(() => sheet.close, [sheet]));
  return sheet;
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { createStore } from 'zustand';

function createSheet() {
  const isOpen = createStore(() => false);
  return { isOpen, open: () => isOpen.setState(true), close: () => isOpen.setState(false) };
}

/**
 * Opens and closes a screen's sheet, which a SheetSlot renders, so the screen behind is not drawn again.
 * It closes when the screen is left, so it never covers another.
 */
export function useSheet() {
  const [sheet] = useState(createSheet);
  useFocusEffect(useCallback(() => sheet.close, [sheet]));
  return sheet;
}

import { useStore } from 'zustand';

/** Renders `children` while a `useSheet` is open. Put it outside any list, whose scrolling it must not join. */
export function SheetSlot({ sheet, children }) {
  return useStore(sheet.isOpen) ? children : null;
}

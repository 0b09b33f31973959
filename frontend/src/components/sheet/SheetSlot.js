import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { InView } from '../../context/inView';
import { useSettled } from '../../hooks/ui/useSettled';

const DRAW_AHEAD_AFTER_MS = 250;

/** Undefined outside a slot. */
export const SheetSettled = createContext();

/** False until the slot's sheet has opened and risen. Its reads, and what is below its fold, wait for that. */
export const useSheetSettled = () => useContext(SheetSettled) ?? true;

/**
 * Renders `children` while a `useSheet` is open. With `ahead` they are drawn unseen once the screen is at rest,
 * so that a tap has only to show them. Either way, each opening starts afresh.
 */
export function SheetSlot({ sheet, ahead = false, children }) {
  const open = useStore(sheet.isOpen);
  const settled = useSettled(open);
  const drawnAhead = useSettled(ahead && !open, DRAW_AHEAD_AFTER_MS);
  if (!open && !drawnAhead) return null;
  return (
    <InView value={open}>
      <SheetSettled value={settled}>{children}</SheetSettled>
    </InView>
  );
}

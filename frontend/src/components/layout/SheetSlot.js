import { useStore } from 'zustand';
import { SheetOpen, SheetSettled } from '../../context/sheet';
import { useSettled } from '../../hooks/useSettled';

const DRAW_AHEAD_AFTER_MS = 400;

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
    <SheetOpen value={open}>
      <SheetSettled value={settled}>{children}</SheetSettled>
    </SheetOpen>
  );
}

// All that the rest of the app knows of sheets.
export { SheetProvider } from './Overlay';
export { Sheet } from './Sheet';
export { SheetSlot, useSheetSettled } from './SheetSlot';
export { fulfilmentSheet, useSheet } from './useSheet';

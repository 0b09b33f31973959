// Readers of one value as people type it or Excel saves it. Files and back-office forms share them.
// Each takes a non-blank cell: trimmed text or, from a workbook, a number, a Date or a boolean.
export * from './badValue.js';
export * from './dates.js';
export * from './lists.js';
export * from './numbers.js';
export * from './text.js';

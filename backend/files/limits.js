export const IMPORT_KINDS = ['centres', 'catalogue', 'stock', 'accounts'];
/** The exports that can be limited to some dates. */
export const DATED_KINDS = ['orders', 'order-lines'];
export const EXPORT_KINDS = [...IMPORT_KINDS, ...DATED_KINDS];

export const MOST_FILE_BYTES = 100 * 1024 * 1024;
export const TOO_LARGE = 'The file is over 100 MB. Split it into smaller files.';

/** Several times the longest row that any kind accepts. */
export const MOST_ROW_BYTES = 256 * 1024;
/** As many as a spreadsheet has. */
export const MOST_COLUMNS = 16_384;

export const SAVE_AS = 'In Excel choose File > Save As, then "CSV UTF-8" or "Excel Workbook (.xlsx)".';

export const IMPORT_KINDS = ['centres', 'catalogue', 'stock', 'accounts'];
export const EXPORT_KINDS = [...IMPORT_KINDS, 'orders'];

export const MOST_FILE_BYTES = 100 * 1024 * 1024;
export const TOO_LARGE = 'The file is over 100 MB. Split it into smaller files.';

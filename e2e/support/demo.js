// The demo store's verified buyer, and a well-stocked SKU.
export const FOREMAN = 'verified@example.com';
export const GLOVE = 'SAF-20010-L';

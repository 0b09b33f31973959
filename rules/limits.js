/** Every size limit that the app and the server both enforce. */
export const LIMITS = {
  text: 100,
  email: 254,
  passwordMin: 8,
  passwordMax: 128,
  accountNo: 30,
  reference: 40,
  instructions: 500,
  note: 500,
  messageMin: 10,
  messageMax: 1000,
  addresses: 50,
  cartLines: 100,
  qty: 9999,
  cents: 999_999_999,
  lookupIds: 100,
  pageSize: 24,
};

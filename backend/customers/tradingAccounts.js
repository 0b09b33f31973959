import { accountKey } from '#rules/credit';
import { applySettledThrough } from '../orders/settlement.js';

/** Creates a trading account, or changes the given fields of one. It verifies nobody. */
export const saveTradingAccount = (store, number, fields) =>
  store.transact(async (tx) => {
    const key = accountKey(number);
    await tx.db
      .insertInto('tradingAccounts')
      .values({ accountKey: key, number, ...fields })
      .onConflict((clash) => clash.column('accountKey').doUpdateSet({ number, ...fields }))
      .execute();
    if (fields.settledThrough !== undefined) await applySettledThrough(tx, key);
  });

import { accountKey } from '#rules/credit';
import { applySettledThrough } from '../orders/settlement.js';

/** Creates a trading account, or changes the given fields of one. It verifies nobody. */
export const saveTradingAccount = (store, number, fields) =>
  store.transact(async (tx) => {
    const key = accountKey(number);
    // Orders are locked before their account everywhere else, so those due are taken first here too.
    if (fields.settledThrough) {
      await tx.db
        .selectFrom('orders')
        .select('id')
        .where('accountKey', '=', key)
        .where('settledAt', 'is', null)
        .orderBy('id')
        .forUpdate()
        .execute();
    }
    await tx.db
      .insertInto('tradingAccounts')
      .values({ accountKey: key, number, ...fields })
      .onConflict((clash) => clash.column('accountKey').doUpdateSet({ number, ...fields }))
      .execute();
    if (fields.settledThrough) await applySettledThrough(tx, key);
  });

import { accountKey, tradingStatusAfter } from '#rules/credit';
import { prepared } from '../core/database/prepared.js';
import { conflict, notFound } from '../core/errors.js';
import { lockUser, updateUser } from './users.js';

/** What changes on a user who saves this number. The same number, however typed, changes nothing. */
export function tradingChanges(user, number) {
  const tradingStatus = tradingStatusAfter(user, number);
  const key = accountKey(number) || null;
  if (key === (user.accountKey ?? null) && tradingStatus === user.tradingStatus) return {};
  return { tradingStatus, accountKey: key, tradingAccountNo: key && number };
}

/** Staff decide on a specific number, so a buyer cannot swap in another while they are on the phone. */
async function decide(tx, userId, number, tradingStatus) {
  const user = await lockUser(tx, userId, () => notFound('customer'));
  if (!user.accountKey) {
    throw conflict('number_differs', 'That customer has not entered a trading account number.');
  }
  if (user.accountKey !== accountKey(number)) {
    throw conflict(
      'number_differs',
      `That customer entered trading account ${user.tradingAccountNo}, not ${number}.`,
    );
  }
  await updateUser(tx, userId, { tradingStatus });
  return user;
}

/** Opens an account with no credit. Gives nothing if there is one already. */
export const openTradingAccount = (tx, number) =>
  tx.db
    .insertInto('tradingAccounts')
    .values({ accountKey: accountKey(number), number })
    .onConflict((clash) => clash.column('accountKey').doNothing())
    .returning('accountKey')
    .executeTakeFirst();

export const verifyTradingAccount = (store, userId, number) =>
  store.transact(async (tx) => {
    const user = await decide(tx, userId, number, 'verified');
    await openTradingAccount(tx, user.tradingAccountNo);
  });

export const rejectTradingAccount = (store, userId, number) =>
  store.transact(async (tx) => void (await decide(tx, userId, number, 'rejected')));

const byKey = (db, slot) =>
  db.selectFrom('tradingAccounts').selectAll().where('accountKey', '=', slot('key'));
const selectAccount = prepared(byKey);
const selectAccountLocked = prepared((db, slot) => byKey(db, slot).forUpdate());
const updateOpenOrders = prepared((db, slot) =>
  db
    .updateTable('tradingAccounts')
    .set((eb) => ({ openOrderCents: eb('openOrderCents', '+', slot('cents')) }))
    .where('accountKey', '=', slot('key'))
    .returning(['accountKey', 'number', 'creditLimitCents', 'openOrderCents', 'otherBalanceCents']),
);

export const readTradingAccount = async (store, key) => (await selectAccount(store, { key }))[0];

/** So that none can deadlock, take this after the user's lock, before any order's or stock's, and in key order. */
export const lockTradingAccount = async (tx, key) => (await selectAccountLocked(tx, { key }))[0];

export const owingOn = (account) => account.openOrderCents + account.otherBalanceCents;

/** Adds an order's total to what an account owes, or takes it off with a negative amount. Gives the account. */
export const addToBalance = async (tx, key, cents) => (await updateOpenOrders(tx, { key, cents }))[0];

import { isEmptyObject } from 'es-toolkit';
import { availableCredit } from '#rules/credit';
import { stale } from '../core/errors.js';
import { showTime } from '../core/time.js';
import { listAddresses } from './addresses.js';
import { hasOpenOrders } from './openOrders.js';
import { logProfileChanges } from './profileChanges.js';
import { changesTo, isStale } from './revisions.js';
import { owingOn, readTradingAccount, tradingChanges } from './trading.js';
import { lockUser, readUser, updateUser } from './users.js';

export async function readProfile(store, userId) {
  const user = await readUser(store, userId);
  const account = user.tradingStatus === 'verified' ? await readTradingAccount(store, user.accountKey) : null;
  return {
    id: String(user.id),
    email: user.email,
    name: user.name,
    phone: user.phone,
    company: user.company,
    tradingAccountNo: user.tradingAccountNo,
    tradingStatus: user.tradingStatus,
    creditLimit: account && account.creditLimitCents,
    owingCents: account && owingOn(account),
    availableCreditCents: account && availableCredit(account.creditLimitCents, owingOn(account)),
    hasOpenOrders: await hasOpenOrders(store, userId),
    createdAt: showTime(user.createdAt),
    revision: user.revision,
    addresses: await listAddresses(store, userId),
  };
}

export function updateProfile(store, userId, { name, phone, company, tradingAccountNo, revision }) {
  return store.transact(async (tx) => {
    const user = await lockUser(tx, userId);
    const changes = {
      ...changesTo(user, { name, phone, company }),
      ...(tradingAccountNo !== undefined && tradingChanges(user, tradingAccountNo)),
    };
    // A save that changes nothing is never stale, so one whose reply was lost can be sent again.
    if (!isEmptyObject(changes)) {
      if (isStale(user, revision)) throw stale('profile', await readProfile(tx, userId));
      await updateUser(tx, userId, { ...changes, revision: user.revision + 1 });
      await logProfileChanges(tx, user, changes);
    }
    return readProfile(tx, userId);
  });
}

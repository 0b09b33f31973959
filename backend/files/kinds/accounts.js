import { sortBy } from 'es-toolkit';
import { accountKey } from '#rules/credit';
import { LIMITS } from '#rules/limits';
import { nzDay } from '#rules/nzTime';
import { squash } from '#rules/text';
import { inPages } from '../../core/database/paging.js';
import { saveTradingAccount } from '../../customers/tradingAccounts.js';
import * as cells from '../../values/index.js';
import { gatherRows, planEdit, refuseLostZeros } from '../records.js';
import { openTable } from '../sheets/table.js';
import { SkuMatcher } from '../skus.js';

const ACCOUNTS_AT_ONCE = 100;

const numberText = cells.line(LIMITS.accountNo);

function accountNumber(cell) {
  const number = numberText(cells.code(cell));
  if (squash(number) === '') throw new cells.BadValue('Use at least one letter or digit.');
  if (/^(grand|sub)?totals?$/.test(squash(number)))
    throw new cells.BadValue('This is a total, not an account. Remove the row.');
  return number;
}

export const columns = {
  trading_account_no: {
    read: accountNumber,
    field: 'number',
    aliases: ['account no', 'account number', 'account code', 'customer code'],
  },
  credit_limit: { read: cells.money, field: 'creditLimitCents', show: cells.dollars },
  name: { read: cells.name },
  // Only staff read this one, so it may hold an extension or a second number.
  phone: { read: cells.line(LIMITS.text) },
  other_balance: { read: cells.signedMoney, field: 'otherBalanceCents', show: cells.dollars },
  settled_through: { read: cells.day, field: 'settledThrough' },
};

export const unit = 'Trading accounts';

/** A date still to come, typed month first or in the wrong year, would settle orders that nobody paid for. */
export const settledThroughFault = (store, day) =>
  day > nzDay(store.clock.now()) ? `${day} has not come yet. Dates are read day first.` : null;

/** Why a form cannot open an account with this number, if it cannot. */
export async function newNumberFault(store, number) {
  const key = accountKey(number);
  const padded = Array.from({ length: LIMITS.accountNo }, (_, zeros) => '0'.repeat(zeros) + key);
  const rows = await store.db
    .selectFrom('tradingAccounts')
    .select('accountKey')
    .where('accountKey', 'in', padded)
    .execute();
  const stored = new Set(rows.map((row) => row.accountKey));
  return stored.has(key) ? 'This account already exists.' : new SkuMatcher(stored).lostZerosFault(key);
}

const accountPages = (store) => inPages(store.db.selectFrom('tradingAccounts').selectAll(), 'accountKey');

export async function check(bytes, job) {
  const { store, report } = job;
  const table = await openTable(bytes, { columns }, job);
  table.noteIgnored();
  const records = await gatherRows(table, accountKey);

  const accounts = new Map();
  for await (const page of accountPages(store))
    for (const account of page) accounts.set(account.accountKey, account);
  refuseLostZeros(records, new SkuMatcher(accounts), table.key, report);

  const edits = [];
  for (const [key, record] of records) {
    const stored = accounts.get(key);
    const fault = settledThroughFault(store, record.values.settled_through);
    if (fault) report.problem(record.rows.settled_through, 'settled_through', fault);
    const fields = planEdit(record, stored, columns, 'account', report);
    if (fields) edits.push({ key, number: stored?.number ?? record.key, fields });
  }
  // The order in which accounts are locked.
  return sortBy(edits, ['key']);
}

export async function* write(edits, { store }) {
  for (let from = 0; from < edits.length; from += ACCOUNTS_AT_ONCE) {
    const batch = edits.slice(from, from + ACCOUNTS_AT_ONCE);
    await store.transact(async (tx) => {
      for (const { number, fields } of batch) await saveTradingAccount(tx, number, fields);
    });
    yield (from + batch.length) / edits.length;
  }
}

export async function* exportRows(store) {
  yield [Object.keys(columns)];
  for await (const page of accountPages(store)) {
    yield page.map((account) => [
      account.number,
      { cents: account.creditLimitCents },
      account.name,
      account.phone,
      { cents: account.otherBalanceCents },
      account.settledThrough,
    ]);
  }
}

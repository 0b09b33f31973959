import { isEmptyObject } from 'es-toolkit';
import { accountKey, availableCredit } from '#rules/credit';
import {
  lockTradingAccount,
  openTradingAccount,
  owingOn,
  readTradingAccount,
} from '../../accounts/trading.js';
import { recentChanges } from '../../core/changeLog.js';
import { saveTradingAccount } from '../../customers/tradingAccounts.js';
import { columns, newNumberFault, settledThroughFault } from '../../files/kinds/accounts.js';
import { withFlags } from '../../orders/flags.js';
import { unsettledOn } from '../../orders/unsettled.js';
import { describeEdit } from '../editSummary.js';
import { Form, formHandler } from '../forms.js';
import { asked, paged, searched } from '../lists.js';
import { saveEdit } from '../logged.js';
import { render } from '../render.js';

const { trading_account_no, name, phone, ...figures } = columns;
const blanks = { name: null, phone: null, credit_limit: 0, other_balance: 0, settled_through: null };

function withCredit(account) {
  const owingCents = owingOn(account);
  return { ...account, owingCents, availableCents: availableCredit(account.creditLimitCents, owingCents) };
}

export async function readAccount(store, number) {
  const row = await readTradingAccount(store, accountKey(number));
  return row && withCredit(row);
}

// An account number is free text, so it travels in the query and not in the path.
const pageOf = (number) => `/accounts/edit?${new URLSearchParams({ number })}`;

/** A new account has no row to lock, so making the row is what stops a colleague making it too. */
async function claimNumber(tx, form) {
  const { number } = form.read({ trading_account_no }, { isNew: true });
  if (!number) return null;
  let fault = await newNumberFault(tx, number);
  if (!fault && !(await openTradingAccount(tx, number))) fault = await newNumberFault(tx, number);
  if (fault) form.errors.trading_account_no = fault;
  return number;
}

async function saveAccount(tx, form, account) {
  const number = account?.number ?? (await claimNumber(tx, form));
  const fields = form.read({ name, phone, ...figures }, { blanks, isNew: !account, stored: account });
  const fault = settledThroughFault(tx, fields.settledThrough);
  if (fault) form.errors.settled_through = fault;
  form.refuseIfFaulty();
  if (isEmptyObject(fields)) return null;

  await saveTradingAccount(tx, number, fields);
  // The contact may be a buyer too, so the log says only that it changed.
  const contact = (fields.name ?? fields.phone) !== undefined && 'contact changed';
  const details = [describeEdit(account ?? {}, fields, figures), contact].filter(Boolean).join('; ');
  return {
    page: pageOf(number),
    subject: `account:${accountKey(number)}`,
    summary: `${account ? '' : 'Created '}${number}: ${details}`,
  };
}

export default function tradingAccounts(app, store) {
  app.get('/accounts', async (request, reply) => {
    const query = store.db.selectFrom('tradingAccounts').selectAll().orderBy('accountKey');
    const list = await paged(request, searched(query, request, ['number', 'name'], ['accountKey', 'phone']));
    return render(reply, 'accounts/list', {
      title: 'Trading accounts',
      list,
      accounts: list.rows.map(withCredit),
    });
  });

  async function show(request, reply) {
    const number = asked(request, 'number');
    const key = accountKey(number);
    const account = await readAccount(store, number);
    const unsettled = unsettledOn(store, key).selectAll().orderBy('id');
    const list = await paged(request, unsettled, ['number']);
    return render(reply, 'accounts/edit', {
      title: account ? `Trading account ${account.number}` : 'New trading account',
      number,
      account,
      list,
      orders: await withFlags(store, list.rows),
      users: await store.db
        .selectFrom('users')
        .select(['id', 'name', 'tradingStatus'])
        .where('accountKey', '=', key)
        .orderBy('id')
        .limit(100)
        .execute(),
      changes: await recentChanges(store, `account:${key}`),
    });
  }
  app.get('/accounts/edit', show);

  app.post(
    '/accounts/edit',
    formHandler(show, (request, reply) => {
      const number = asked(request, 'number');
      return saveEdit(store, reply, {
        page: pageOf(number),
        lock: (tx) => lockTradingAccount(tx, accountKey(number)),
        save: (tx, account) => saveAccount(tx, new Form(request.body), account),
      });
    }),
  );
}

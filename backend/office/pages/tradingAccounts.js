import { accountKey, availableCredit } from '#rules/credit';
import { owingOn, readTradingAccount } from '../../accounts/trading.js';
import { recentChanges } from '../../core/changeLog.js';
import { saveTradingAccount } from '../../customers/tradingAccounts.js';
import { columns, newNumberFault, settledThroughFault } from '../../files/kinds/accounts.js';
import { withFlags } from '../../orders/flags.js';
import { describeEdit } from '../editSummary.js';
import { Form, formHandler, isEmpty, NO_CHANGES } from '../forms.js';
import { asked, paged, searched } from '../lists.js';
import { logged } from '../logged.js';
import { finish, render } from '../render.js';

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
    const unsettled = store.db
      .selectFrom('orders')
      .selectAll()
      .where('accountKey', '=', key)
      .where('settledAt', 'is', null)
      .where('status', '!=', 'cancelled')
      .orderBy('id');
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
    formHandler(show, async (request, reply) => {
      const account = await readAccount(store, asked(request, 'number'));
      const form = new Form(request.body);
      const { number } = account ?? form.read({ trading_account_no }, { isNew: true });
      const taken = !account && number && (await newNumberFault(store, number));
      if (taken) form.errors.trading_account_no = taken;
      const fields = form.read({ name, phone, ...figures }, { blanks, isNew: !account, stored: account });
      const fault = settledThroughFault(store, fields.settledThrough);
      if (fault) form.errors.settled_through = fault;
      form.refuseIfFaulty();

      const page = `/accounts/edit?${new URLSearchParams({ number })}`;
      if (isEmpty(fields)) return finish(reply, page, NO_CHANGES);
      await logged(store, request, async (tx) => {
        await saveTradingAccount(tx, number, fields);
        // The contact may be a buyer too, so the log says only that it changed.
        const contact = (fields.name ?? fields.phone) !== undefined && 'contact changed';
        const details = [describeEdit(account ?? {}, fields, figures), contact].filter(Boolean).join('; ');
        return {
          subject: `account:${accountKey(number)}`,
          summary: `${account ? '' : 'Created '}${number}: ${details}`,
        };
      });
      return finish(reply, page, 'Saved.');
    }),
  );
}

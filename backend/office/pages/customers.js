import { recentProfileChanges } from '../../accounts/profileChanges.js';
import { issueResetCode } from '../../accounts/resetCodes.js';
import { rejectTradingAccount, verifyTradingAccount } from '../../accounts/trading.js';
import { lockUser } from '../../accounts/users.js';
import { recentChanges } from '../../core/changeLog.js';
import { countOf } from '../../core/database/paging.js';
import { notFound } from '../../core/errors.js';
import { blockBuyer, unblockBuyer } from '../../customers/blocking.js';
import { withFlags } from '../../orders/flags.js';
import { formHandler, idOf, requireAsShown, rowOf } from '../forms.js';
import { asked, chosen, paged, searched } from '../lists.js';
import { logged } from '../logged.js';
import { finish, render, sayOnce, takeSaid } from '../render.js';
import { readAccount } from './tradingAccounts.js';

const CODE_COOKIE = 'office_code';

const FILTERS = {
  pending: 'To verify',
  verified: 'Verified',
  rejected: 'Rejected',
  blocked: 'Blocked',
  all: 'All',
};

function narrowed(users, filter) {
  if (filter === 'blocked') return users.where('blockedAt', 'is not', null);
  return filter === 'all' ? users : users.where('tradingStatus', '=', filter);
}

/** A decision is about this person and number, and follows the last one that anybody made. */
async function stateOf(store, user) {
  const [lastChange] = await recentChanges(store, `user:${user.id}`);
  const { tradingStatus, accountKey, name, phone, email, company } = user;
  return { tradingStatus, accountKey, name, phone, email, company, lastChange: lastChange?.id };
}

export default function customers(app, store) {
  app.get('/customers', async (request, reply) => {
    const users = store.db.selectFrom('users');
    const count = await countOf(users.where('tradingStatus', '=', 'pending'));
    const current = chosen(request, 'status', FILTERS, count > 0 && !asked(request, 'q') ? 'pending' : 'all');
    const query = narrowed(users, current)
      .select(['id', 'name', 'email', 'phone', 'company', 'createdAt'])
      .select(['tradingAccountNo', 'tradingStatus', 'blockedAt'])
      .orderBy('id', 'desc');
    const found = searched(query, request, ['name', 'email', 'company'], ['phone', 'tradingAccountNo']);
    const list = await paged(request, found, ['status']);
    const tabs = Object.entries(FILTERS).map(([status, label]) => ({
      label,
      href: list.link({ status, q: '' }),
      current: status === current,
      ...(status === 'pending' && { count, alert: true }),
    }));
    return render(reply, 'customers/list', { title: 'Customers', list, tabs });
  });

  async function show(request, reply) {
    const { passwordHash: _, ...user } = await rowOf(store, request, 'users', 'customer');
    const orders = await store.db
      .selectFrom('orders')
      .selectAll()
      .where('userId', '=', user.id)
      .orderBy('id', 'desc')
      .limit(10)
      .execute();
    return render(reply, 'customers/detail', {
      title: user.name,
      user,
      account: user.accountKey && (await readAccount(store, user.tradingAccountNo)),
      orders: await withFlags(store, orders),
      changes: await recentChanges(store, `user:${user.id}`),
      profileChanges: await recentProfileChanges(store, user.id),
      was: await stateOf(store, user),
      resetCode: takeSaid(reply, CODE_COOKIE + user.id),
    });
  }
  app.get('/customers/:id', show);

  /** `work(tx, user, request)` makes the change, and says what it did. `afterwards` follows the transaction. */
  const action = (path, work, afterwards) =>
    app.post(
      `/customers/:id/${path}`,
      formHandler(show, async (request, reply) => {
        const id = idOf(request, 'customer');
        const { summary } = await logged(store, request, async (tx) => {
          const user = await lockUser(tx, id, () => notFound('customer'));
          requireAsShown(request.body, await stateOf(tx, user));
          return { subject: `user:${id}`, summary: await work(tx, user, request) };
        });
        await afterwards?.(id, reply);
        return finish(reply, `/customers/${id}`, `${summary}.`);
      }),
    );

  const decision = (path, service, verb) =>
    action(path, async (tx, { id, tradingAccountNo }, { body }) => {
      await service(tx, id, body.number ?? '');
      return `${verb} for trading account ${tradingAccountNo}`;
    });
  decision('verify', verifyTradingAccount, 'Verified');
  decision('reject', rejectTradingAccount, 'Rejected');

  action('block', async (tx, { id }, { staff }) => {
    await blockBuyer(tx, id, staff.email);
    return 'Blocked from ordering';
  });

  action('unblock', async (tx, { id }) => {
    await unblockBuyer(tx, id);
    return 'Allowed to order again';
  });

  // Hashing a code is too slow for a transaction. Only the hash is stored, so the code goes as a message does.
  action(
    'reset-code',
    () => 'Issued a password code',
    async (id, reply) => sayOnce(reply, CODE_COOKIE + id, await issueResetCode(store, id)),
  );
}

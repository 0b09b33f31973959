import { issueResetCode } from '../../accounts/resetCodes.js';
import { rejectTradingAccount, verifyTradingAccount } from '../../accounts/trading.js';
import { logged, recentChanges, recordChange } from '../changeLog.js';
import { formHandler, rowOf } from '../forms.js';
import { asked, chosen, countOf, paged, searched } from '../lists.js';
import { finish, render } from '../render.js';
import { withFlags } from './orders.js';
import { readAccount } from './tradingAccounts.js';

const FILTERS = { pending: 'To verify', verified: 'Verified', rejected: 'Rejected', all: 'All' };

export default function customers(app, store) {
  app.get('/customers', async (request, reply) => {
    const users = store.db.selectFrom('users');
    const count = await countOf(users.where('tradingStatus', '=', 'pending'));
    const current = chosen(request, 'status', FILTERS, count > 0 && !asked(request, 'q') ? 'pending' : 'all');
    const query = users
      .select(['id', 'name', 'email', 'phone', 'company', 'tradingAccountNo', 'tradingStatus', 'createdAt'])
      .$if(current !== 'all', (all) => all.where('tradingStatus', '=', current))
      .orderBy('id', 'desc');
    const list = await paged(
      request,
      searched(query, request, ['name', 'email', 'phone', 'company', 'tradingAccountNo']),
      ['status'],
    );
    const tabs = Object.entries(FILTERS).map(([status, label]) => ({
      label,
      href: list.link({ status, q: '' }),
      current: status === current,
      ...(status === 'pending' && { count, alert: true }),
    }));
    return render(reply, 'customers/list', { title: 'Customers', list, tabs });
  });

  async function show(request, reply, resetCode) {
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
      orders: orders.map(withFlags(store)),
      changes: await recentChanges(store, `user:${user.id}`),
      resetCode,
    });
  }
  app.get('/customers/:id', (request, reply) => show(request, reply));

  // The form carries the number that staff saw, so a buyer who changes it meanwhile is not verified.
  const decision = (path, service, verb) =>
    app.post(
      `/customers/:id/${path}`,
      formHandler(show, async (request, reply) => {
        const { id, tradingAccountNo } = await rowOf(store, request, 'users', 'customer');
        const { summary } = await logged(store, request, async (tx) => {
          await service(tx, id, request.body.number ?? '');
          return { subject: `user:${id}`, summary: `${verb} for trading account ${tradingAccountNo}` };
        });
        return finish(reply, `/customers/${id}`, `${summary}.`);
      }),
    );
  decision('verify', verifyTradingAccount, 'Verified');
  decision('reject', rejectTradingAccount, 'Rejected');

  // The code is in this reply only: it is stored hashed, and a redirect would need it in a cookie.
  app.post('/customers/:id/reset-code', async (request, reply) => {
    const { id } = await rowOf(store, request, 'users', 'customer');
    const code = await issueResetCode(store, id);
    await recordChange(store, request.staff.email, `user:${id}`, 'Issued a password code');
    return show(request, reply, code);
  });
}

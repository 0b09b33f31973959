import { closeEnquiry } from '../../enquiries/enquiries.js';
import { formHandler, requireAsShown, rowOf } from '../forms.js';
import { asked, chosen, paged, searched } from '../lists.js';
import { logged } from '../logged.js';
import { finish, render } from '../render.js';

const FILTERS = { open: 'Open', closed: 'Closed', all: 'All' };
const SEARCHED = ['name', 'company', 'email', 'orderNumber', 'message'];
const TOPICS = { order: 'An order', product: 'A product', account: 'Their account', other: 'Something else' };

export default function enquiries(app, store) {
  const withSender = store.db
    .selectFrom('enquiries')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('enquiries')
    .select(['name', 'email', 'phone', 'company']);

  app.get('/enquiries', async (request, reply) => {
    const current = chosen(request, 'status', FILTERS, asked(request, 'q') ? 'all' : 'open');
    const query = withSender
      .$if(current !== 'all', (all) => all.where('status', '=', current))
      .orderBy('enquiries.id', current === 'open' ? 'asc' : 'desc');
    const found = searched(query, request, SEARCHED, ['phone', 'accountKey']);
    const list = await paged(request, found, ['status']);
    const tabs = Object.entries(FILTERS).map(([status, label]) => ({
      label,
      href: list.link({ status, q: '' }),
      current: status === current,
    }));
    return render(reply, 'enquiries/list', { title: 'Enquiries', list, tabs, TOPICS });
  });

  async function show(request, reply) {
    const { id } = await rowOf(store, request, 'enquiries', 'enquiry');
    const enquiry = await withSender.where('enquiries.id', '=', id).executeTakeFirstOrThrow();
    return render(reply, 'enquiries/detail', { title: `Enquiry from ${enquiry.name}`, enquiry, TOPICS });
  }
  app.get('/enquiries/:id', show);

  app.post(
    '/enquiries/:id/close',
    formHandler(show, async (request, reply) => {
      const { id, status } = await rowOf(store, request, 'enquiries', 'enquiry');
      requireAsShown(request.body, { status });
      await logged(store, request, async (tx) => {
        await closeEnquiry(tx, id, request.staff.email);
        return { subject: `enquiry:${id}`, summary: `Closed enquiry ${id}` };
      });
      return finish(reply, '/enquiries', 'Enquiry closed.');
    }),
  );
}

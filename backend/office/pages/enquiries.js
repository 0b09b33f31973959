import { LIMITS } from '#rules/limits';
import { closeEnquiry, lockEnquiry, repliesTo, replyToEnquiry } from '../../enquiries/enquiries.js';
import { paragraphs } from '../../values/index.js';
import { formHandler, idOf, readForm, requireAsShown, rowOf } from '../forms.js';
import { asked, chosen, paged, searched } from '../lists.js';
import { saveEdit } from '../logged.js';
import { render } from '../render.js';

const FILTERS = { open: 'Open', closed: 'Closed', all: 'All' };
const SEARCHED = ['name', 'company', 'email', 'orderNumber', 'message'];
const TOPICS = { order: 'An order', product: 'A product', account: 'Their account', other: 'Something else' };
const REPLY_FORM = { message: { read: paragraphs(LIMITS.messageMax) } };

const stateOf = ({ status }, replies) => ({ status, replies: replies.length });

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
    const replies = await repliesTo(store, [id]);
    return render(reply, 'enquiries/detail', {
      title: `Enquiry from ${enquiry.name}`,
      enquiry,
      replies,
      was: stateOf(enquiry, replies),
      TOPICS,
      LIMITS,
    });
  }
  app.get('/enquiries/:id', show);

  /** `work(tx, id, request)` makes the change, and says what it did. */
  const action = (path, done, work) =>
    app.post(
      `/enquiries/:id/${path}`,
      formHandler(show, (request, reply) =>
        saveEdit(store, reply, {
          page: '/enquiries',
          done,
          lock: (tx) => lockEnquiry(tx, idOf(request, 'enquiry')),
          async save(tx, enquiry) {
            requireAsShown(request.body, stateOf(enquiry, await repliesTo(tx, [enquiry.id])));
            return { subject: `enquiry:${enquiry.id}`, summary: await work(tx, enquiry.id, request) };
          },
        }),
      ),
    );

  action('reply', 'Reply sent.', async (tx, id, { body, staff }) => {
    await replyToEnquiry(tx, id, readForm(body, REPLY_FORM, { isNew: true }).message, staff.email);
    return `Replied to enquiry ${id}`;
  });

  action('close', 'Enquiry closed.', async (tx, id, { staff }) => {
    await closeEnquiry(tx, id, staff.email);
    return `Closed enquiry ${id}`;
  });
}

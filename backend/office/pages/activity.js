import { paged, searched } from '../lists.js';
import { render } from '../render.js';

// A change's subject is "product:12" or the like. Each kind of subject has its own pages.
const PAGES = {
  account: 'accounts/edit?number=',
  category: 'categories/',
  centre: 'centres/',
  enquiry: 'enquiries/',
  import: 'files/',
  order: 'orders/',
  product: 'products/',
  staff: 'staff/',
  stock: 'stock/',
  user: 'customers/',
};

function withLink(change) {
  const [, kind, id] = /^(\w+):(.*)$/.exec(change.subject) ?? [];
  return { ...change, kind, href: kind && `/office/${PAGES[kind]}${encodeURIComponent(id)}` };
}

export default function activity(app, store) {
  app.get('/activity', async (request, reply) => {
    const query = store.db.selectFrom('changes').selectAll().orderBy('id', 'desc');
    const list = await paged(request, searched(query, request, ['by', 'summary']));
    return render(reply, 'activity', { title: 'Activity', list, changes: list.rows.map(withLink) });
  });
}

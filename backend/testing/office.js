import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { addStaff } from '../office/staff.js';
import { addBuyer, orderRequest } from './buyers.js';
import { startSampleShop } from './files.js';

const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };
const decode = (html) => html.replace(/&(amp|lt|gt|quot|#39);/g, (_, name) => ENTITIES[name]);

/** Where the form with this button posts, and its hidden fields. */
function formWith({ html }, label) {
  const forms = [...html.matchAll(/<form [^>]*action="\/office([^"]*)"[^]*?<\/form>/g)];
  const form = forms.find(([html]) => buttons({ html }).includes(label));
  assert.ok(form, `"${label}" is not among the buttons: ${buttons({ html })}`);
  const hidden = [...form[0].matchAll(/type="hidden" name="([^"]+)" value="([^"]*)"/g)];
  return [decode(form[1]), Object.fromEntries(hidden.map(([, ...pair]) => pair.map(decode)))];
}

/** Browses the back office over HTTP with a cookie jar. Each call gives `{ status, path, html, text, headers }`. */
export function officeClient(url) {
  const cookies = new Map();
  let token;

  async function send(path, options = {}) {
    const cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
    const response = await fetch(`${url}/office${path}`, {
      ...options,
      redirect: 'manual',
      headers: { cookie, ...options.headers },
    });
    for (const line of response.headers.getSetCookie()) cookies.set(...line.split(';')[0].split('='));
    const html = Buffer.from(await response.arrayBuffer()).toString();
    token = /name="_csrf" value="([^"]+)"/.exec(html)?.[1] ?? token;
    const text = decode(html.replace(/<[^>]*>/g, ' ')).replace(/\s+/g, ' ');
    return { status: response.status, headers: response.headers, path, html, text };
  }

  async function follow(pending) {
    const page = await pending;
    return page.status === 303 ? follow(send(page.headers.get('location').replace(/^\/office/, ''))) : page;
  }

  const formOptions = (fields) => ({
    method: 'POST',
    body: new URLSearchParams({ _csrf: token, ...fields }),
  });

  return {
    cookies,
    send,
    formOptions,
    get: (path) => follow(send(path)),
    post: (path, fields) => follow(send(path, formOptions(fields))),

    /** Presses a button on a page as it was drawn, however long ago, having typed `fields`. */
    press(page, label, fields) {
      const [path, hidden] = formWith(page, label);
      return this.post(path, { ...hidden, ...fields });
    },

    /** `files` are `[field, name, contents]`. */
    upload(path, fields, files) {
      const body = new FormData();
      for (const entry of formOptions(fields).body) body.append(...entry);
      for (const [field, name, contents] of files) body.append(field, new Blob([contents]), name);
      return follow(send(path, { method: 'POST', body }));
    },

    async signIn(email, password) {
      await this.get('/sign-in');
      return this.post('/sign-in', { email, password });
    },

    /** Reloads an import's page until its work is over. */
    async settled(page) {
      while (page.html.includes('data-reload')) page = await sleep(100).then(() => this.get(page.path));
      return page;
    },
  };
}

/** A client signed in as a new member of staff: an administrator, or with a `location`, a branch. */
export async function signedInStaff({ url, store }, email = 'staff@example.com', location) {
  const office = officeClient(url);
  const page = await office.signIn(email, await addStaff(store, email, { location }));
  assert.equal(page.path, '/orders', page.text);
  return office;
}

/** What an edit form on this page sends if nothing is typed. */
export function shownValues({ html }) {
  const shown = [...html.matchAll(/name="was\.([^"]+)" value="([^"]*)"/g)];
  return Object.fromEntries(
    shown.flatMap(([, name, value]) => [name, `was.${name}`].map((key) => [key, decode(value)])),
  );
}

/** The sample shop with a verified `buyer`, a signed-in `office`, and `order(fields)` for 3 gloves. */
export async function startOffice(t, options) {
  const shop = await startSampleShop(t, options);
  const buyer = await addBuyer(shop, { tradingAccountNo: 'TA-100', creditLimitCents: 100_000 });
  async function order(fields) {
    const { status, body } = await buyer.order(orderRequest([[shop.variants['GLV-M'], 3]], fields));
    assert.equal(status, 201, JSON.stringify(body));
    return { ...body.order, session: body.paymentSession, path: `/orders/${body.order.id}` };
  }
  return { ...shop, buyer, order, office: await signedInStaff(shop) };
}

/** The labels of a page's buttons, but for signing out. */
export const buttons = ({ html }) =>
  [...html.matchAll(/<button[^>]*>([^<]*)/g)]
    .map(([, label]) => decode(label))
    .filter((label) => label !== 'Sign out');

/** The order numbers on a page. */
export const listed = ({ text }) => text.match(/W\d{7}/g) ?? [];

/** The address that a page of the order queue asks for news. */
export const refreshOf = ({ html }) => decode(/data-refresh="\/office([^"]+)"/.exec(html)[1]);

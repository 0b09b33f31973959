// A mock card gateway on a loopback port of its own: an API for the merchant, a payment page and a bank's
// challenge. Unlike a real one it refunds whatever it is told to, so that tests see the shop's mistakes.
import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { TEST_CARDS } from '../payments/testProcessor.js';

const html = (title, body) =>
  `<!doctype html><html lang="en"><title>${title}</title><body bgcolor="white"><h1>${title}</h1>${body}`;

export async function startGateway() {
  const app = Fastify({ forceCloseConnections: true });
  const gateway = {
    /** Every page opened, oldest first, with what `open` was given. */
    pages: [],
    /** The merchant's calls, as `{ method, ...request }`. */
    calls: [],
    /** Every request's address, headers and body, as text. */
    heard: [],
    /** By method: 'fails', 'hangs', 'loses its reply' or 'hangs after acting'. */
    faults: {},
    /** Takes the money, and tells nobody. */
    pay(page = gateway.pages.at(-1), paidCents = page.amountCents) {
      if (page.state !== 'closed') Object.assign(page, { state: 'paid', paidCents });
    },
    async notify(page = gateway.pages.at(-1)) {
      const headers = { 'content-type': 'application/json' };
      return (await fetch(page.notifyUrl, { method: 'POST', headers, body: '{"state":"paid"}' })).status;
    },
    /** The amounts refunded on each page. */
    refunds: () => gateway.pages.map((page) => [...page.refunds.values()]),
    close: () => app.close(),
  };
  app.addHook('preHandler', async ({ url, headers, body }) => {
    gateway.heard.push(JSON.stringify({ url, headers, body }));
  });
  await app.register(formBody);
  addMerchantApi(app, gateway);
  addBuyerPages(app, gateway);
  gateway.url = await app.listen({ host: '127.0.0.1', port: 0 });
  return gateway;
}

const pageWithId = (gateway, id) => gateway.pages.find((page) => page.id === id);

function addMerchantApi(app, gateway) {
  const methods = {
    open(request) {
      const id = randomUUID();
      gateway.pages.push({ ...request, id, state: 'open', refunds: new Map() });
      return { url: `${gateway.url}/page/${id}`, providerRef: id };
    },
    outcome: (_request, page) => ({ state: page.state, amountCents: page.paidCents }),
    close(_request, page) {
      if (page.state !== 'paid') page.state = 'closed';
    },
    refund({ refundReference, amountCents }, page) {
      page.refunds.set(refundReference, amountCents);
    },
  };
  const forever = new Promise(() => {});

  app.post('/api/:method', async ({ params: { method }, body }, reply) => {
    const fault = gateway.faults[method];
    gateway.calls.push({ method, ...body });
    if (fault === 'hangs') return forever;
    if (fault === 'fails') return reply.code(503).send({});
    const answer = methods[method](body, pageWithId(gateway, body.providerRef)) ?? {};
    if (fault === 'hangs after acting') return forever;
    return reply.code(fault === 'loses its reply' ? 504 : 200).send(answer);
  });
}

function addBuyerPages(app, gateway) {
  app.get('/page/:id', ({ params }, reply) => {
    const page = pageWithId(gateway, params.id);
    const form = `<p>${page.state === 'declined' ? 'Declined. Try another card.' : page.orderNumber}</p>
      <form method="post"><label>Card number <input name="number"></label> <button>Pay</button></form>
      <a href="${page.returnUrl}">Back to the shop</a>`;
    reply.type('text/html').send(html('Mock gateway', form));
  });
  app.post('/page/:id', ({ params: { id }, body }, reply) => {
    if (body.number === TEST_CARDS.pays) return reply.redirect(`/challenge/${id}`, 303);
    pageWithId(gateway, id).state = 'declined';
    return reply.redirect(`/page/${id}`, 303);
  });

  app.get('/challenge/:id', (_request, reply) => {
    const form = `<form method="post"><button name="then" value="return">Approve</button>
      <button name="then" value="stay">Approve, and lose the way back</button></form>`;
    reply.type('text/html').send(html('Your bank', form));
  });
  app.post('/challenge/:id', ({ params, body }, reply) => {
    const page = pageWithId(gateway, params.id);
    gateway.pay(page);
    if (body.then === 'return') return reply.redirect(`${page.returnUrl}?sessionId=${page.id}`, 303);
    return reply.type('text/html').send(html('Approved', ''));
  });
}

import { setTimeout as sleep } from 'node:timers/promises';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { isAwaitingPayment } from '#rules/orderStatus';
import { notFound } from '../../core/errors.js';
import { refusalFor } from '../../core/http/failures.js';
import { PUBLIC } from '../../core/http/fields.js';
import { pageHeaders } from '../../core/http/headers.js';
import { addressOf, limitAttempts, limitFailures } from '../../core/http/limits.js';
import { asPage, renderMessage, STYLE_SOURCE } from '../../core/http/page/frame.js';
import { SECOND } from '../../core/time.js';
import { findCharge } from '../../payments/charges.js';
import { usesTestForm } from '../../payments/processor.js';
import { findOrder, withUnresolved } from '../rows.js';
import { addFonts } from './page/fonts.js';
import { renderResult, renderTestForm } from './page/render.js';
import { pageFor } from './pages.js';
import { payByTestCard } from './pay.js';
import { followUp, reconcilePayments } from './reconcile.js';
import { findSession } from './sessions.js';

const DECLINED = 'That card was declined, and nothing was charged. Try another card.';
const UNCONFIRMED = 'We could not confirm that payment. Try again: you will not be charged twice.';
const PATIENCE = 3 * SECOND;

/** Waits for the processor only briefly, and tells whether that was enough. The work carries on either way. */
const briefly = (work) => Promise.race([work.then(() => true), sleep(PATIENCE, false, { ref: false })]);

const orderNow = async (store, id) => (await withUnresolved(store, [await findOrder(store, id)]))[0];

/** The pages of the card sheet. An unguessable address is their only credential. */
export default async function cardPages(app, { store }) {
  await app.register(helmet, pageHeaders({ styleSrc: [STYLE_SOURCE], frameAncestors: ["'self'"] }));
  app.setErrorHandler((error, request, reply) => {
    const { status, message } = refusalFor(error, request.log);
    asPage(reply)
      .code(status)
      .send(renderMessage(store, 'We cannot show this payment page', message));
  });
  addFonts(app);
  for (const routes of [wayIn, testForm, waysBack]) await app.register(routes, { store });
}

async function wayIn(app, { store }) {
  const visits = app.limit('card-pages', { max: 60, minutes: 15 });

  app.get('/:token', { config: PUBLIC }, async ({ params: { token } }, reply) => {
    const { order } = await findSession(store, token);
    if (isAwaitingPayment(order)) {
      if (usesTestForm(store.processor)) return asPage(reply).send(renderTestForm(store, order));
      const page = await limitAttempts([[visits, order.userId]], async () => {
        // An earlier page may have been paid a moment ago.
        await briefly(reconcilePayments(store, order.id));
        return pageFor(store, await findSession(store, token));
      });
      if (page) return asPage(reply).redirect(new URL(page.url).href, 303);
    }
    return asPage(reply).send(renderResult(store, await orderNow(store, order.id)));
  });
}

async function testForm(app, { store }) {
  await app.register(formBody);
  const failuresByUser = app.limit('card-user', { max: 10, minutes: 15 });
  const failuresByAddress = app.limit('card-address', { max: 50, minutes: 15 });
  // Before the body is read, so that a store with a real provider never takes in a card number.
  async function onRequest() {
    if (!usesTestForm(store.processor)) throw notFound('payment page');
  }

  app.post('/:token', { config: PUBLIC, onRequest }, async (request, reply) => {
    const { params, body: typed } = request;
    const { order: before } = await findSession(store, params.token);
    const limits = [
      [failuresByUser, before.userId],
      [failuresByAddress, addressOf(request)],
    ];
    try {
      const pay = () => payByTestCard(store, params.token, typed);
      const { declined } = await limitFailures(limits, pay, (result) => !result.declined);
      const order = await orderNow(store, before.id);
      if (!isAwaitingPayment(order)) return asPage(reply).send(renderResult(store, order));
      const again = declined
        ? { problem: DECLINED, typed: { cardName: typed.cardName } }
        : { problem: UNCONFIRMED, typed };
      return asPage(reply).send(renderTestForm(store, order, again));
    } catch (error) {
      if (error.code !== 'invalid') throw error;
      return asPage(reply)
        .code(422)
        .send(renderTestForm(store, before, { errors: error.details.fields, typed }));
    }
  });
}

/** Where the provider sends the buyer, and its notifications. Nothing that they carry is read: we just ask. */
async function waysBack(app, { store }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);

  function onVisit(url, respond) {
    async function handler({ params: { reference } }, reply) {
      const charge = /^\w+$/.test(reference) && (await findCharge(store, reference));
      if (!charge) throw notFound('payment');
      return respond(asPage(reply), charge, await briefly(followUp(store, charge)));
    }
    for (const method of ['GET', 'POST']) app.route({ method, url, config: PUBLIC, handler });
  }

  onVisit('/notify/:reference', (reply) => reply.send('OK'));

  onVisit('/return/:reference', async (reply, { reference, orderId }, answered) => {
    const charge = await findCharge(store, reference);
    const order = await orderNow(store, orderId);
    if (!answered) order.unresolved ??= 'charge';
    return reply.send(renderResult(store, order, charge));
  });
}

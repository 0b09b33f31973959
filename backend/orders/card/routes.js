import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { refusalFor } from '../../core/http/failures.js';
import { PUBLIC } from '../../core/http/fields.js';
import { pageHeaders } from '../../core/http/headers.js';
import { addressOf, limitFailures } from '../../core/http/limits.js';
import { renderMessage, renderOrder, STYLE_SOURCE } from './page/render.js';
import { payByCard } from './pay.js';
import { orderOfSession } from './sessions.js';

const DECLINED = 'That card was declined, and nothing was charged. Try another card.';
const UNCONFIRMED = 'We could not confirm that payment. Try again: you will not be charged twice.';

const asPage = (reply) => reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');

/** The card page. Its unguessable address is its only credential. */
export default async function cardPage(app, { store }) {
  await app.register(formBody);
  await app.register(helmet, pageHeaders({ styleSrc: [STYLE_SOURCE], frameAncestors: ["'self'"] }));
  app.setErrorHandler((error, request, reply) => {
    const { status, message } = refusalFor(error, request.log);
    asPage(reply).code(status).send(renderMessage('We cannot take this payment', message));
  });

  // These stop the page being used to try out stolen cards.
  const failuresByUser = app.limit('card-user', { max: 10, minutes: 15 });
  const failuresByAddress = app.limit('card-address', { max: 50, minutes: 15 });

  app.get('/:token', { config: PUBLIC }, async ({ params }, reply) => {
    const order = await orderOfSession(store, params.token);
    return asPage(reply).send(renderOrder(store, order));
  });

  app.post('/:token', { config: PUBLIC }, async (request, reply) => {
    const { params, body: typed } = request;
    const before = await orderOfSession(store, params.token);
    const limits = [
      [failuresByUser, before.userId],
      [failuresByAddress, addressOf(request)],
    ];
    try {
      const { order, outcome } = await limitFailures(
        limits,
        () => payByCard(store, params.token, typed),
        (result) => result.outcome !== 'declined',
      );
      const problem = outcome === 'declined' ? DECLINED : UNCONFIRMED;
      return asPage(reply).send(renderOrder(store, order, { problem, typed }));
    } catch (error) {
      if (error.code !== 'invalid') throw error;
      return asPage(reply)
        .code(422)
        .send(renderOrder(store, before, { errors: error.details.fields, typed }));
    }
  });
}

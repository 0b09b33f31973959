import { setImmediate as nextTurn } from 'node:timers/promises';
import * as z from 'zod';
import { refusalOfToken } from '../accounts/deletedSessions.js';
import accountRoutes from '../accounts/routes.js';
import { useSession } from '../accounts/sessions.js';
import signInRoutes from '../accounts/signInRoutes.js';
import cartRoutes from '../cart/routes.js';
import centreRoutes from '../catalogue/centreRoutes.js';
import catalogueRoutes from '../catalogue/routes.js';
import skuRoutes from '../catalogue/skuRoutes.js';
import { emptyLog } from '../core/database/log.js';
import { invalidInput } from '../core/errors.js';
import { PUBLIC } from '../core/http/fields.js';
import { DATA_HEADERS } from '../core/http/headers.js';
import customerRoutes from '../customers/routes.js';
import enquiryRoutes from '../enquiries/routes.js';
import orderListRoutes from '../orders/listRoutes.js';
import orderRoutes from '../orders/routes.js';
import { addOpenApi } from './openApi.js';

const DOMAINS = [
  signInRoutes,
  accountRoutes,
  customerRoutes,
  catalogueRoutes,
  skuRoutes,
  centreRoutes,
  cartRoutes,
  orderRoutes,
  orderListRoutes,
  enquiryRoutes,
];

/** The buyers' API. Every route needs a signed-in buyer unless its config says that it is public. */
export default async function api(app, { store }) {
  app.setValidatorCompiler(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error: invalidInput(error) } : { value: data };
  });
  // Reply schemas describe the API, and the tests hold every reply to them.
  app.setSerializerCompiler(() => JSON.stringify);
  acceptEmptyBodies(app);
  serveInRounds(app);

  async function signIn(request) {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    request.session = token && (await useSession(store, token));
    if (!request.session) throw await refusalOfToken(store, token);
  }
  app.decorateRequest('session', null);
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(DATA_HEADERS);
    if (request.routeOptions.config.public) done();
    else signIn(request).then(() => done(), done);
  });

  eraseDeletions(app, store);
  await addOpenApi(app);
  for (const routes of [storeRoutes, ...DOMAINS]) await app.register(routes, { store });
}

/**
 * Requests that arrive in one turn of the event loop start together, and so pass through each stage together.
 * They can then share a read, and a busy server answers up to twice as many as it would one by one.
 */
function serveInRounds(app) {
  let round = null;
  app.addHook('onRequest', () => (round ??= nextTurn().then(() => void (round = null))));
}

/** HTTP clients often name a content type on a POST that has no body. */
function acceptEmptyBodies(app) {
  app.removeContentTypeParser('text/plain');
  app.addHook('preParsing', ({ headers }, _reply, payload, done) => {
    const isEmpty = !headers['transfer-encoding'] && !Number(headers['content-length']);
    if (isEmpty && headers['content-type']) delete headers['content-type'];
    done(null, payload);
  });
}

/** What a buyer deletes leaves the disk before the reply. If it cannot just now, a chore sees to it. */
function eraseDeletions(app, store) {
  async function erase(request, reply) {
    if (reply.statusCode >= 400) return;
    await emptyLog(store).catch((err) => request.log.error({ err }, 'The log could not be emptied'));
  }
  app.addHook('onRoute', (route) => {
    if (route.method === 'DELETE') route.onSend = [erase, route.onSend ?? []].flat();
  });
}

async function storeRoutes(app, { store }) {
  const detail = z.string().nullable();
  app.get('/health', {
    config: PUBLIC,
    schema: {
      summary: 'Whether the server and its database are ready',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    handler: () => app.checkHealth().then(() => ({ status: 'ok' })),
  });

  app.get('/store', {
    config: PUBLIC,
    schema: {
      summary: "The supplier's details",
      response: {
        200: z.object({
          name: detail,
          phone: detail,
          gstNumber: detail,
          privacyUrl: detail,
          termsUrl: detail,
          cardPayments: z.boolean(),
          demo: z.boolean(),
        }),
      },
    },
    handler: async () => ({
      name: store.settings.storeName,
      phone: store.settings.storePhone,
      gstNumber: store.settings.storeGstNumber,
      privacyUrl: store.settings.storePrivacyUrl,
      termsUrl: store.settings.storeTermsUrl,
      cardPayments: Boolean(store.processor),
      demo: store.settings.demo,
    }),
  });
}

import { setTimeout as sleep } from 'node:timers/promises';
import zlib from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { LogController } from 'fastify';
import { currentCatalogue } from '../catalogue/snapshot.js';
import { notFound } from '../core/errors.js';
import { sendFailure } from '../core/http/failures.js';
import { pageHeaders } from '../core/http/headers.js';
import { addLimits } from '../core/http/limits.js';
import { MINUTE, SECOND } from '../core/time.js';
import deletionPage from '../customers/deletionPage.js';
import mediaRoutes from '../media/routes.js';
import office from '../office/index.js';
import { reconcilePayments } from '../orders/card/reconcile.js';
import cardPage from '../orders/card/routes.js';
import { expireUnpaidOrders } from '../orders/expiry.js';
import { stopProcessorCalls } from '../payments/calls.js';
import api from './api.js';
import { startChores } from './chores.js';
import { addHealthCheck } from './health.js';
import { loggerOptions, logRequest } from './logging.js';
import webApp from './webApp.js';

const JSON_BODY_BYTES = 100 * 1024;
const LONGEST_DRAIN = 20 * SECOND;

// Replies are small and never the same twice, so the quickest settings win: slower ones save a few
// hundred bytes for three times the work.
const COMPRESSION = {
  encodings: ['br', 'gzip'],
  brotliOptions: { chunkSize: 4000, params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { chunkSize: 4000, level: 1, memLevel: 5 },
  syncThreshold: 128 * 1024,
  globalDecompression: false,
};

/**
 * Builds the server without listening. `logStream` replaces standard output, `webRoot` the folder of the
 * web build, and `beforeRoutes(app)` can add hooks that see every route.
 */
export async function buildServer(store, { logStream, webRoot, beforeRoutes } = {}) {
  const { settings } = store;
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: JSON_BODY_BYTES,
    // Long enough for a 100 MB import over a slow line.
    requestTimeout: 10 * MINUTE,
    pluginTimeout: MINUTE,
    return503OnClosing: false,
    frameworkErrors: sendFailure,
  });
  store.log = app.log;
  app.decorate('store', store);
  app.setErrorHandler(sendFailure);
  app.addHook('onResponse', logRequest);
  beforeRoutes?.(app);

  addLimits(app, store);
  addHealthCheck(app, store);
  await app.register(compress, COMPRESSION);

  await app.register(api, { prefix: '/api', store });
  await app.register(mediaRoutes, { prefix: '/media', store });
  await app.register(cardPage, { prefix: '/pay', store });
  await app.register(deletionPage, { store });
  await app.register(async (pages) => {
    await pages.register(helmet, pageHeaders());
    await pages.register(office, { prefix: '/office', store });
  });
  if (settings.webApp) await app.register(webApp, { store, root: webRoot });
  else app.setNotFoundHandler(() => Promise.reject(notFound('page')));

  addLifecycle(app, store);
  return app;
}

function addLifecycle(app, store) {
  let stopChores;
  app.addHook('onReady', async () => {
    // Catch up on the time that the server was down. A slow card processor does not hold up the shop.
    await expireUnpaidOrders(store);
    await Promise.race([reconcilePayments(store), sleep(SECOND, null, { ref: false })]);
    await currentCatalogue(store);
    stopChores = startChores(store);
  });

  let timers = [];
  app.addHook('preClose', async () => {
    // A keep-alive connection would otherwise stay open long after its last reply.
    timers = [
      setInterval(() => app.server.closeIdleConnections(), 50),
      setTimeout(() => app.server.closeAllConnections(), LONGEST_DRAIN),
    ];
  });
  app.addHook('onClose', async () => {
    timers.forEach(clearTimeout);
    await stopChores?.();
    await stopProcessorCalls(store);
  });
}

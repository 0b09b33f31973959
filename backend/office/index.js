// The back office: server-rendered pages over the same services as the API.
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import formbody from '@fastify/formbody';
import serveFiles from '@fastify/static';
import view from '@fastify/view';
import { Eta } from 'eta';
import { isDuplicate } from '../core/database/failures.js';
import { notFound } from '../core/errors.js';
import { refusalFor } from '../core/http/failures.js';
import { guardPages } from './guard.js';
import { acceptUploads } from './multipart.js';
import activity from './pages/activity.js';
import categories from './pages/categories.js';
import centres from './pages/centres.js';
import customers from './pages/customers.js';
import enquiries from './pages/enquiries.js';
import files from './pages/files.js';
import orderQueue from './pages/orderQueue.js';
import orders from './pages/orders.js';
import products from './pages/products.js';
import refunds from './pages/refunds.js';
import signIn from './pages/signIn.js';
import staff from './pages/staff.js';
import stock from './pages/stock.js';
import tradingAccounts from './pages/tradingAccounts.js';
import { helpers, render } from './render.js';
import { ANY_STAFF } from './roles.js';

const PAGES = [
  signIn,
  orderQueue,
  orders,
  refunds,
  products,
  categories,
  stock,
  centres,
  customers,
  tradingAccounts,
  enquiries,
  files,
  staff,
  activity,
];

const POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "connect-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const TEMPLATES = {
  autoFilter: true,
  filterFunction: (value) => value ?? '',
  // part('field', props) draws views/parts/field.eta, which reads `props`.
  functionHeader: 'const { props } = it, part = (name, props) => include(`/parts/${name}`, { props });',
};

const here = (folder) => fileURLToPath(new URL(folder, import.meta.url));

function explain(error, log) {
  if (/^FST_CSRF/.test(error.code)) {
    return { status: 403, message: 'That form has expired. Go back, reload the page and try again.' };
  }
  if (isDuplicate(error)) {
    return {
      status: 409,
      message: 'Someone else has just saved the same thing. Go back and reload the page.',
    };
  }
  if (error.statusCode === 415) return { status: 415, message: 'That request could not be read.' };
  return refusalFor(error, log);
}

function showFailure(error, request, reply) {
  const { status, message } = explain(error, request.log);
  return render(reply.code(status), 'failure', {
    title: status === 404 ? 'Not found' : 'That did not work',
    message,
  });
}

async function assets(app) {
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, public: true };
  });
  const fonts = dirname(createRequire(import.meta.url).resolve('@fontsource-variable/montserrat'));
  const options = { decorateReply: false, index: false, wildcard: false, schemaHide: true };
  await app.register(serveFiles, { ...options, root: here('static'), prefix: '/static/' });
  await app.register(serveFiles, {
    ...options,
    root: fonts,
    prefix: '/fonts/',
    maxAge: '7d',
    globIgnore: ['!(wght.css|files)', '**/*italic*'],
  });
}

async function pages(app, { store }) {
  app.removeAllContentTypeParsers();
  // A product's variants are one form, so a form may be larger than any API call. The limit is set on each
  // route, because the server's own overrides a parser's.
  app.addHook('onRoute', (route) => {
    route.bodyLimit ??= 2 ** 21;
  });
  await app.register(formbody, { parser: (text) => Object.fromEntries(new URLSearchParams(text)) });
  await app.register(view, {
    engine: { eta: new Eta(TEMPLATES) },
    root: here('views'),
    production: true,
    defaultContext: helpers,
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'content-security-policy': POLICY, 'cache-control': 'no-store' });
  });
  await acceptUploads(app);
  await guardPages(app, store);
  app.setErrorHandler(showFailure);
  // A route, since the web app's own catch-all would come before a not-found handler here.
  app.get('/*', ANY_STAFF, () => Promise.reject(notFound('page')));
  for (const addPages of PAGES) addPages(app, store);
}

export default async function office(app, { store }) {
  await app.register(assets);
  await app.register(pages, { store });
}

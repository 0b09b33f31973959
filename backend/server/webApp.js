import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import { notFound } from '../core/errors.js';
import { pageHeaders } from '../core/http/headers.js';
import { usesTestForm } from '../payments/processor.js';

const BUILD_DIR = fileURLToPath(new URL('../../frontend/dist', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?(\.\w+)+$/;
const SERVER_PATHS = /^\/(api|media|pay|office)(\/|\?|$)/;
// A provider's page may go on to any bank's. Plain HTTP is for a gateway being tried on this machine.
const CARD_PAGES = ['https:', 'http://127.0.0.1:*', 'http://localhost:*'];

function cachingOf(path) {
  if (HASHED_NAME.test(path)) return 'public, max-age=31536000, immutable';
  // A browser asks for the icon again on every screen, ahead of that screen's own reads.
  return path.endsWith('favicon.ico') ? 'public, max-age=86400' : 'no-cache';
}

/** The phone app's web build, for trying it in a browser. */
export default async function webApp(app, { store, root = BUILD_DIR }) {
  if (!existsSync(join(root, 'index.html'))) {
    app.log.warn(`WEB_APP is on, but there is no web build in ${root}. "npm start" makes one.`);
  }
  const framesProvider = store.processor && !usesTestForm(store.processor);
  await app.register(
    helmet,
    pageHeaders({
      // react-native-web writes its styles inline.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      frameSrc: ["'self'", ...(framesProvider ? CARD_PAGES : [])],
    }),
  );
  await app.register(files, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) => reply.header('cache-control', cachingOf(path)),
  });

  // The app has links of its own, such as /product/12.
  app.setNotFoundHandler((request, reply) => {
    const wantsPage =
      ['GET', 'HEAD'].includes(request.method) && request.headers.accept?.includes('text/html');
    if (!wantsPage || SERVER_PATHS.test(request.url)) throw notFound('page');
    return reply.sendFile('index.html');
  });
}

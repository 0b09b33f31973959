// A route needs an administrator's session unless it says otherwise, and every form needs its CSRF token.
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import { DAY, SECOND } from '../core/time.js';
import { canBeKept, keepForm } from './keptForm.js';
import { finish } from './render.js';
import { forbidden, isAdministrator } from './roles.js';
import { staffOfSession } from './staff.js';

export const SESSION_COOKIE = 'office_session';

const COOKIE = { path: '/office', httpOnly: true, sameSite: 'strict', secure: 'auto' };

const needsSignIn = (request) => !request.staff && !request.routeOptions.config.public;

const isOutsideRole = ({ staff, routeOptions: { config } }) =>
  staff && !isAdministrator(staff) && !config.public && !config.anyStaff;

function sendToSignIn({ method, url, routeOptions }, reply) {
  const signInFor = (next) => `/sign-in?${new URLSearchParams({ next })}`;
  if (method !== 'POST') return finish(reply, signInFor(url));
  if (!routeOptions.config.upload) return finish(reply, '/sign-in');
  // A form posts to its page's address, or to one below it.
  const page = url.replace(/(\/\d+)\/.*/, '$1');
  return finish(reply, signInFor(page), 'Your session had ended. Sign in, then choose the file again.');
}

export async function guardPages(app, store) {
  await app.register(cookie, { parseOptions: COOKIE });
  // This cookie outlasts sessions and the browser, so that a form left open can still be kept.
  const cookieOpts = { ...COOKIE, maxAge: (365 * DAY) / SECOND };
  await app.register(csrfProtection, { cookieKey: 'office_csrf', cookieOpts, logLevel: 'debug' });
  app.decorateRequest('staff', null);

  // Before the body is read, so that a stranger cannot make the server take an upload.
  app.addHook('onRequest', async (request, reply) => {
    const token = request.cookies[SESSION_COOKIE];
    request.staff = (token && (await staffOfSession(store, token))) || null;
    if (needsSignIn(request) && !canBeKept(request)) return sendToSignIn(request, reply);
    if (isOutsideRole(request)) throw forbidden('Only an administrator can do that.');
    // A neighbouring subdomain can plant cookies, and so could otherwise make a token of its own.
    if (
      request.method === 'POST' &&
      ['cross-site', 'same-site'].includes(request.headers['sec-fetch-site'])
    ) {
      throw forbidden('Forms can be sent only from the back office itself.');
    }
  });

  app.addHook('preHandler', (request, reply, done) =>
    request.method === 'POST' ? app.csrfProtection(request, reply, done) : done(),
  );
  app.addHook('preHandler', (request, reply, done) => {
    // Without `done`, the route's own handler never runs.
    if (needsSignIn(request)) keepForm(request, reply);
    else done();
  });
}

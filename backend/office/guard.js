// Every page needs a staff session unless its route is marked public, and every form needs its CSRF token.
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import { Refusal } from '../core/errors.js';
import { staffOfSession } from './staff.js';

export const SESSION_COOKIE = 'office_session';

const COOKIE = { path: '/office', httpOnly: true, sameSite: 'strict', secure: 'auto' };

export async function guardPages(app, store) {
  await app.register(cookie, { parseOptions: COOKIE });
  await app.register(csrfProtection, { cookieKey: 'office_csrf', cookieOpts: COOKIE, logLevel: 'debug' });
  app.decorateRequest('staff', null);

  // Before the body is read, so that a stranger cannot make the server take an upload.
  app.addHook('onRequest', async (request, reply) => {
    const token = request.cookies[SESSION_COOKIE];
    request.staff = (token && (await staffOfSession(store, token))) || null;
    if (!request.staff && !request.routeOptions.config.public) {
      const back = request.method === 'GET' ? `?${new URLSearchParams({ next: request.url })}` : '';
      return reply.redirect(`/office/sign-in${back}`, 303);
    }
    // A neighbouring subdomain can plant cookies, and so could otherwise make a token of its own.
    if (
      request.method === 'POST' &&
      ['cross-site', 'same-site'].includes(request.headers['sec-fetch-site'])
    ) {
      throw new Refusal(403, 'forbidden', 'Forms can be sent only from the back office itself.');
    }
  });

  app.addHook('preHandler', (request, reply, done) =>
    request.method === 'POST' ? app.csrfProtection(request, reply, done) : done(),
  );
}

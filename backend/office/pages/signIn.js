import { LIMITS } from '#rules/limits';
import { refused } from '../../core/errors.js';
import { PUBLIC } from '../../core/http/fields.js';
import { addressOf, limitFailures } from '../../core/http/limits.js';
import { formHandler } from '../forms.js';
import { SESSION_COOKIE } from '../guard.js';
import { keptIn, showSignIn } from '../keptForm.js';
import { finish, render } from '../render.js';
import { ANY_STAFF } from '../roles.js';
import { endSession, SESSION_MS, staffWithEmail, startSession } from '../staff.js';

const ANYONE = { config: PUBLIC };

/** Where to go once signed in: only ever a page of the back office. */
const destination = (next) => /^\/office(\/[a-z][\w/.%?=&+-]{0,500})$/.exec(next)?.[1] ?? '/orders';

export default function signIn(app, store) {
  const limitAddress = app.limit('staff-sign-in-address', { max: 60, minutes: 15 });
  const limitHere = app.limit('staff-sign-in', { max: 10, minutes: 15 });
  const limitEmail = app.limit('staff-sign-in-email', { max: 100, minutes: 15 });

  const show = (request, reply) =>
    showSignIn(reply, `/office${destination(request.body.next ?? request.query.next)}`, keptIn(request.body));

  app.get('/sign-in', ANYONE, (request, reply) =>
    request.staff ? finish(reply, destination(request.query.next)) : show(request, reply),
  );

  app.post(
    '/sign-in',
    ANYONE,
    formHandler(show, async (request, reply) => {
      const { email = '', password = '', next } = request.body;
      const member = staffWithEmail(email);
      // A stranger at another address has to work ten times as hard to lock a member of staff out.
      const limits = [
        [limitAddress, addressOf(request)],
        [limitHere, `${addressOf(request)} ${member}`, member],
        [limitEmail, member, member],
      ];
      const attempt = () => startSession(store, email, password.slice(0, LIMITS.passwordMax));
      const token = await limitFailures(limits, attempt, Boolean);
      if (!token) throw refused('bad_credentials', 'That email and password do not match a staff sign-in.');
      reply.setCookie(SESSION_COOKIE, token, { maxAge: SESSION_MS / 1000 });
      const [to, kept] = [destination(next), keptIn(request.body)];
      if (!kept) return finish(reply, to);
      return render(reply, 'keptForm', { title: 'Your change is not saved yet', to, kept });
    }),
  );

  app.post('/sign-out', { config: { ...ANY_STAFF.config, neverKept: true } }, async (request, reply) => {
    await endSession(store, request.cookies[SESSION_COOKIE]);
    return finish(reply.clearCookie(SESSION_COOKIE), '/sign-in', 'You are signed out.');
  });
}

import { loginSchema, registerSchema, resetSchema } from '#rules/schemas/account';
import { noContent, PUBLIC } from '../core/http/fields.js';
import { addressOf, limitAttempts, limitFailures } from '../core/http/limits.js';
import { buyerWithEmail } from './lockouts.js';
import { sessionReply } from './replies.js';
import { resetPassword } from './resetCodes.js';
import { endSession } from './sessions.js';
import { logIn, register } from './signIn.js';
import { emailKey } from './users.js';

export default async function signInRoutes(app, { store }) {
  // A crew shares one address, so the tight limit is on one email from one address. A stranger
  // elsewhere has to work ten times as hard to lock somebody out.
  const wrongHere = app.limit('sign-in', { max: 10, minutes: 15 });
  const wrongFromAddress = app.limit('sign-in-address', { max: 100, minutes: 15 });
  const wrongForEmail = app.limit('sign-in-email', { max: 100, minutes: 15 });
  const wrongCodes = app.limit('reset', { max: 30, minutes: 15 });
  const registrations = app.limit('register', { max: 60, minutes: 60 });

  app.post('/auth/register', {
    config: PUBLIC,
    schema: {
      summary: 'Create an account and sign in',
      body: registerSchema,
      response: { 201: sessionReply },
    },
    handler(request, reply) {
      reply.code(201);
      return limitAttempts([[registrations, addressOf(request)]], () => register(store, request.body));
    },
  });

  app.post('/auth/login', {
    config: PUBLIC,
    schema: { summary: 'Sign in', body: loginSchema, response: { 200: sessionReply } },
    handler(request) {
      const [address, email] = [addressOf(request), emailKey(request.body.email)];
      const buyer = buyerWithEmail(email);
      const limits = [
        [wrongHere, `${address} ${email}`, buyer],
        [wrongFromAddress, address],
        [wrongForEmail, email, buyer],
      ];
      return limitFailures(limits, () => logIn(store, request.body));
    },
  });

  app.post('/auth/reset', {
    config: PUBLIC,
    schema: {
      summary: 'Set a new password with a code from staff, ending every other session',
      body: resetSchema,
      response: { 200: sessionReply },
    },
    handler: (request) =>
      limitFailures([[wrongCodes, addressOf(request)]], () => resetPassword(store, request.body)),
  });

  app.post('/auth/logout', {
    schema: { summary: 'End this session', response: noContent },
    async handler({ session }, reply) {
      await endSession(store, session);
      return reply.code(204).send();
    },
  });
}

import { loginSchema, registerSchema, resetSchema } from '#rules/schemas/account';
import { noContent, PUBLIC } from '../core/http/fields.js';
import { addressOf, limitAttempts, limitFailures } from '../core/http/limits.js';
import { signInGuard } from './lockouts.js';
import { sessionReply } from './replies.js';
import { resetPassword } from './resetCodes.js';
import { endSession } from './sessions.js';
import { logIn, register } from './signIn.js';

export default async function signInRoutes(app, { store }) {
  const guarded = signInGuard(app);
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
    handler: (request) => guarded(request, request.body.email, () => logIn(store, request.body)),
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

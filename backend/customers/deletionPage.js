import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { Eta } from 'eta';
import { GOES, STAYS } from '#rules/deletion';
import { loginSchema } from '#rules/schemas/account';
import { signInGuard } from '../accounts/lockouts.js';
import { userWithCredentials } from '../accounts/signIn.js';
import { emptyLog } from '../core/database/log.js';
import { invalidInput } from '../core/errors.js';
import { refusalFor } from '../core/http/failures.js';
import { PUBLIC } from '../core/http/fields.js';
import { pageHeaders } from '../core/http/headers.js';
import { asPage, renderMessage, renderPage, STYLE_SOURCE } from '../core/http/page/frame.js';
import { deleteAccount } from './deletion.js';

const eta = new Eta({ views: import.meta.dirname, cache: true });

const HEADING = 'Delete your account';
const EFFECTS = { 'What goes': GOES, 'What stays': STAYS };
const DONE = 'Each of your phones will clear itself the next time the app is opened with a connection.';

/** Deletes an account without the app, which Google Play requires. The password is its only credential. */
export default async function deletionPage(app, { store }) {
  const guarded = signInGuard(app);
  const { storePhone: phone, storePrivacyUrl: privacyUrl } = store.settings;
  function sendForm(reply, { email, problem } = {}) {
    const form = { heading: HEADING, effects: EFFECTS, phone, privacyUrl, problem };
    const body = eta.render('deletionPage', { ...form, email: typeof email === 'string' ? email : '' });
    return asPage(reply).send(renderPage(store, HEADING, body));
  }

  await app.register(helmet, pageHeaders({ styleSrc: [STYLE_SOURCE] }));
  await app.register(formBody);
  app.setErrorHandler((error, request, reply) => {
    const { status, message, retryAfter } = refusalFor(error, request.log);
    if (retryAfter) reply.header('retry-after', retryAfter);
    return sendForm(reply.code(status), { email: request.body?.email, problem: message });
  });

  app.get('/delete-account', { config: PUBLIC }, (_request, reply) => sendForm(reply));

  app.post('/delete-account', { config: PUBLIC }, async (request, reply) => {
    const { data: credentials, error } = loginSchema.safeParse(request.body ?? {});
    if (error) throw invalidInput(error);
    const user = await guarded(request, credentials.email, () => userWithCredentials(store, credentials));
    await deleteAccount(store, user.id, credentials);
    await emptyLog(store).catch((err) => request.log.error({ err }, 'The log could not be emptied'));
    return asPage(reply).send(renderMessage(store, 'Your account is deleted', DONE));
  });
}

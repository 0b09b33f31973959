import { deleteAccountSchema } from '#rules/schemas/account';
import { passwordGuard } from '../accounts/lockouts.js';
import { noContent } from '../core/http/fields.js';
import { deleteAccount } from './deletion.js';

export default async function customerRoutes(app, { store }) {
  const guarded = passwordGuard(app);

  app.delete('/me', {
    schema: { summary: 'Delete the account', body: deleteAccountSchema, response: noContent },
    async handler({ session, body }, reply) {
      await guarded(session, () => deleteAccount(store, session.userId, body));
      return reply.code(204).send();
    },
  });
}

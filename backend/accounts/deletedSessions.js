// A phone cannot tell a deleted account from an ended session, and must clear itself only for the first.
// So a deleted account's token hashes are remembered for a while, linked to nothing.
import { Refusal, signInRequired } from '../core/errors.js';
import { digest } from '../core/secrets.js';
import { DAY } from '../core/time.js';

const KEPT_FOR = 90 * DAY;

/** Call it in the transaction that deletes the user, while their sessions are still there. */
export async function rememberDeletedSessions(tx, userId) {
  const deletedAt = tx.clock.now();
  await tx.db
    .deleteFrom('deletedSessions')
    .where('deletedAt', '<=', deletedAt - KEPT_FOR)
    .execute();
  const sessions = await tx.db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('userId', '=', userId)
    .execute();
  for (const { tokenHash } of sessions)
    await tx.db.insertInto('deletedSessions').values({ tokenHash, deletedAt }).execute();
}

/** The 401 for a request whose token, if it has one, opens no session. */
export async function refusalOfToken(store, token) {
  const deleted =
    token &&
    (await store.db
      .selectFrom('deletedSessions')
      .select('deletedAt')
      .where('tokenHash', '=', digest(token))
      .executeTakeFirst());
  return deleted
    ? new Refusal(401, 'unauthorized', 'This account has been deleted.', { accountDeleted: true })
    : signInRequired();
}

import { prepared } from '../core/database/prepared.js';
import { digest, newToken } from '../core/secrets.js';
import { DAY, HOUR } from '../core/time.js';

const LONGEST_IDLE = 90 * DAY;

export async function startSession(store, userId) {
  const token = newToken();
  await store.db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, lastUsedAt: store.clock.now() })
    .execute();
  return token;
}

const selectSession = prepared((db, slot) =>
  db.selectFrom('sessions').selectAll().where('tokenHash', '=', slot('tokenHash')),
);

/** The live session that a token belongs to, or null. */
export async function useSession(store, token) {
  const tokenHash = digest(token);
  const [session] = await selectSession(store, { tokenHash });
  const now = store.clock.now();
  if (!session || now - session.lastUsedAt >= LONGEST_IDLE) return null;
  // Noting every use would turn each read into a write.
  if (now - session.lastUsedAt > HOUR) {
    await store.db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session;
}

export const endSession = (store, { tokenHash }) =>
  store.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

/** Ends a user's sessions, except the one to `keep`. */
export const endSessionsOf = (store, userId, keep) =>
  store.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .$if(Boolean(keep), (query) => query.where('tokenHash', '!=', keep.tokenHash))
    .execute();

export const forgetIdleSessions = (store) =>
  store.db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', store.clock.now() - LONGEST_IDLE)
    .execute();

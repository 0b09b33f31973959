// An unfinished move is one open transaction, so to everyone else its database looks empty and free to use.
import { sql } from 'kysely';

const KEY = sql`hashtext('move-to-postgres')`;

/** Held until the transaction ends. It waits for another move, which may be a killed one being undone. */
export const lockForMove = (db) => sql`select pg_advisory_xact_lock(${KEY})`.execute(db);

export async function checkNoMove(db) {
  const { rows } = await sql`select pg_try_advisory_xact_lock_shared(${KEY}) as free`.execute(db);
  if (!rows[0].free) throw new Error('a store is being moved into it. Wait for move-to-postgres to finish.');
}

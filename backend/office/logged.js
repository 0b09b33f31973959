import { recordChange } from '../core/changeLog.js';
import { finish } from './render.js';

/** Runs `work` and records it in one transaction. `work` returns the change as `{ subject, summary }`, if any. */
export const logged = (store, request, work) =>
  store.transact(async (tx) => {
    const change = await work(tx);
    if (change) await recordChange(tx, request.staff.email, change.subject, change.summary);
    return change;
  });

/**
 * Saves an edit, then goes to `page`. `lock(tx)` gives the record and makes its other writers wait, so nothing
 * can come between `save(tx, record)` checking the form against it and writing. `save` returns as for `logged`,
 * and may name another `page`.
 */
export async function saveEdit(store, reply, { page, lock, save, done = 'Saved.' }) {
  const change = await logged(store, reply.request, async (tx) => save(tx, await lock(tx)));
  return finish(reply, change?.page ?? page, change ? done : 'There was nothing to save.');
}

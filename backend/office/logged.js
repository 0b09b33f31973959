import { recordChange } from '../core/changeLog.js';

/** Runs `work` and records it in one transaction. `work` returns the change as `{ subject, summary }`. */
export const logged = (store, request, work) =>
  store.transact(async (tx) => {
    const change = await work(tx);
    await recordChange(tx, request.staff.email, change.subject, change.summary);
    return change;
  });

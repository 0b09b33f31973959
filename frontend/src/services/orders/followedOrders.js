// The orders that this phone keeps up with: each open one, and a closed one until its last change has been seen.
// The record says how much of each the buyer has seen. The orders themselves are in the cache.
import { omit } from 'es-toolkit/object/omit';
import { isOpen, JUST_PLACED, MOST_FOLLOWED, newsOf, progressOf } from '#rules/orderNews';
import { cached, keys, rereadOrderLists, showOrder } from '../cache/queries';
import { deviceStore } from '../device/deviceStorage';
import { server } from '../network/server';

export const followed = deviceStore('followed');

const seenById = () => followed.getState().seen;
const setSeen = (id, progress) => followed.setState({ seen: { ...seenById(), [id]: progress } });
const unfollow = (id) => followed.setState({ seen: omit(seenById(), [id]) });
const heldOrder = (id) => cached(keys.order(id));

export const newestFirst = (seen) => Object.keys(seen).sort((a, b) => b - a);

/** Takes in an order that the server has sent. */
export function keepOrder(order) {
  showOrder(order);
  if (isOpen(heldOrder(order.id)) && !seenById()[order.id]) setSeen(order.id, JUST_PLACED);
}

export const markSeen = (order) =>
  isOpen(order) ? setSeen(order.id, progressOf(order)) : unfollow(order.id);

/** A row in My Orders tells the whole of a step that came without a note. */
export function markStepsSeen() {
  for (const [id, seen] of Object.entries(seenById())) {
    const order = heldOrder(id);
    const hasNote = order?.statusHistory.slice(seen.steps).some((step) => step.note);
    if (order && newsOf(order, seen) === 'step' && !hasNote) markSeen(order);
  }
}

/** One request, whose reply is empty unless something has changed. Resolves with how many orders had. */
export async function checkOrders() {
  const ids = newestFirst(seenById()).filter((id) => !heldOrder(id) || isOpen(heldOrder(id)));
  const known = ids.slice(0, MOST_FOLLOWED).map((id) => ({ id, revision: heldOrder(id)?.revision ?? 0 }));
  ids.slice(MOST_FOLLOWED).forEach(unfollow);
  const { items } = await server.getOrderChanges(known);
  items.forEach(keepOrder);
  // A store that has been restored from a backup may no longer have an order.
  ids.filter((id) => !heldOrder(id)).forEach(unfollow);
  // With nothing known and nothing sent, it was an outdated profile that asked for this check.
  if (items.length > 0 || known.length === 0) rereadOrderLists();
  return items.length;
}

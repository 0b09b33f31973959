import { combineLines, EMPTY_CART } from '#rules/cart';
import { lockUser } from '../accounts/users.js';
import { prepared } from '../core/database/prepared.js';
import { stale } from '../core/errors.js';
import { showTime } from '../core/time.js';

// The cart is the phone's, and this is its mirror. It holds no stock, and its ids are checked
// only at checkout, so an item or address that has gone never stops the rest from being saved.

const selectCart = prepared((db, slot) =>
  db
    .selectFrom('carts')
    .select(['lines', 'deliveryType', 'centreId', 'addressId', 'revision'])
    .where('userId', '=', slot('userId')),
);

export async function readCart(store, userId) {
  const [row] = await selectCart(store, { userId });
  return row ? { ...row, lines: JSON.parse(row.lines) } : { ...EMPTY_CART, revision: 0 };
}

async function writeNextRevision(tx, userId, cart) {
  const next = { ...cart, revision: cart.revision + 1 };
  const row = { ...next, lines: JSON.stringify(next.lines) };
  await tx.db
    .insertInto('carts')
    .values({ userId, ...row })
    .onConflict((clash) => clash.column('userId').doUpdateSet(row))
    .execute();
  return next;
}

export const saveCart = (
  store,
  userId,
  { lines, deliveryType, centreId = null, addressId = null, revision },
) =>
  store.transact(async (tx) => {
    await lockUser(tx, userId);
    const current = await readCart(tx, userId);
    if (revision !== current.revision) throw stale('cart', current);
    const now = showTime(tx.clock.now());
    const dated = combineLines(lines).map((line) => ({ ...line, addedAt: line.addedAt ?? now }));
    return writeNextRevision(tx, userId, { lines: dated, deliveryType, centreId, addressId, revision });
  });

/** For the transaction that creates an order, which already holds the user's lock. */
export async function removeOrdered(tx, userId, orderedLines) {
  const cart = await readCart(tx, userId);
  if (cart.revision === 0) return;
  const ordered = new Set(orderedLines.map((line) => String(line.variantId)));
  const lines = cart.lines.filter((line) => !ordered.has(line.variantId));
  await writeNextRevision(tx, userId, { ...cart, lines });
}

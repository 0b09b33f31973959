import { sql } from 'kysely';
import { combineLines, EMPTY_CART, withOrderBack, withoutOrdered } from '#rules/cart';
import { lockUser } from '../accounts/users.js';
import { prepared } from '../core/database/prepared.js';
import { stale } from '../core/errors.js';
import { requestDigest } from '../core/secrets.js';
import { showTime } from '../core/time.js';

// The cart is the phone's, and this is its mirror. It holds no stock, and its ids are checked
// only at checkout, so an item or address that has gone never stops the rest from being saved.

const PHONES_REMEMBERED = 50;

const COLUMNS = ['lines', 'deliveryType', 'centreId', 'addressId', 'revision'];

const selectCart = prepared((db, slot) =>
  db
    .selectFrom('carts')
    .select([...COLUMNS, 'lastSaves'])
    .where('userId', '=', slot('userId')),
);

const upsertCart = prepared((db, slot) => {
  const row = Object.fromEntries(COLUMNS.map((column) => [column, slot(column)]));
  const savesOr = (otherwise) => db.fn.coalesce(slot('lastSaves'), otherwise);
  return db
    .insertInto('carts')
    .values({ ...row, userId: slot('userId'), lastSaves: savesOr(sql.lit('[]')) })
    .onConflict((clash) =>
      clash.column('userId').doUpdateSet({ ...row, lastSaves: savesOr('carts.lastSaves') }),
    );
});

async function readStored(store, userId) {
  const [row] = await selectCart(store, { userId });
  if (!row) return { cart: { ...EMPTY_CART, revision: 0 }, lastSaves: [] };
  const { lines, lastSaves, ...choices } = row;
  return { cart: { lines: JSON.parse(lines), ...choices }, lastSaves: JSON.parse(lastSaves) };
}

export const readCart = async (store, userId) => (await readStored(store, userId)).cart;

/** Without `lastSaves`, those already stored are kept. */
async function writeNextRevision(tx, userId, cart, lastSaves = null) {
  const next = { ...cart, revision: cart.revision + 1 };
  await upsertCart(tx, { ...next, lines: JSON.stringify(next.lines), userId, lastSaves });
  return next;
}

/**
 * A phone that names itself with `writerId` may send its latest save again, and is told that it was made
 * even if the cart has since moved on. That is how it knows not to add the same items twice.
 */
export const saveCart = (store, userId, request) =>
  store.transact(async (tx) => {
    const { lines, deliveryType, centreId = null, addressId = null, revision, writerId } = request;
    await lockUser(tx, userId);
    const { cart: current, lastSaves } = await readStored(tx, userId);
    const now = showTime(tx.clock.now());
    const dated = combineLines(lines).map((line) => ({ ...line, addedAt: line.addedAt ?? now }));
    const cart = { lines: dated, deliveryType, centreId, addressId, revision };

    const hash = writerId && requestDigest(request);
    if (lastSaves.some((save) => save.hash === hash)) return { ...cart, revision: revision + 1 };
    if (revision !== current.revision) throw stale('cart', current);
    const others = lastSaves.filter((save) => save.writerId !== writerId);
    const saves = writerId ? [{ writerId, hash }, ...others].slice(0, PHONES_REMEMBERED) : others;
    return writeNextRevision(tx, userId, cart, JSON.stringify(saves));
  });

// The rest are for an order's transaction, which already holds the user's lock.

export async function removeOrdered(tx, userId, cart, orderLines) {
  if (cart.revision > 0) await writeNextRevision(tx, userId, withoutOrdered(cart, orderLines));
}

export async function putBack(tx, userId, order) {
  const { cart, leftOut } = withOrderBack(await readCart(tx, userId), order);
  return { cart: await writeNextRevision(tx, userId, cart), leftOut };
}

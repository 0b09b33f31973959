// How orders move stock. Each function takes lines of `{ variantId, qty }`, one for each variant.
import { sql } from 'kysely';
import { availableQty } from '#rules/stock';
import { prepared, preparedForRows } from '../core/database/prepared.js';
import { recordDeparture } from './departures.js';

// Always locking in this order is what keeps two carts from deadlocking.
const lockedAt = (db, locationId) =>
  db
    .selectFrom('stock')
    .select('variantId')
    .where('locationId', '=', locationId)
    .orderBy('variantId')
    .forUpdate();

const selectLocked = prepared((db, slot, oneOf) =>
  lockedAt(db, slot('locationId')).where(oneOf('variantId', 'variantIds', { fewIds: true })),
);

const addHolds = preparedForRows((db, lines) => {
  const locationId = lines[0]('locationId');
  const variantIds = lines.map((slot) => slot('variantId'));
  const quantities = lines.map((slot) => sql`when ${slot('variantId')} then held + ${slot('qty')}`);
  return db
    .updateTable('stock')
    .set({ held: sql`case "variantId" ${sql.join(quantities, sql` `)} end` })
    .where('variantId', 'in', lockedAt(db, locationId).where('variantId', 'in', variantIds))
    .where('locationId', '=', locationId)
    .returning(['variantId', 'onHand', 'held']);
});

const removeHold = prepared((db, slot) =>
  db
    .updateTable('stock')
    .set({
      held: sql`held - ${slot('qty')}`,
      onHand: sql`case when "onHand" > ${slot('leaving')} then "onHand" - ${slot('leaving')} else 0 end`,
    })
    .where('variantId', '=', slot('variantId'))
    .where('locationId', '=', slot('locationId')),
);

/** Locks these variants' stock until the transaction ends. */
export const lockStock = (tx, locationId, variantIds) => selectLocked(tx, { locationId, variantIds });

/**
 * Holds these lines, and gives what was available of each until then. If that was too little, the caller must
 * refuse the order, which undoes the hold.
 */
export async function holdStock(tx, locationId, lines) {
  if (lines.length === 0) return new Map();
  const wanted = new Map(lines.map(({ variantId, qty }) => [variantId, qty]));
  const holds = lines.map(({ variantId, qty }) => ({ variantId, locationId, qty }));
  const before = ({ variantId, onHand, held }) => [
    variantId,
    availableQty(onHand, held - wanted.get(variantId)),
  ];
  return new Map((await addHolds(tx, holds)).map(before));
}

/** Ends an order's hold. Goods that `left` come off the shelf too, and are noted for later counts. */
export async function endHold(tx, locationId, lines, { left }) {
  const variantIds = lines.map((line) => line.variantId);
  await lockStock(tx, locationId, variantIds);
  for (const { variantId, qty } of lines) {
    await removeHold(tx, { variantId, locationId, qty, leaving: left ? qty : 0 });
    if (left && qty > 0) await recordDeparture(tx, { variantId, locationId, qty, leftAt: tx.clock.now() });
  }
}

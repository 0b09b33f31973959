// How orders move stock. Each function takes lines of `{ variantId, qty }`, one for each variant.
import { sql } from 'kysely';
import { availableQty } from '#rules/stock';
import { prepared, preparedForRows } from '../core/database/prepared.js';
import { recordDeparture } from './departures.js';

const selectLocked = prepared((db, slot, oneOf) =>
  db
    .selectFrom('stock')
    .select(['variantId', 'onHand', 'held'])
    .where(oneOf('variantId', 'variantIds', { fewIds: true }))
    .where('locationId', '=', slot('locationId'))
    // Always locking in this order is what keeps two carts from deadlocking.
    .orderBy('variantId')
    .forUpdate(),
);

const addHolds = preparedForRows((db, lines) => {
  const quantities = lines.map((slot) => sql`when ${slot('variantId')} then held + ${slot('qty')}`);
  const variantIds = lines.map((slot) => slot('variantId'));
  return db
    .updateTable('stock')
    .set({ held: sql`case "variantId" ${sql.join(quantities, sql` `)} end` })
    .where('variantId', 'in', variantIds)
    .where('locationId', '=', lines[0]('locationId'));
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

/** Locks these variants' stock until the transaction ends, and gives what is available of each. */
export async function lockStock(tx, locationId, variantIds) {
  const rows = await selectLocked(tx, { locationId, variantIds });
  return new Map(rows.map((row) => [row.variantId, availableQty(row.onHand, row.held)]));
}

/** Call after `lockStock` has shown that there is enough. */
export async function holdStock(tx, locationId, lines) {
  const holds = lines.map(({ variantId, qty }) => ({ variantId, locationId, qty }));
  await addHolds(tx, holds);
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

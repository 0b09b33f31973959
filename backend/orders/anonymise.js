import { CLOSED_STATUSES } from '#rules/orderStatus';
import { prepared } from '../core/database/prepared.js';

const scrub = prepared((db, _slot, oneOf) =>
  db
    .updateTable('orders')
    .set({
      contactName: null,
      contactPhone: null,
      contactEmail: null,
      contactCompany: null,
      address: null,
      reference: null,
      referenceKey: null,
      instructions: null,
      collectedBy: null,
      carrier: null,
      trackingNumber: null,
      cancelDeclinedNote: null,
    })
    .where(oneOf('id', 'orderIds'))
    .where('userId', 'is', null)
    .where('status', 'in', CLOSED_STATUSES)
    .where((eb) =>
      eb.or([eb('accountKey', 'is', null), eb('status', '=', 'cancelled'), eb('settledAt', 'is not', null)]),
    )
    .returning('id'),
);

const scrubNotes = ['orderEvents', 'shortSupplies'].map((table) =>
  prepared((db, _slot, oneOf) =>
    db
      .updateTable(table)
      .set({ note: null })
      .where(oneOf('orderId', 'orderIds'))
      .where('note', 'is not', null),
  ),
);

/** Of these orders, those of a deleted user lose their personal details once closed and not owed for. */
export async function anonymiseFinished(tx, orderIds) {
  const finished = (await scrub(tx, { orderIds })).map(({ id }) => id);
  if (finished.length > 0) for (const scrubTable of scrubNotes) await scrubTable(tx, { orderIds: finished });
}

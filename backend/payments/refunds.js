// A refund is written down with the change that owes it and sent afterwards, so a crash loses none.
import { hash } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { asReference } from './charges.js';

/** Owes back part of a charge whose order is locked, or all that is left of it. Never more than is left. */
export async function oweBack(tx, charge, wantedCents = Infinity) {
  const earlier = await tx.db
    .selectFrom('refunds')
    .select('amountCents')
    .where('chargeReference', '=', charge.reference)
    .execute();
  const leftCents = charge.paidCents - sumBy(earlier, (refund) => refund.amountCents);
  const amountCents = Math.min(wantedCents, leftCents);
  if (amountCents <= 0) return;

  await tx.db
    .insertInto('refunds')
    .values({
      // Not random, so that a refund which staff repeat after restoring a backup is known to the provider.
      reference: asReference(
        'R',
        hash('sha256', `${charge.reference} ${leftCents} ${amountCents}`, 'buffer'),
      ),
      chargeReference: charge.reference,
      orderId: charge.orderId,
      amountCents,
      owedAt: tx.clock.now(),
      byHand: charge.byHand,
    })
    .execute();
}

/** As `oweBack`, for the payment that a locked order kept. An order with none owes nothing. */
export async function oweRefund(tx, orderId, amountCents) {
  const charge = await tx.db
    .selectFrom('charges')
    .selectAll()
    .where('orderId', '=', orderId)
    .where('state', '=', 'paid')
    .executeTakeFirst();
  if (charge) await oweBack(tx, charge, amountCents);
}

/** A query for the refunds still owed, each with its charge's processor and `providerRef`. */
export const unsentRefunds = (store) =>
  store.db
    .selectFrom('refunds')
    .innerJoin('charges', 'charges.reference', 'chargeReference')
    .selectAll('refunds')
    .select(['processor', 'providerRef'])
    .where('sentAt', 'is', null);

export const findUnsentRefund = (store, reference) =>
  unsentRefunds(store).where('refunds.reference', '=', reference).executeTakeFirst();

/** Tells whether the refund was still owed, and so was changed. */
export async function updateUnsentRefund(store, reference, changes) {
  const { numUpdatedRows } = await store.db
    .updateTable('refunds')
    .set(changes)
    .where('reference', '=', reference)
    .where('sentAt', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

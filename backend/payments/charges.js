// A charge is one payment page, written down before the buyer is sent to it. Its states:
//
//   open, declined   it may yet be paid, so the server keeps asking
//   closed           it took no money
//   unanswered       the processor never said, so staff must look
//   paid             the one payment that its order keeps, whatever is refunded later
//   surplus          paid when the order no longer wanted it, so it goes back
//   wrong_amount     paid, but not the amount asked, so it goes back
import { randomBytes } from 'node:crypto';

export const PAYABLE_STATES = ['open', 'declined'];

/** Sixteen letters and digits, the first a letter so that no spreadsheet takes it for a number. */
export const asReference = (letter, bytes) => letter + bytes.toString('hex').slice(0, 15);

export const newChargeReference = () => asReference('C', randomBytes(8));

export const findCharge = (store, reference) =>
  store.db.selectFrom('charges').selectAll().where('reference', '=', reference).executeTakeFirst();

export const insertCharge = (tx, charge) =>
  tx.db
    .insertInto('charges')
    .values({ ...charge, state: 'open', startedAt: tx.clock.now() })
    .execute();

export const updateCharge = (tx, reference, changes) =>
  tx.db.updateTable('charges').set(changes).where('reference', '=', reference).execute();

/** The charges that may yet be paid: all of one order's, or everyone's that are due to be asked about. */
export const chargesToAsk = (store, orderId) =>
  store.db
    .selectFrom('charges')
    .select('reference')
    .where('state', 'in', PAYABLE_STATES)
    .where((eb) => (orderId ? eb('orderId', '=', orderId) : eb('askAt', '<=', store.clock.now())))
    .execute();

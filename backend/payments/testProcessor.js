export const TEST_CARDS = { pays: '4242424242424242', declined: '4000000000000002' };

const PAGES = 'testProcessorPages';
const LEDGER = 'testProcessorLedger';
const REFUNDS = 'testProcessorRefunds';

const rowIn = (db, table, reference) => db.selectFrom(table).selectAll().where('reference', '=', reference);

/**
 * Moves no money. It keeps its books in its own transactions, as a bank would, so a server that
 * dies between a payment and recording it has something real to reconcile with.
 */
export const createTestProcessor = ({ db }) => ({
  name: 'test',
  isTest: true,

  async open({ reference, amountCents }) {
    await db.insertInto(PAGES).values({ reference, amountCents }).execute();
    return { providerRef: reference };
  },

  /** What a provider does when a card is entered on its page. */
  simulate: ({ reference, pays }) =>
    db.transaction().execute(async (trx) => {
      const page = await rowIn(trx, PAGES, reference).forUpdate().executeTakeFirst();
      if (!page) return;
      const outcome = pays ? 'paid' : 'declined';
      await trx
        .insertInto(LEDGER)
        .values({ ...page, outcome })
        .onConflict((clash) =>
          clash.column('reference').doUpdateSet({ outcome }).where(`${LEDGER}.outcome`, '=', 'declined'),
        )
        .execute();
    }),

  async outcome({ reference }) {
    // The page is read first: once it has gone, the ledger cannot gain a payment.
    const page = await rowIn(db, PAGES, reference).executeTakeFirst();
    const entry = await rowIn(db, LEDGER, reference).executeTakeFirst();
    if (entry && entry.outcome !== 'declined') return { state: 'paid', amountCents: entry.amountCents };
    if (!page) return { state: 'closed' };
    return { state: entry ? 'declined' : 'open' };
  },

  async close({ reference }) {
    await db.deleteFrom(PAGES).where('reference', '=', reference).execute();
  },

  refund: ({ reference, refundReference, amountCents }) =>
    db.transaction().execute(async (trx) => {
      const entry = await rowIn(trx, LEDGER, reference).forUpdate().executeTakeFirstOrThrow();
      if (await rowIn(trx, REFUNDS, refundReference).executeTakeFirst()) return;
      const refundedCents = entry.refundedCents + amountCents;
      if (entry.outcome !== 'paid' || refundedCents > entry.amountCents) {
        throw new Error('That is more than is left of the payment.');
      }
      await trx.insertInto(REFUNDS).values({ reference: refundReference }).execute();
      await trx
        .updateTable(LEDGER)
        .set({ refundedCents, outcome: refundedCents === entry.amountCents ? 'refunded' : 'paid' })
        .where('reference', '=', reference)
        .execute();
    }),
});

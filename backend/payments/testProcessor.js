export const TEST_CARDS = { pays: '4242424242424242', declined: '4000000000000002' };

/**
 * Moves no money. It keeps a ledger in its own transactions, as a bank would, so a server that
 * dies between charging and recording has something real to reconcile with.
 */
export function createTestProcessor({ db }) {
  const ledger = 'testProcessorLedger';

  async function outcome(reference) {
    const entry = await db
      .selectFrom(ledger)
      .select('outcome')
      .where('reference', '=', reference)
      .executeTakeFirst();
    if (!entry) return 'none';
    return entry.outcome === 'declined' ? 'declined' : 'paid';
  }

  return {
    name: 'test',
    isTest: true,
    outcome,

    async charge({ reference, amountCents, card }) {
      await db
        .insertInto(ledger)
        .values({
          reference,
          amountCents,
          outcome: card.number === TEST_CARDS.pays ? 'paid' : 'declined',
        })
        .onConflict((clash) => clash.column('reference').doNothing())
        .execute();
      return outcome(reference);
    },

    async refund({ reference }) {
      await db
        .updateTable(ledger)
        .set({ outcome: 'refunded' })
        .where('reference', '=', reference)
        .where('outcome', '=', 'paid')
        .execute();
    },
  };
}

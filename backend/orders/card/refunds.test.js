import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { openGatewayShop } from '../../testing/gatewayShop.js';
import { eventually } from '../../testing/waiting.js';
import { startReconciling } from './reconcile.js';

test('part of a payment goes back, and cancelling returns only the rest', async (t) => {
  const { gateway, checkOutAndPay, reconcile, reread, move } = await openGatewayShop(t);
  const { order, owe, label } = await checkOutAndPay();
  gateway.faults.refund = 'loses its reply';
  await owe(500);
  await reconcile();
  await owe(500);
  await reconcile();
  assert.deepEqual([await label(), (await reread(order)).refundedCents], ['Refund on its way', 0]);

  gateway.faults = {};
  await eventually('both are sent', async () => (await reconcile().then(label)) === 'Paid');
  assert.equal((await reread(order)).refundedCents, 1000);

  await move(order, 'cancelled');
  assert.deepEqual([await label(), (await reread(order)).refundedCents], ['Refunded', order.totalCents]);
  assert.deepEqual(gateway.refunds(), [[500, 500, order.totalCents - 1000]]);
});

test('refunds come to what was owed and never to more than was paid, whatever fails', async (t) => {
  const { gateway, checkOutAndPay, reconcile, reread } = await openGatewayShop(t);
  const step = fc.record({
    amounts: fc.array(fc.nat(1200), { maxLength: 3 }),
    fault: fc.constantFrom(undefined, 'fails', 'loses its reply'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 5 }), async (steps) => {
      const { order, owe, label } = await checkOutAndPay();
      for (const { amounts, fault } of steps) {
        gateway.faults.refund = fault;
        await Promise.all(amounts.map(owe));
        await Promise.all([reconcile(), reconcile()]);
      }
      gateway.faults = {};
      await eventually('all are sent', async () => (await reconcile().then(label)) === 'Paid');

      const expected = Math.min(sum(steps.flatMap(({ amounts }) => amounts)), order.totalCents);
      assert.deepEqual(
        [sum(gateway.refunds().at(-1)), (await reread(order)).refundedCents],
        [expected, expected],
      );
    }),
    { seed: 15, numRuns: 10, endOnFailure: true },
  );
});

test('a refund that hangs holds up no other refund or payment', async (t) => {
  const { store, gateway, checkOut, checkOutAndPay } = await openGatewayShop(t);
  const [stuck, other] = [await checkOutAndPay(), await checkOutAndPay()];
  const unpaid = await checkOut();
  const { refund } = store.processor;
  let hanging = false;
  store.processor.refund = (request) =>
    request.reference === stuck.page.reference ? new Promise(() => (hanging = true)) : refund(request);
  await stuck.owe(100);
  await startReconciling(store);
  await eventually('it hangs', () => hanging);

  await other.owe(200);
  gateway.pay(unpaid.page);
  await startReconciling(store);
  for (const { label } of [other, unpaid])
    await eventually('the rest go on', async () => (await label()) === 'Paid');
  assert.deepEqual(gateway.refunds(), [[], [200], []]);
});
